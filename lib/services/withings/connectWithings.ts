import type { ServiceDependencies } from '@/types/dependencies';

import { markLinkConnected, updateWithingsOwner } from './linkOwner';
import { requireOnline } from './requireOnline';
import { ensureTransferKey } from './transferKey';
import { WithingsError } from './withingsError';

/** The user closed the browser (`cancelled`) or declined on the consent page (`denied`). */
export type ConnectOutcome = 'connected' | 'cancelled' | 'denied';

/** Runs the OAuth flow in the system's auth browser, as an anonymous user when signed out. */
export async function connectWithings(dependencies: ServiceDependencies): Promise<ConnectOutcome> {
  const { cloud, authBrowser } = dependencies;
  if (!cloud) throw new WithingsError('unavailable');
  await requireOnline(dependencies);
  const user = (await cloud.auth.getUser()) ?? (await cloud.auth.signInAnonymously());
  await updateWithingsOwner(dependencies);

  const authorizationUrl = await cloud.withings.startAuthorization(authBrowser.returnUrl);
  const endUrl = await authBrowser.openAuthSession(authorizationUrl);
  if (endUrl === null) return 'cancelled';
  const { searchParams } = new URL(endUrl);
  if (searchParams.get('error') === 'denied') return 'denied';
  const ticket = searchParams.get('ticket');
  if (!ticket) throw new WithingsError('authorizationInvalid');

  const transferKey = user.isAnonymous ? await ensureTransferKey(dependencies) : null;
  await cloud.withings.finishAuthorization(ticket, transferKey);
  await markLinkConnected(dependencies, user.uid);
  return 'connected';
}
