/** A worklet, so gestures on the UI thread may call it too. */
export function clampValue(value: number, minValue: number, maxValue: number): number {
  'worklet';
  return Math.max(minValue, Math.min(maxValue, value));
}
