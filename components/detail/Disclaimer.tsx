import type { ReactElement } from 'react';

import { MAX_BAR_FONT_SCALE } from '@/components/layout/Header';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export function Disclaimer(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Text
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      className="max-w-[264px] self-center text-center text-caption text-muted-foreground"
    >
      {t('common.disclaimer')}
    </Text>
  );
}
