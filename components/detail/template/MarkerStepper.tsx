import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MeasureValue } from '@/components/measures/MeasureValue';
import { Card } from '@/components/ui/Card';
import { LeftToRight } from '@/components/ui/Direction';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Localizer } from '@/lib/i18n/localizer';
import type { MeasuredRecording } from '@/lib/measures/labels';
import type { MarkerName, Markers } from '@/types/analysis';

import { useDetail } from '../DetailContext';
import { MARKER_MEASURES } from './markerMeasures';

interface MarkerStepperProps {
  name: MarkerName;
  markers: Markers;
  values: MeasuredRecording;
  onStep: (direction: 1 | -1) => void;
}

const STEP_BUTTON_CLASSES = 'rounded-xl border border-border';

function describePosition(
  { t, formatChange }: Localizer,
  timeMs: number | null,
  automaticMs: number | null,
): string {
  if (timeMs === null || timeMs === automaticMs) return t('detail.template.hint');
  if (automaticMs === null) return t('detail.template.added');
  return t('detail.template.moved', { change: formatChange(timeMs - automaticMs) });
}

/** The live values of the selected marker, between its two step buttons. */
export function MarkerStepper({ name, markers, values, onStep }: MarkerStepperProps): ReactElement {
  const localizer = useLocalizer();
  const { automaticMarkers } = useDetail().analysis;
  return (
    <Card className="gap-1.5 p-2">
      <LeftToRight className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          label={localizer.t('detail.template.earlier')}
          onPress={() => onStep(-1)}
          className={STEP_BUTTON_CLASSES}
        />
        <View className="flex-1 flex-row flex-wrap justify-evenly gap-x-1">
          {MARKER_MEASURES[name].map((measureKey) => (
            <View key={measureKey} className="max-w-full">
              <MeasureValue measureKey={measureKey} values={values} />
            </View>
          ))}
        </View>
        <IconButton
          icon={Plus}
          label={localizer.t('detail.template.later')}
          onPress={() => onStep(1)}
          className={STEP_BUTTON_CLASSES}
        />
      </LeftToRight>
      <Text className="text-center text-caption text-muted-foreground">
        {describePosition(localizer, markers[name], automaticMarkers[name])}
      </Text>
    </Card>
  );
}
