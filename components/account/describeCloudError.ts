import type { TFunction } from 'i18next';

import type { CloudErrorReason } from '@/lib/backup/cloudError';
import { MIN_PASSWORD_LENGTH } from '@/lib/services/account/credentials';

export function describeCloudError(t: TFunction, reason: CloudErrorReason): string {
  return t(`account.errors.${reason}`, { minLength: MIN_PASSWORD_LENGTH });
}
