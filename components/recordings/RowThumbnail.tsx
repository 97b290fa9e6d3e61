import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { Icon } from '@/components/ui/Icon';
import { layoutBeatThumbnail } from '@/lib/charts/beatThumbnail';
import type { RecordingListItem } from '@/types/recording';

const HEIGHT_PT = 38;

interface RowThumbnailProps {
  recording: RecordingListItem;
  width: number;
}

/** An unreadable recording gets an icon, because a flat line would look like a finding. */
export function RowThumbnail({ recording, width }: RowThumbnailProps): ReactElement {
  const { quality, medianBeat, medianRrMs } = recording;
  if (quality === 'unreadable') {
    return (
      <View
        className="items-center justify-center rounded-lg bg-muted"
        style={{ width, height: HEIGHT_PT }}
      >
        <Icon icon={CircleSlash} color="mutedForeground" size={18} />
      </View>
    );
  }
  const { path } = layoutBeatThumbnail({ ...medianBeat, medianRrMs }, width, HEIGHT_PT);
  return (
    <Svg width={width} height={HEIGHT_PT}>
      <Trace
        path={path}
        color={quality === 'noisy' ? 'mutedForeground' : 'accent'}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
