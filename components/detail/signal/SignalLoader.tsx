import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useRecordingSignal } from '@/lib/hooks/useRecordingSignal';

import { useDetail } from '../DetailContext';
import { SignalViewer } from './SignalViewer';

function SignalSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-11 w-24 self-end rounded-xl" />
      <Skeleton className="-mx-4 h-[338px] rounded-none" />
      <Skeleton className="h-[74px] rounded-2xl" />
    </>
  );
}

/** Decrypts the samples, then shows the trace followed by `children`. */
export function SignalLoader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useLocalizer();
  const { recording, analysis } = useDetail();
  const signalQuery = useRecordingSignal(recording);
  const signal = signalQuery.data;
  if (signal === undefined) {
    return (
      <View className="-m-4 grow">
        <QueryFallback queries={[signalQuery]} skeleton={<SignalSkeleton />} />
      </View>
    );
  }
  if (signal === null) {
    return (
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t('detail.signal.damaged.title')}
        body={t('detail.signal.damaged.body')}
      />
    );
  }
  return (
    <>
      <SignalViewer signal={signal} analysis={analysis} leadLabel={recording.leadLabel} />
      {children}
    </>
  );
}
