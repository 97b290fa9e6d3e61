import { type CollectionReference, getFirestore, type Timestamp } from 'firebase-admin/firestore';

import type { Tokens } from './withings/oauth';

// Both collections are keyed by uid and closed to clients by firestore.rules. A TTL policy in
// firestore.indexes.json deletes a document after its `expiresAt`.

/** An authorization in progress. */
export interface Authorization {
  /** `null` once the callback has used it. */
  state: string | null;
  returnUrl: string;
  /** Set by the callback when the user has consented. */
  consent: { code: string; ticket: string } | null;
  expiresAt: Timestamp;
}

export interface Link {
  withingsUserId: string;
  /** `null` when the link has expired. */
  tokens: Tokens | null;
  /** Epoch ms until which one invocation has the sole right to refresh `tokens`. */
  refreshLeaseExpiresAt: number;
  /** Set when an anonymous user created the link. */
  transferKeyHash: string | null;
  expiresAt: Timestamp;
}

export function getAuthorizations(): CollectionReference<Authorization, Authorization> {
  return getCollection('withingsAuthorizations');
}

export function getLinks(): CollectionReference<Link, Link> {
  return getCollection('withingsLinks');
}

function getCollection<Data extends object>(name: string): CollectionReference<Data, Data> {
  return getFirestore().collection(name) as CollectionReference<Data, Data>;
}
