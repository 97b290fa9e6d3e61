import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { RANGE_ICONS } from '@/components/measures/icons';
import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { listCautions } from '@/lib/measures/cautions';
import { getMissingValueReason } from '@/lib/measures/labels';
import { getRangeSide } from '@/lib/measures/thresholds';

import { useDetail } from './DetailContext';

export function NoisyBanner(): ReactElement | null {
  const { t } = useLocalizer();
  if (useDetail().analysis.quality !== 'noisy') return null;
  return <Banner icon={AudioWaveform} message={t('detail.cautions.noisy')} />;
}

/** The summary shows every other measure that has a threshold. */
function PWaveRangeBanner(): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const { outOfRange, pMs } = useDetail().analysis;
  const side = getRangeSide(outOfRange, 'P');
  if (!side) return null;
  return (
    <Banner
      icon={RANGE_ICONS[side]}
      tone="destructive"
      message={t(`detail.cautions.pWave.${side}`, { value: formatNumber(pMs) })}
    />
  );
}

function MissingQtBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { analysis } = useDetail();
  if (analysis.qtMs !== null) return null;
  const key = analysis.qrsMs === null ? 'intervalsMissing' : 'qtMissing';
  const reason = getMissingValueReason(t, analysis, 'QT');
  return <Banner icon={CircleSlash} message={t(`detail.cautions.${key}`, { reason })} />;
}

export function UrgentCaution(): ReactElement | null {
  const { t } = useLocalizer();
  const { analysis } = useDetail();
  if (!listCautions(analysis).includes('veryLongQtc')) return null;
  const formula = t(`measures.formulas.${analysis.qtcFormula}`);
  const message = t('detail.cautions.veryLongQtc', { formula });
  return <Banner icon={TriangleAlert} tone="destructive" message={message} />;
}

/** The banners that qualify the saved values, most urgent first. */
export function Cautions(): ReactElement {
  const { t } = useLocalizer();
  const { analysis } = useDetail();
  const minorCautions = listCautions(analysis).filter((caution) => caution !== 'veryLongQtc');
  return (
    <>
      <UrgentCaution />
      <PWaveRangeBanner />
      <NoisyBanner />
      <MissingQtBanner />
      {minorCautions.map((caution) => (
        <Banner key={caution} icon={Info} message={t(`detail.cautions.${caution}`)} />
      ))}
    </>
  );
}
