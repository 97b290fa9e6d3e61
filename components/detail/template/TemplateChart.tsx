import { type ReactElement, useMemo } from 'react';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Card } from '@/components/ui/Card';
import { getWaveSpans } from '@/lib/charts/medianBeat';
import { HANDLE_ROW_HEIGHT_PT, layoutTemplateEditor } from '@/lib/charts/templateEditor';
import type { EditableBeat } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { describeMeasure, type MeasuredRecording } from '@/lib/measures/labels';
import type { MarkerName, Markers } from '@/types/analysis';

import { useDetail } from '../DetailContext';
import { useIsCompact } from '../useIsCompact';
import { Marker } from './Marker';
import { MARKER_MEASURES } from './markerMeasures';
import { TemplateBeat } from './TemplateBeat';
import type { MarkerActions } from './useMarkerEditor';
import { useMarkerPositions } from './useMarkerPositions';
import { WaveLabels } from './WaveLabels';

interface TemplateChartProps {
  beat: EditableBeat;
  liveMarkers: Markers;
  /** The values of `beat.markers`, for screen readers. */
  values: MeasuredRecording;
  selectedName: MarkerName;
  actions: MarkerActions;
}

const PLOT_HEIGHT_PT = 236;
const COMPACT_PLOT_HEIGHT_PT = 160;

function EditablePlot({
  beat,
  liveMarkers,
  values,
  selectedName,
  actions,
  width,
  height,
}: TemplateChartProps & { width: number; height: number }): ReactElement {
  const localizer = useLocalizer();
  const { automaticMarkers } = useDetail().analysis;
  const layout = useMemo(
    () => layoutTemplateEditor(beat, automaticMarkers, { width, height }),
    [beat, automaticMarkers, width, height],
  );
  const positions = useMarkerPositions(beat.markers, layout.getX);
  return (
    <>
      <TemplateBeat layout={layout} markers={beat.markers} positions={positions} />
      {layout.handles.map((handle) => (
        <Marker
          key={handle.name}
          handle={handle}
          layout={layout}
          lineX={positions[handle.name]}
          isSelected={handle.name === selectedName}
          valueText={MARKER_MEASURES[handle.name]
            .map((measureKey) => describeMeasure(localizer, values, measureKey))
            .join(', ')}
          actions={actions}
        />
      ))}
      <WaveLabels spans={getWaveSpans(liveMarkers, layout.getX)} width={width} />
    </>
  );
}

export function TemplateChart(props: TemplateChartProps): ReactElement {
  const plotHeight = useIsCompact() ? COMPACT_PLOT_HEIGHT_PT : PLOT_HEIGHT_PT;
  return (
    <Card className="overflow-hidden p-0">
      <ChartFrame height={plotHeight + HANDLE_ROW_HEIGHT_PT}>
        {(width) => <EditablePlot {...props} width={width} height={plotHeight} />}
      </ChartFrame>
    </Card>
  );
}
