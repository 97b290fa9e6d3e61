import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import type { WithingsFailureReason } from '@/types/withings';

import { CallableError, NoReplyError } from '../errors';
import { apiUrl } from '../parameters';

const REQUEST_TIMEOUT_MS = 10_000;
/** The sum exceeds the 10 s for which Withings rejects a repeated request. */
const RETRY_DELAYS_MS = [1_000, 3_000, 7_000];

const STATUS_OK = 0;
const STATUS_INVALID_PARAMETERS = 503;
const STATUS_TIMEOUT = 522;
const STATUS_RATE_LIMITED = 601;
const AUTHENTICATION_STATUSES = [100, 101, 102, 200, 401];
const PERMISSION_STATUSES = [214, 277, 2553, 2555];

const replySchema = z.object({
  status: z.number(),
  body: z.unknown().optional(),
  error: z.string().nullish(),
});

type Reply = z.infer<typeof replySchema>;

interface WithingsRequest<Body> {
  path: string;
  action: string;
  /** Called for each attempt. */
  getParameters: () => Record<string, string>;
  accessToken?: string;
  bodySchema: z.ZodType<Body>;
}

/** Posts a form to the Withings API, which reports errors as HTTP 200 with a nonzero `status`. */
export async function sendRequest<Body>(request: WithingsRequest<Body>): Promise<Body> {
  let reply = await fetchReply(request);
  for (const delayMs of RETRY_DELAYS_MS) {
    if (reply.status !== STATUS_RATE_LIMITED && reply.status !== STATUS_TIMEOUT) break;
    await sleep(delayMs);
    reply = await fetchReply(request);
  }

  if (reply.status !== STATUS_OK) {
    const message = `Withings action ${request.action} returned status ${reply.status}`;
    throw new CallableError(getFailureReason(reply), message);
  }
  const body = request.bodySchema.safeParse(reply.body);
  if (!body.success) {
    const message = `Withings action ${request.action} returned an invalid body`;
    throw new CallableError('unavailable', message);
  }
  return body.data;
}

async function fetchReply(request: WithingsRequest<unknown>): Promise<Reply> {
  const { path, action, getParameters, accessToken } = request;
  const url = new URL(path, apiUrl.value());
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      body: new URLSearchParams({ action, ...getParameters() }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return replySchema.parse(await response.json());
  } catch (error) {
    // The message of a JSON syntax error quotes the reply, so only the error's name is kept.
    const { name } = error as Error;
    throw new NoReplyError(`Withings action ${action} failed with ${name}`);
  }
}

function getFailureReason({ status, error }: Reply): WithingsFailureReason {
  if (AUTHENTICATION_STATUSES.includes(status)) return 'linkExpired';
  if (status === STATUS_INVALID_PARAMETERS && error?.includes('refresh_token')) {
    return 'linkExpired';
  }
  if (PERMISSION_STATUSES.includes(status)) return 'notPermitted';
  return status === STATUS_RATE_LIMITED ? 'rateLimited' : 'unavailable';
}
