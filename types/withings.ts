/** The contract between the app and the Cloud Functions. Both compile against this file. */

export type WithingsClassification = 'afibNegative' | 'afibPositive' | 'afibInconclusive';

export interface WithingsHeader {
  externalId: string;
  /** Epoch ms. */
  startedAt: number;
  deviceClassification: WithingsClassification | null;
}

export interface WithingsRecording extends WithingsHeader {
  sampleRateHz: number | null;
  samplesUv: number[];
}

export interface WithingsHeaderPage {
  headers: WithingsHeader[];
  /** `null` on the last page. */
  nextOffset: number | null;
}

/** `revoked` means that the user has no link. */
export type WithingsLinkStatus = 'connected' | 'expired' | 'revoked';

export type WithingsConnectRequest =
  | { step: 'start'; returnUrl: string }
  | { step: 'finish'; ticket: string; transferKey: string | null }
  | { step: 'claim'; transferKey: string | null };

export type WithingsSyncRequest =
  { step: 'list'; offset: number | null } | { step: 'download'; headers: WithingsHeader[] };

/** Sent as `details.reason` of a callable function's error. */
export type WithingsFailureReason =
  'linkExpired' | 'authorizationInvalid' | 'rateLimited' | 'notPermitted' | 'unavailable';

/** Every method acts for the current Firebase user and rejects with a `WithingsError`. */
export interface WithingsApi {
  /** Returns the URL of the consent page. The flow ends at `returnUrl` with `ticket` or `error`. */
  startAuthorization(returnUrl: string): Promise<string>;
  /** Creates the link. An anonymous user passes a secret `transferKey` for a later `claimLink`. */
  finishAuthorization(ticket: string, transferKey: string | null): Promise<void>;
  /**
   * Takes over the link that an anonymous user created with `transferKey`, if one exists, and
   * returns the status of the current user's link.
   */
  claimLink(transferKey: string | null): Promise<WithingsLinkStatus>;
  listHeaders(offset: number | null): Promise<WithingsHeaderPage>;
  /** Takes at most 10 headers. Omits a recording whose signal could not be downloaded. */
  downloadRecordings(headers: WithingsHeader[]): Promise<WithingsRecording[]>;
  disconnect(): Promise<void>;
}
