import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeftToRight } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';
import { GROUP_SEPARATOR } from '@/lib/backup/recoveryCode';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const { t } = useLocalizer();
  const [isCopied, setIsCopied] = useState(false);
  const groups = recoveryCode.split(GROUP_SEPARATOR);
  const spelledCode = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <Card className="gap-1 p-3 pb-1">
      <LeftToRight
        accessible
        aria-label={spelledCode}
        testID="recovery-code"
        className="flex-row flex-wrap gap-2"
      >
        {groups.map((group, index) => (
          <View key={index} className="min-w-[30%] grow rounded-xl bg-muted px-2 py-3">
            <Text className="text-center font-semibold text-value tracking-wider">{group}</Text>
          </View>
        ))}
      </LeftToRight>
      <Button
        variant="link"
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'account.recoveryCode.copied' : 'account.recoveryCode.copy')}
        onPress={() => setStringAsync(recoveryCode).then(setIsCopied)}
      />
    </Card>
  );
}
