import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MeasureValue } from '@/components/measures/MeasureValue';
import { mergeClasses } from '@/components/ui/mergeClasses';

import { useDetail } from './DetailContext';

const SUMMARY_MEASURES = ['HR', 'QRS', 'QT', 'QTc'] as const;

export function MeasureSummary({ className }: { className: string }): ReactElement {
  const { analysis } = useDetail();
  return (
    <View
      className={mergeClasses(
        'flex-row flex-wrap justify-between gap-x-1.5 gap-y-2 bg-card px-4',
        className,
      )}
    >
      {SUMMARY_MEASURES.map((measureKey) => (
        <MeasureValue key={measureKey} measureKey={measureKey} values={analysis} />
      ))}
    </View>
  );
}
