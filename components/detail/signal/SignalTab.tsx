import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

import { Cautions } from '../Cautions';
import { useDetail } from '../DetailContext';
import { IconLine } from '../IconLine';
import { TabPage } from '../TabPage';
import { SignalLoader } from './SignalLoader';

function SignalRemarks(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { quality, beatIncluded, edited } = useDetail().analysis;
  const includedCount = beatIncluded.filter(Boolean).length;
  const counts = { used: formatNumber(includedCount), total: formatNumber(beatIncluded.length) };
  return (
    <View className="gap-1.5">
      {quality === 'good' ? (
        <IconLine icon={CircleCheck} color="pWave" text={t('detail.signal.good')} />
      ) : (
        <IconLine icon={Info} text={t('detail.signal.noisy')} />
      )}
      {includedCount < beatIncluded.length && (
        <IconLine icon={EyeOff} text={t('detail.signal.excluded', counts)} />
      )}
      {edited && <IconLine icon={Pencil} text={t('detail.signal.edited')} />}
    </View>
  );
}

export function SignalTab(): ReactElement {
  const { t } = useLocalizer();
  const { hasChanges } = useDetail().markerDraft;
  return (
    <TabPage
      banners={
        <>
          <Cautions />
          {hasChanges && (
            <Banner icon={Pencil} tone="accent" message={t('detail.signal.unsaved')} />
          )}
        </>
      }
    >
      <SignalLoader>
        <SignalRemarks />
      </SignalLoader>
    </TabPage>
  );
}
