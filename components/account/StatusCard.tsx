import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { IconBadge } from './IconBadge';
import type { BackupSummary } from './summarizeBackup';

interface StatusCardProps extends Pick<BackupSummary, 'icon' | 'tone' | 'title' | 'detail'> {
  /** The main action, and any progress or error above it. */
  children: ReactNode;
}

export function StatusCard({ icon, tone, title, detail, children }: StatusCardProps): ReactElement {
  return (
    <Card className="gap-4 pt-6">
      <View accessible className="items-center">
        <IconBadge icon={icon} tone={tone} isLarge />
        <Text className="mt-3 text-center font-semibold text-value">{title}</Text>
        {detail && <Text className="mt-1 text-center text-muted-foreground">{detail}</Text>}
      </View>
      {children}
    </Card>
  );
}
