import { createHeartItems, type HeartItem } from './recordings';
import type { Reply } from './reply';

export const DEMO_USER_ID = 1;
const DEMO_RECORDING_COUNT = 12;

export type Operation = 'authorization_code' | 'refresh_token' | 'revoke' | 'list' | 'get';

/** Replaces the reply to one request. A `null` reply leaves the request unanswered. */
export interface Fault {
  operation: Operation;
  reply: Reply | null;
}

export interface MockAccount {
  userId: number;
  items: HeartItem[];
  faults: Fault[];
  requestLog: Operation[];
}

export interface TokenPair {
  account: MockAccount;
  accessToken: string;
  accessTokenExpiresAt: number;
  refreshToken: string;
  refreshTokenExpiresAt: number;
  /** The pair whose refresh token was exchanged for this one. */
  previous: TokenPair | null;
}

export interface MockState {
  /** The registered `redirect_uri`. */
  callbackUrl: string;
  accounts: Map<number, MockAccount>;
  codes: Map<string, { account: MockAccount; expiresAt: number }>;
  tokenPairs: TokenPair[];
  nonces: Set<string>;
  /** Epoch ms at which each distinct Heart request was last served. */
  requestTimes: Map<string, number>;
}

export function createMockState(callbackUrl: string): MockState {
  const state: MockState = {
    callbackUrl,
    accounts: new Map(),
    codes: new Map(),
    tokenPairs: [],
    nonces: new Set(),
    requestTimes: new Map(),
  };
  addAccount(state, createHeartItems(DEMO_RECORDING_COUNT, Date.now()));
  return state;
}

export function addAccount(state: MockState, items: HeartItem[]): MockAccount {
  const account = { userId: DEMO_USER_ID + state.accounts.size, items, faults: [], requestLog: [] };
  state.accounts.set(account.userId, account);
  return account;
}

/** Logs the request, then answers with the first queued fault for `operation` or `getReply`. */
export function serveOperation(
  account: MockAccount,
  operation: Operation,
  getReply: () => Reply,
): Reply | null {
  account.requestLog.push(operation);
  const faultIndex = account.faults.findIndex((fault) => fault.operation === operation);
  return faultIndex === -1 ? getReply() : account.faults.splice(faultIndex, 1)[0].reply;
}
