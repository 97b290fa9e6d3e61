import { warn } from 'firebase-functions/logger';

import type { WithingsHeader, WithingsHeaderPage, WithingsRecording } from '@/types/withings';

import { runWithAccessToken } from './accessToken';
import { hasReason, NoReplyError } from './errors';
import { fetchHeaderPage, fetchRecording } from './withings/heart';

/** More unanswered requests than this in one call mean that Withings is down. */
const MAX_NO_REPLY_COUNT = 1;

export function listHeaders(uid: string, offset: number | null): Promise<WithingsHeaderPage> {
  return runWithAccessToken(uid, (accessToken) => fetchHeaderPage(accessToken, offset));
}

/** Omits a recording that Withings fails to deliver. The app requests it again at its next sync. */
export async function downloadRecordings(
  uid: string,
  headers: WithingsHeader[],
): Promise<WithingsRecording[]> {
  const recordings: WithingsRecording[] = [];
  let noReplyCount = 0;
  // Sequential, because all users share a limit of 120 requests a minute.
  for (const header of headers) {
    try {
      recordings.push(await runWithAccessToken(uid, (token) => fetchRecording(token, header)));
    } catch (error) {
      if (error instanceof NoReplyError) noReplyCount++;
      if (!hasReason(error, 'unavailable') || noReplyCount > MAX_NO_REPLY_COUNT) throw error;
      warn(`A recording was omitted. ${error}`);
    }
  }
  return recordings;
}
