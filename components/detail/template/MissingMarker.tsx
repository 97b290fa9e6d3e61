import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { EditableBeat } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMissingValueReason } from '@/lib/measures/labels';
import { addWaveMarkers, MARKER_WAVES } from '@/lib/measures/markerEdits';
import { applyMarkers } from '@/lib/services/analysis';
import type { MarkerName, Markers } from '@/types/analysis';

import { useDetail } from '../DetailContext';

interface MissingMarkerProps {
  name: MarkerName;
  beat: EditableBeat;
  onAdd: (markers: Markers) => void;
}

/** Says why the selected marker is missing and offers to place it. P and T need the QRS first. */
export function MissingMarker({ name, beat, onAdd }: MissingMarkerProps): ReactElement {
  const { t } = useLocalizer();
  const draftAnalysis = applyMarkers(useDetail().analysis, beat.markers, null);
  const wave = beat.markers.qrsOn === null ? 'QRS' : MARKER_WAVES[name];
  return (
    <Card className="gap-2 p-2.5">
      <Text className="text-center text-secondary text-muted-foreground">
        {getMissingValueReason(t, draftAnalysis, wave)}
      </Text>
      <Button
        variant="link"
        icon={Plus}
        label={t(`detail.template.add.${wave}`)}
        onPress={() => onAdd(addWaveMarkers(beat, wave))}
        className="bg-accent-tint"
      />
    </Card>
  );
}
