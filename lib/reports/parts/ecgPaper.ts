import { buildEcgGridPaths } from '@/lib/charts/ecgGrid';
import type { Localizer } from '@/lib/i18n/localizer';

import { markup, type MarkupValue } from '../layout/markup';
import type { Block } from '../layout/pagination';
import { PT_PER_MM } from '../paper';

export interface EcgPaperSize {
  widthMm: number;
  heightMm: number;
}

export interface Calibration {
  speedMmPerS: number;
  gainMmPerMv: number;
}

/** Returns a millimetre grid at true size. `renderContent` draws on it in millimetres. */
export function layoutEcgPaper(
  { widthMm, heightMm }: EcgPaperSize,
  renderContent: () => MarkupValue,
): Block {
  return {
    heightPt: Math.ceil(heightMm * PT_PER_MM),
    render: () => {
      const { minorPath, majorPath } = buildEcgGridPaths({ widthMm, heightMm, unitsPerMm: 1 });
      const viewBox = `0 0 ${widthMm} ${heightMm}`;
      return markup`
        <svg class="ecg-paper" width="${widthMm}mm" height="${heightMm}mm" viewBox="${viewBox}">
          <path class="grid-minor" d="${minorPath}"/>
          <path class="grid-major" d="${majorPath}"/>
          ${renderContent()}
        </svg>`;
    },
  };
}

export function formatCalibration(
  { t, formatNumber }: Localizer,
  { speedMmPerS, gainMmPerMv }: Calibration,
): string {
  return t('report.calibration', {
    speed: formatNumber(speedMmPerS),
    gain: formatNumber(gainMmPerMv),
  });
}
