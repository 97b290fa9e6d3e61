import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useLatestRecording } from '@/lib/hooks/useRecordings';
import { getMeasureValue } from '@/lib/measures/measures';
import {
  type LimitErrorCode,
  MAX_LIMIT_MS,
  MIN_LIMIT_MS,
  type ThresholdsFormValues,
} from '@/lib/measures/thresholdSchema';
import type { QtcFormula } from '@/types/analysis';
import type { ThresholdMeasure, Thresholds } from '@/types/measures';

import { getThresholdLabel } from './getThresholdLabel';
import { LimitField } from './LimitField';

const DOT_CLASSES: Record<ThresholdMeasure, string> = {
  P: 'bg-p-wave',
  QRS: 'bg-accent',
  QT: 'bg-foreground',
  QTc: 'bg-foreground',
};

interface ThresholdCardProps {
  control: Control<ThresholdsFormValues, unknown, Thresholds>;
  measure: ThresholdMeasure;
  qtcFormula: QtcFormula;
  onFocusChange: (isFocused: boolean) => void;
  onLayout: ViewProps['onLayout'];
}

function LatestValue({ measure }: { measure: ThresholdMeasure }): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const { data: recording } = useLatestRecording();
  if (!recording) return null;
  const valueMs = getMeasureValue(recording, measure);
  return (
    <Text className="text-secondary text-muted-foreground">
      {valueMs === null
        ? t('settings.thresholds.latestMissing')
        : t('settings.thresholds.latest', { value: formatNumber(valueMs) })}
    </Text>
  );
}

export function ThresholdCard({
  control,
  measure,
  qtcFormula,
  onFocusChange,
  onLayout,
}: ThresholdCardProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { field: enabled } = useController({ control, name: `${measure}.enabled` });
  // `minNotBelowMax` is an issue of `maxMs`, so a change of `minMs` validates both.
  const min = useController({
    control,
    name: `${measure}.minMs`,
    rules: { deps: `${measure}.maxMs` },
  });
  const max = useController({ control, name: `${measure}.maxMs` });
  const limits = [
    { key: 'min', field: min.field, error: min.fieldState.error },
    { key: 'max', field: max.field, error: max.fieldState.error },
  ] as const;
  const hasOrderError = max.fieldState.error?.message === 'minNotBelowMax';
  const label = getThresholdLabel(t, measure, qtcFormula);

  return (
    <Card className="gap-1.5 px-3.5 pb-3 pt-1.5" onLayout={onLayout}>
      <View className="flex-row items-center gap-2">
        <View className={mergeClasses('size-2.5 rounded-full', DOT_CLASSES[measure])} />
        <View accessible className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text className="font-semibold">{label}</Text>
          <LatestValue measure={measure} />
        </View>
        <Switch
          label={t('settings.thresholds.switchLabel', { measure: label })}
          checked={enabled.value}
          onCheckedChange={enabled.onChange}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {limits.map(({ key, field, error }) => (
          <LimitField
            key={key}
            ref={field.ref}
            label={t(`settings.thresholds.${key}`)}
            accessibilityLabel={t(`settings.thresholds.${key}Label`, { measure: label })}
            value={field.value}
            isInvalid={hasOrderError || error !== undefined}
            isMuted={!enabled.value}
            onChange={field.onChange}
            onFocusChange={onFocusChange}
          />
        ))}
      </View>
      {limits.map(
        ({ key, error }) =>
          error && (
            <FieldError
              key={key}
              message={t(`settings.thresholds.errors.${error.message as LimitErrorCode}`, {
                field: t(`settings.thresholds.${key}`),
                lowest: formatNumber(MIN_LIMIT_MS),
                highest: formatNumber(MAX_LIMIT_MS),
              })}
            />
          ),
      )}
    </Card>
  );
}
