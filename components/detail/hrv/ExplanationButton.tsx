import Info from 'lucide-react-native/icons/info';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/components/ui/mergeClasses';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export type HrvChartTopic = 'poincare' | 'histogram' | 'frequency';

interface ExplanationButtonProps {
  topic: HrvChartTopic | 'rmssd' | 'sdnn' | 'pnn50' | 'meanNn';
  title: string;
  /** What a screen reader says after `title`, instead of `children`. */
  summary: string;
  className?: string;
  children: ReactNode;
}

/** Wraps a value or a chart, and opens its plain explanation on a tap. */
export function ExplanationButton({
  topic,
  title,
  summary,
  className,
  children,
}: ExplanationButtonProps): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}, ${summary}`}
        onPress={() => setIsOpen(true)}
        className={mergeClasses('active:opacity-60', className)}
      >
        {children}
      </Pressable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text className="px-1">{t(`detail.hrv.explanations.${topic}`)}</Text>
        <Notice icon={Info} message={t('detail.hrv.caveat')} />
      </Sheet>
    </>
  );
}
