import { useIsMutating, useQueryClient } from '@tanstack/react-query';

import type { ImportTrigger } from '@/lib/services/import/ecgFeed';
import {
  type ImportProgress,
  importRecordings,
  type ImportResult,
} from '@/lib/services/import/importRecordings';
import { useImportStatus } from '@/lib/stores/importStatus';
import { showToast } from '@/lib/stores/toast';

import { queryKeys } from './queryKeys';
import { useForegroundEffect } from './useForegroundEffect';
import { useLocalizer } from './useLocalizer';
import { useServiceMutation } from './useService';

const IMPORT_MUTATION_KEY = ['import'];

/** The list reloads after a source's first recording, after each batch and after its last one. */
const RELOAD_BATCH_SIZE = 10;
const RELOADED_QUERY_KEYS = [
  queryKeys.latestRecording,
  queryKeys.allRecordingPages,
  queryKeys.unreadAlertCount,
];

type StartImport = (trigger: ImportTrigger, callbacks?: { onSettled?: () => void }) => void;

/** Returns a function that imports from every source. A call during an import waits for its end. */
export function useStartImport(): StartImport {
  const queryClient = useQueryClient();
  const { t } = useLocalizer();

  function reportProgress(progress: ImportProgress): void {
    useImportStatus.setState({ progress });
    if (progress.completedCount === progress.totalCount) {
      // The next source can take minutes, and Trends and Alerts must not wait for it.
      void queryClient.invalidateQueries();
    } else if (progress.completedCount % RELOAD_BATCH_SIZE === 1) {
      for (const queryKey of RELOADED_QUERY_KEYS) {
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    }
  }

  function reportResult(result: ImportResult, trigger: ImportTrigger): void {
    const count = result.importedIds.length;
    const hasFailure = result.failedCount > 0 || result.failedSources.length > 0;
    useImportStatus.setState({ failure: hasFailure ? result : null });
    if (count > 0) showToast({ message: t('recordings.import.imported', { count }) });
    else if (trigger === 'refresh' && !hasFailure) {
      showToast({ message: t('recordings.import.nothingNew') });
    }
  }

  const { mutate } = useServiceMutation(
    (dependencies, trigger: ImportTrigger) =>
      importRecordings(dependencies, { trigger, onProgress: reportProgress }),
    {
      mutationKey: IMPORT_MUTATION_KEY,
      // Mutations that share a scope run one at a time.
      scope: { id: 'import' },
      onSuccess: reportResult,
      onSettled: () => useImportStatus.setState({ progress: null, hasImportEnded: true }),
    },
  );
  return mutate;
}

export function useIsImporting(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}

/** Imports at launch and on each return to the foreground. */
export function useForegroundImport(): void {
  const queryClient = useQueryClient();
  const startImport = useStartImport();
  useForegroundEffect(() => {
    // The user can have changed a permission in the phone's settings.
    void queryClient.invalidateQueries({ queryKey: queryKeys.healthStatus });
    void queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermission });
    startImport('foreground');
  });
}
