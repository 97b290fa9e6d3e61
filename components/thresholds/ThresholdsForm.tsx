import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Explanation } from '@/components/ui/Explanation';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useServiceMutation } from '@/lib/hooks/useService';
import type { Formatters } from '@/lib/i18n/formatters';
import { DEFAULT_THRESHOLDS, THRESHOLD_MEASURES } from '@/lib/measures/thresholds';
import { thresholdsFormSchema, type ThresholdsFormValues } from '@/lib/measures/thresholdSchema';
import { saveThresholds } from '@/lib/services/thresholds';
import { showToast } from '@/lib/stores/toast';
import type { QtcFormula } from '@/types/analysis';
import type { Thresholds } from '@/types/measures';

import { NotificationsNotice } from './NotificationsNotice';
import { ThresholdCard } from './ThresholdCard';
import { useScrollToFocusedCard } from './useScrollToFocusedCard';

/** Keeps "4" and "44" from showing an error while the user types "440". */
const ERROR_DELAY_MS = 700;

interface ThresholdsFormProps {
  thresholds: Thresholds;
  qtcFormula: QtcFormula;
}

function createFormValues(
  thresholds: Thresholds,
  { formatNumber }: Formatters,
): ThresholdsFormValues {
  return Object.fromEntries(
    Object.values(thresholds).map((threshold) => [
      threshold.measure,
      { ...threshold, minMs: formatNumber(threshold.minMs), maxMs: formatNumber(threshold.maxMs) },
    ]),
  ) as ThresholdsFormValues;
}

export function ThresholdsForm({ thresholds, qtcFormula }: ThresholdsFormProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { scrollRef, setViewportHeight, setFocusedMeasure, setCardLayout } =
    useScrollToFocusedCard();
  const { control, formState, handleSubmit, reset } = useForm<
    ThresholdsFormValues,
    unknown,
    Thresholds
  >({
    resolver: zodResolver(thresholdsFormSchema),
    // A restore can change the stored values, and Save must not write the earlier ones back.
    values: createFormValues(thresholds, localizer),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  const { isDirty, isValid } = formState;
  const save = useServiceMutation(saveThresholds, {
    onSuccess(_result, savedThresholds) {
      Keyboard.dismiss();
      reset(createFormValues(savedThresholds, localizer), { keepDirtyValues: false });
      showToast({ message: t('common.saved') });
    },
  });

  function restoreDefaults(): void {
    reset(createFormValues(DEFAULT_THRESHOLDS, localizer), {
      keepDefaultValues: true,
      keepDirtyValues: false,
    });
  }

  return (
    <>
      <ScrollContent
        ref={scrollRef}
        isAboveFooter
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <Explanation>{t('settings.thresholds.intro')}</Explanation>
        <NotificationsNotice />
        {THRESHOLD_MEASURES.map((measure) => (
          <ThresholdCard
            key={measure}
            control={control}
            measure={measure}
            qtcFormula={qtcFormula}
            onFocusChange={(isFocused) => setFocusedMeasure(isFocused ? measure : null)}
            onLayout={({ nativeEvent }) => setCardLayout(measure, nativeEvent.layout)}
          />
        ))}
      </ScrollContent>
      <Footer className="flex-row flex-wrap">
        <Button
          variant="outline"
          className="max-w-full grow"
          label={t('settings.thresholds.restoreDefaults')}
          onPress={restoreDefaults}
        />
        <Button
          className="min-w-28 grow"
          label={t('common.save')}
          disabled={!isDirty || !isValid}
          isBusy={save.isPending}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      </Footer>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </>
  );
}
