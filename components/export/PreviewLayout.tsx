import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';

interface PreviewLayoutProps {
  tone: Tone;
  thumbnail: ReactElement;
  title: string;
  lines: string[];
  /** The badges. */
  children?: ReactNode;
}

/** Text that is taller than this is large text, which needs the card's full width. */
const MAX_INLINE_TEXT_HEIGHT_PT = 210;

export function PreviewLayout({
  tone,
  thumbnail,
  title,
  lines,
  children,
}: PreviewLayoutProps): ReactElement {
  const [isStacked, setIsStacked] = useState(false);
  return (
    <View
      accessible
      className={mergeClasses(
        'min-h-[168px] items-center gap-4 rounded-2xl p-4',
        TONES[tone].backgroundClass,
        !isStacked && 'flex-row',
      )}
    >
      {thumbnail}
      <View
        className={isStacked ? 'self-stretch' : 'flex-1'}
        onLayout={({ nativeEvent }) => {
          if (nativeEvent.layout.height > MAX_INLINE_TEXT_HEIGHT_PT) setIsStacked(true);
        }}
      >
        <Text className="mb-1 font-semibold text-title">{title}</Text>
        {lines.map((line) => (
          <Text key={line} className="text-secondary text-muted-foreground">
            {line}
          </Text>
        ))}
        {children && <View className="mt-2.5 items-start gap-1">{children}</View>}
      </View>
    </View>
  );
}
