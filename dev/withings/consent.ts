import { randomUUID } from 'node:crypto';

import { MOCK_CLIENT_ID } from './credentials';
import { DEMO_USER_ID, type MockState } from './state';

const CODE_LIFETIME_MS = 30_000;

/** The form posts to the page's own URL, which holds the authorization parameters. */
export const CONSENT_PAGE_HTML = `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Withings mock</title>
<style>
  :root { color-scheme: light dark }
  body { font: 17px/1.4 system-ui, sans-serif; max-width: 360px; margin: 15vh auto; padding: 0 24px }
  button { font: inherit; width: 100%; height: 50px; margin-top: 12px; border-radius: 25px;
    border: 1px solid; background: Canvas; color: CanvasText }
  button[value=allow] { background: CanvasText; color: Canvas }
</style>
<h1>Withings mock</h1>
<p>Beatspan asks to read the ECG recordings of this demo account. They are synthetic.</p>
<form method="post">
  <input type="hidden" name="userid" value="${DEMO_USER_ID}">
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>
</html>`;

export function isValidAuthorizationRequest(state: MockState, query: URLSearchParams): boolean {
  return (
    query.get('response_type') === 'code' &&
    query.get('client_id') === MOCK_CLIENT_ID &&
    query.get('redirect_uri') === state.callbackUrl &&
    (query.get('scope') ?? '').split(',').includes('user.metrics') &&
    query.has('state')
  );
}

/** Returns the callback URL that reports the decision in `form`. */
export function submitConsent(
  state: MockState,
  query: URLSearchParams,
  form: URLSearchParams,
): string {
  const redirectUrl = new URL(state.callbackUrl);
  const account = state.accounts.get(Number(form.get('userid')));
  if (account && form.get('decision') === 'allow') {
    const code = `mock-code-${randomUUID()}`;
    state.codes.set(code, { account, expiresAt: Date.now() + CODE_LIFETIME_MS });
    redirectUrl.searchParams.set('code', code);
  } else {
    redirectUrl.searchParams.set('error', 'access_denied');
  }
  redirectUrl.searchParams.set('state', query.get('state') ?? '');
  return redirectUrl.href;
}
