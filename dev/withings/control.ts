import { deleteTokens } from './oauth';
import type { HeartItem } from './recordings';
import { addAccount, type Fault, type MockAccount, type MockState } from './state';

/** The body of `POST /control`, which tests use. Withings has no such endpoint. */
export interface ControlRequest {
  /** Omit it to create an account. */
  userId?: number;
  addItems?: HeartItem[];
  addFaults?: Fault[];
  expireCodes?: boolean;
  expireAccessTokens?: boolean;
  /** Acts as a user who removes Beatspan from their Withings account. */
  revokeAccess?: boolean;
}

export type ControlResponse = Pick<MockAccount, 'userId' | 'requestLog'>;

export function controlAccount(state: MockState, request: ControlRequest): ControlResponse {
  const account = request.userId ? state.accounts.get(request.userId) : addAccount(state, []);
  if (!account) throw new RangeError(`No mock account has userId ${request.userId}`);

  account.items.push(...(request.addItems ?? []));
  account.faults.push(...(request.addFaults ?? []));
  for (const consent of state.codes.values()) {
    if (request.expireCodes && consent.account === account) consent.expiresAt = 0;
  }
  for (const pair of state.tokenPairs) {
    if (request.expireAccessTokens && pair.account === account) pair.accessTokenExpiresAt = 0;
  }
  if (request.revokeAccess) deleteTokens(state, account);
  return { userId: account.userId, requestLog: account.requestLog };
}
