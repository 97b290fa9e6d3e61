import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LeftToRight } from '@/components/ui/Direction';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MARKER_NAMES } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThresholds } from '@/lib/hooks/useSettings';
import { MARKER_WAVES, measureMarkers } from '@/lib/measures/markerEdits';
import type { Thresholds } from '@/types/measures';

import { UrgentCaution } from '../Cautions';
import { useDetail } from '../DetailContext';
import { TabPage } from '../TabPage';
import { MarkerStepper } from './MarkerStepper';
import { MissingMarker } from './MissingMarker';
import { TemplateChart } from './TemplateChart';
import { useMarkerEditor } from './useMarkerEditor';

/** Up to this text size, long marker names take two lines and the picker stays one row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

function TemplateEditor({ thresholds }: { thresholds: Thresholds }): ReactElement {
  const { t } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const { analysis } = useDetail();
  const { beat, liveMarkers, selectedName, actions } = useMarkerEditor();
  const isPlaced = beat.markers[selectedName] !== null;
  return (
    <>
      <TemplateChart
        beat={beat}
        liveMarkers={liveMarkers}
        values={measureMarkers(analysis, beat.markers, thresholds)}
        selectedName={selectedName}
        actions={actions}
      />
      <LeftToRight>
        <SegmentedControl
          label={t('detail.template.marker')}
          options={MARKER_NAMES.map((value) => ({ value, label: t(`measures.markers.${value}`) }))}
          value={selectedName}
          onChange={actions.selectMarker}
          className={fontScale <= MAX_SINGLE_ROW_FONT_SCALE ? 'flex-nowrap' : undefined}
        />
      </LeftToRight>
      {isPlaced ? (
        <MarkerStepper
          name={selectedName}
          markers={liveMarkers}
          values={measureMarkers(analysis, liveMarkers, thresholds)}
          onStep={(direction) => actions.stepMarker(selectedName, direction)}
        />
      ) : (
        <MissingMarker name={selectedName} beat={beat} onAdd={actions.changeMarkers} />
      )}
      {isPlaced && MARKER_WAVES[selectedName] === 'P' && (
        <Button
          variant="link"
          label={t('detail.template.removeP')}
          onPress={() => actions.changeMarkers({ pOn: null, pOff: null })}
          className="-my-2"
        />
      )}
    </>
  );
}

function DraftButtons(): ReactElement {
  const { t } = useLocalizer();
  const { hasChanges, canReset, isSaving, saveDraft, resetMarkers } = useDetail().markerDraft;
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label={t('detail.template.reset')}
        disabled={!canReset || isSaving}
        onPress={resetMarkers}
        className="flex-1"
      />
      <Button
        label={t('common.save')}
        disabled={!hasChanges || isSaving}
        onPress={saveDraft}
        className="flex-1"
      />
    </View>
  );
}

export function TemplateTab(): ReactElement {
  const thresholdsQuery = useThresholds();
  if (!thresholdsQuery.data) return <QueryFallback queries={[thresholdsQuery]} />;
  return (
    <TabPage hasSummary={false} banners={<UrgentCaution />} actions={<DraftButtons />}>
      <TemplateEditor thresholds={thresholdsQuery.data} />
    </TabPage>
  );
}
