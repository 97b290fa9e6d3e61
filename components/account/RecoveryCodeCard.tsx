import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeftToRight } from '@/components/ui/Direction';
import { Text } from '@/components/ui/Text';
import { GROUP_SEPARATOR } from '@/lib/backup/recoveryCode';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** Above this text scale, three groups no longer fit a row of a 320 pt screen. */
const MAX_THREE_COLUMN_SCALE = 1.2;

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const { t } = useLocalizer();
  const [isCopied, setIsCopied] = useState(false);
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_SCALE ? '45%' : '30%';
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
          <View key={index} className="grow rounded-xl bg-muted py-3" style={{ flexBasis }}>
            <Text className="text-center font-semibold text-value">{group}</Text>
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
