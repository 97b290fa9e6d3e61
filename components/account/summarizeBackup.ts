import { isSameDay } from 'date-fns/isSameDay';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { Tone } from '@/components/ui/tones';
import type { CloudErrorReason } from '@/lib/backup/cloudError';
import type { Localizer } from '@/lib/i18n/localizer';
import { isSyncDue } from '@/lib/services/account/accountStatus';
import type { SyncStatus } from '@/lib/stores/syncStatus';
import type { ActiveAccountStatus } from '@/types/account';
import type { SyncProgress } from '@/types/backup';

export interface BackupSummary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail?: string;
  /** Set while a failure keeps changes or a restore waiting. */
  failureReason?: CloudErrorReason;
}

function describePending({ t }: Localizer, count: number): string | undefined {
  return count > 0 ? t('account.status.pending', { count }) : undefined;
}

function summarizeUpload(localizer: Localizer, pendingCount: number): BackupSummary {
  const detail = describePending(localizer, pendingCount);
  const title = localizer.t(detail ? 'account.status.backingUp' : 'account.status.connecting');
  return { icon: CloudUpload, tone: 'accent', title, detail };
}

function summarizeProgress(localizer: Localizer, progress: SyncProgress): BackupSummary {
  const { t, formatNumber } = localizer;
  const { phase, completedCount, totalCount } = progress;
  if (phase === 'upload' || totalCount === 0) {
    return summarizeUpload(localizer, totalCount - completedCount);
  }
  const counts = { completed: formatNumber(completedCount), total: formatNumber(totalCount) };
  return {
    icon: CloudDownload,
    tone: 'accent',
    title: t('account.status.restoring'),
    detail: t('account.status.restoreProgress', counts),
  };
}

function summarizeFailure(
  localizer: Localizer,
  { restore, pendingCount }: ActiveAccountStatus,
  failureReason: CloudErrorReason,
): BackupSummary {
  const isRestored = restore.completedAt !== null;
  return {
    icon: failureReason === 'offline' ? CloudOff : CloudAlert,
    tone: 'warning',
    title: localizer.t(isRestored ? 'account.status.waiting' : 'account.status.restoreUnfinished'),
    detail: isRestored ? describePending(localizer, pendingCount) : undefined,
    failureReason,
  };
}

export function summarizeBackup(
  localizer: Localizer,
  status: ActiveAccountStatus,
  { progress, failureReason }: SyncStatus,
  now: number,
): BackupSummary {
  const { t, formatDate } = localizer;
  const { recordingCount: count, pendingCount, backedUpAt } = status;
  if (progress) return summarizeProgress(localizer, progress);
  if (backedUpAt === null || isSyncDue(status)) {
    return failureReason
      ? summarizeFailure(localizer, status, failureReason)
      : summarizeUpload(localizer, pendingCount);
  }
  const detail = isSameDay(backedUpAt, now)
    ? t('account.status.backedUpAt', { count, time: formatDate(backedUpAt, 'time') })
    : t('account.status.backedUpOn', { count, date: formatDate(backedUpAt, 'date') });
  return { icon: CloudCheck, tone: 'accent', title: t('account.status.upToDate'), detail };
}
