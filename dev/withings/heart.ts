import { authenticateRequest } from './oauth';
import { generateSignalUv, MOCK_SAMPLE_RATE_HZ } from './recordings';
import {
  createInvalidParameterReply,
  createSuccessReply,
  INVALID_TOKEN_REPLY,
  RATE_LIMITED_REPLY,
  type Reply,
} from './reply';
import { type MockAccount, type MockState, serveOperation } from './state';

/** Withings does not document its page size. */
const LIST_PAGE_SIZE = 100;
const REPEATED_REQUEST_WINDOW_MS = 10_000;
const LEFT_WRIST_POSITION = 1;

export function serveHeartRequest(
  state: MockState,
  form: URLSearchParams,
  authorization: string,
): Reply | null {
  const account = authenticateRequest(state, authorization);
  if (!account) return INVALID_TOKEN_REPLY;
  const operation = form.get('action') === 'list' ? 'list' : 'get';

  return serveOperation(account, operation, () => {
    const requestKey = `${authorization} ${form}`;
    const elapsedMs = Date.now() - (state.requestTimes.get(requestKey) ?? 0);
    if (elapsedMs < REPEATED_REQUEST_WINDOW_MS) return RATE_LIMITED_REPLY;
    state.requestTimes.set(requestKey, Date.now());
    return operation === 'list' ? listItems(account, form) : getSignal(account, form);
  });
}

function listItems(account: MockAccount, form: URLSearchParams): Reply {
  const startS = Number(form.get('startdate'));
  const endS = Number(form.get('enddate') ?? Infinity);
  const items = account.items.filter(({ timestamp }) => timestamp >= startS && timestamp <= endS);
  const startIndex = Number(form.get('offset'));
  const endIndex = startIndex + LIST_PAGE_SIZE;
  const more = endIndex < items.length;
  return createSuccessReply({
    series: items.slice(startIndex, endIndex),
    more,
    offset: more ? endIndex : 0,
  });
}

function getSignal(account: MockAccount, form: URLSearchParams): Reply {
  const signalId = Number(form.get('signalid'));
  const item = account.items.find(({ ecg }) => ecg?.signalid === signalId);
  if (!item) return createInvalidParameterReply('signalid');
  return createSuccessReply({
    signal: generateSignalUv(signalId),
    sampling_frequency: MOCK_SAMPLE_RATE_HZ,
    wearposition: LEFT_WRIST_POSITION,
    model: item.model,
  });
}
