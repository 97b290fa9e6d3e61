import type { MarkerName } from '@/types/analysis';
import type { MeasureKey } from '@/types/measures';

/** The two measures that are shown while a marker is selected, the main one first. */
export const MARKER_MEASURES: Record<MarkerName, [MeasureKey, MeasureKey]> = {
  pOn: ['P', 'PR'],
  pOff: ['P', 'PR'],
  qrsOn: ['QRS', 'QTc'],
  qrsOff: ['QRS', 'T'],
  tEnd: ['QT', 'QTc'],
};
