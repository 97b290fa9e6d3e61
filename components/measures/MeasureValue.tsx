import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { describeMeasure, getMeasureLabel, type MeasuredRecording } from '@/lib/measures/labels';
import { getMeasureValue, MEASURES } from '@/lib/measures/measures';
import { getRangeSide, RANGE_ARROWS } from '@/lib/measures/thresholds';
import type { MeasureKey } from '@/types/measures';

import { Quantity } from './Quantity';

interface MeasureValueProps {
  measureKey: MeasureKey;
  /** An `Analysis` or a `RecordingSummary`. */
  values: MeasuredRecording;
}

/** A measure's label above its value, with an arrow and in red when it is out of range. */
export function MeasureValue({ measureKey, values }: MeasureValueProps): ReactElement {
  const localizer = useLocalizer();
  // Four values share a row, which has no room for the full term in every language.
  const label =
    measureKey === 'HR'
      ? localizer.t('measures.shortHeartRate')
      : getMeasureLabel(localizer.t, measureKey, values.qtcFormula);
  const side = getRangeSide(values.outOfRange, measureKey);
  return (
    <View accessible aria-label={describeMeasure(localizer, values, measureKey)}>
      <Text className="text-caption text-muted-foreground">
        {side ? `${label} ${RANGE_ARROWS[side]}` : label}
      </Text>
      <Quantity
        value={getMeasureValue(values, measureKey)}
        unit={localizer.t(MEASURES[measureKey].unitKey)}
        isOutOfRange={side !== null}
      />
    </View>
  );
}
