export { analyzeEcg } from './analyzeEcg';
export { filterEcg, HIGH_PASS_HZ, LOW_PASS_HZ } from './filter';
export { HISTOGRAM_BIN_WIDTH_MS, listPoincarePoints, type PoincarePoint } from './hrv';
export {
  computeHrvSpectrum,
  HF_BAND,
  LF_BAND,
  type FrequencyBand,
  type SpectrumPoint,
} from './hrvSpectrum';
export { computeIntervals, computeQtcMs } from './intervals';
export { areMarkersValid, getMarkerLimitsMs, MARKER_NAMES, type EditableBeat } from './markers';
export { ANALYSIS_VERSION, createUnreadableResult } from './result';
