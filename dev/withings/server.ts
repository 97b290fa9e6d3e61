import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { CONSENT_PAGE_HTML, isValidAuthorizationRequest, submitConsent } from './consent';
import { controlAccount } from './control';
import { serveHeartRequest } from './heart';
import { issueNonce, requestToken, revokeTokens } from './oauth';
import { createInvalidParameterReply, type Reply } from './reply';
import { createMockState, type MockState } from './state';

type ActionHandler = (
  state: MockState,
  form: URLSearchParams,
  authorization: string,
) => Reply | null;

/** Keyed by path and `action`. */
const ACTION_HANDLERS: Record<string, ActionHandler | undefined> = {
  '/v2/oauth2 requesttoken': requestToken,
  '/v2/oauth2 revoke': revokeTokens,
  '/v2/signature getnonce': issueNonce,
  '/v2/heart list': serveHeartRequest,
  '/v2/heart get': serveHeartRequest,
};

interface WithingsMockOptions {
  host: string;
  port: number;
  callbackUrl: string;
}

/** Serves the Withings consent page and API from memory. Returns a function that stops it. */
export async function startWithingsMock(options: WithingsMockOptions): Promise<() => void> {
  const state = createMockState(options.callbackUrl);
  const server = createServer((request, response) => {
    routeRequest(state, request, response).catch((error) =>
      response.writeHead(500).end(`${error}`),
    );
  });
  await once(server.listen(options.port, options.host), 'listening');
  return () => server.close().closeAllConnections();
}

async function routeRequest(
  state: MockState,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams: query } = new URL(`http://${request.headers.host}${request.url}`);
  const body = await text(request);
  const form = new URLSearchParams(body);

  if (pathname === '/oauth2_user/authorize2') {
    if (!isValidAuthorizationRequest(state, query)) {
      response.writeHead(400).end('Invalid authorization parameters');
    } else if (request.method === 'POST') {
      response.writeHead(303, { Location: submitConsent(state, query, form) }).end();
    } else {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(CONSENT_PAGE_HTML);
    }
  } else if (pathname === '/control') {
    sendJson(response, controlAccount(state, JSON.parse(body)));
  } else {
    const handleAction = ACTION_HANDLERS[`${pathname} ${form.get('action')}`];
    const reply = handleAction
      ? handleAction(state, form, request.headers.authorization ?? '')
      : createInvalidParameterReply('action');
    if (reply) sendJson(response, reply);
  }
}

function sendJson(response: ServerResponse, body: object): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
