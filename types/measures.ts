export type Wave = 'P' | 'QRS' | 'T';

export type ThresholdMeasure = 'P' | 'QRS' | 'QT' | 'QTc';

export type MeasureKey = ThresholdMeasure | 'HR' | 'PR' | 'T' | 'SDNN' | 'RMSSD';

export type RangeSide = 'above' | 'below';

export type OutOfRangeCode = `${ThresholdMeasure}:${RangeSide}`;

/** Both limits are inclusive. */
export interface Threshold {
  measure: ThresholdMeasure;
  minMs: number;
  maxMs: number;
  enabled: boolean;
}

export type Thresholds = Record<ThresholdMeasure, Threshold>;

export interface Alert {
  id: string;
  recordingId: string;
  measure: ThresholdMeasure;
  valueMs: number;
  createdAt: number;
  read: boolean;
}

export interface AlertListItem extends Alert {
  side: RangeSide;
  recordingStartedAt: number;
  /** Whether the recording's markers are edited. */
  edited: boolean;
}
