import type { UseQueryResult } from '@tanstack/react-query';

import { filterEcg } from '@/lib/ecg';
import { loadSamples } from '@/lib/services/samples';
import type { EcgSignal } from '@/types/analysis';
import type { Recording } from '@/types/recording';

import { queryKeys } from './queryKeys';
import { useServiceQuery } from './useService';

/** Decrypted samples leave the cache soon after their screen closes. */
const SIGNAL_GC_TIME_MS = 5000;

/** Returns the band-passed signal, or `null` when the stored samples are damaged. */
export function useRecordingSignal({
  id: recordingId,
  sampleRateHz,
}: Recording): UseQueryResult<EcgSignal | null> {
  return useServiceQuery(
    queryKeys.recordingSignal(recordingId),
    async (dependencies) => {
      const samplesUv = await loadSamples(dependencies, recordingId);
      if (samplesUv === null || sampleRateHz === null) return null;
      return { samplesUv: filterEcg({ samplesUv, sampleRateHz }), sampleRateHz };
    },
    { staleTime: 'static', structuralSharing: false, gcTime: SIGNAL_GC_TIME_MS },
  );
}
