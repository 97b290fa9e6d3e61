import type { ExportRequest } from '@/lib/services/export/types';
import type { Period, RecordingFilters } from '@/types/recording';

export const queryKeys = {
  storage: ['storage'],
  preferences: ['preferences'],
  accountStatus: ['accountStatus'],
  newRecoveryCode: ['newRecoveryCode'],
  profile: ['profile'],
  thresholds: ['thresholds'],
  alerts: ['alerts'],
  unreadAlertCount: ['unreadAlertCount'],
  healthStatus: ['healthStatus'],
  withingsStatus: ['withingsStatus'],
  sourceStatus: ['sourceStatus'],
  notificationPermission: ['notificationPermission'],
  latestRecording: ['latestRecording'],
  allRecordingPages: ['recordingPages'],
  deletedRecordings: ['deletedRecordings'],
  recordingPages: (filters: RecordingFilters) => ['recordingPages', filters] as const,
  recordingSummaries: (filters: RecordingFilters) => ['recordingSummaries', filters] as const,
  trend: (period: Period) => ['trend', period] as const,
  exportPreview: (request: ExportRequest) => ['exportPreview', request] as const,
  recordingCount: (filters: RecordingFilters) => ['recordingCount', filters] as const,
  recordingDetail: (recordingId: string) => ['recordingDetail', recordingId] as const,
  recordingSignal: (recordingId: string) => ['recordingSignal', recordingId] as const,
};
