import { getMeasureValue, type MeasureValues } from './measures';

export type Caution = 'veryLongQtc' | 'wideQrs' | 'lowHeartRate' | 'highHeartRate';

const VERY_LONG_QTC_MS = 500;
const WIDE_QRS_MS = 120;

/** Outside this heart rate range both QTc formulas lose accuracy. */
const MIN_CORRECTABLE_HR_BPM = 50;
const MAX_CORRECTABLE_HR_BPM = 100;

/** Lists the cautions for the rounded values, most urgent first. They ignore the thresholds. */
export function listCautions(values: Pick<MeasureValues, 'hrBpm' | 'qrsMs' | 'qtcMs'>): Caution[] {
  const hrBpm = getMeasureValue(values, 'HR');
  const qrsMs = getMeasureValue(values, 'QRS');
  const qtcMs = getMeasureValue(values, 'QTc');
  const cautions: Caution[] = [];
  if (qtcMs !== null && qtcMs >= VERY_LONG_QTC_MS) cautions.push('veryLongQtc');
  if (qrsMs !== null && qrsMs >= WIDE_QRS_MS) cautions.push('wideQrs');
  if (hrBpm !== null && hrBpm < MIN_CORRECTABLE_HR_BPM) cautions.push('lowHeartRate');
  if (hrBpm !== null && hrBpm > MAX_CORRECTABLE_HR_BPM) cautions.push('highHeartRate');
  return cautions;
}
