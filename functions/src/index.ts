import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';

import { finishAuthorization, recordConsent, startAuthorization } from './authorization';
import { defineCallable } from './callable';
import { deleteLink, getLinkStatus, transferAnonymousLink } from './links';
import { callbackQuerySchema, connectSchema, disconnectSchema, syncSchema } from './requestSchemas';
import { downloadRecordings, listHeaders } from './sync';

initializeApp();

// One function serves every step, so `start` warms the instance that must exchange the
// authorization code within its 30 s lifetime.
export const withingsConnect = defineCallable(connectSchema, async (uid, request) => {
  switch (request.step) {
    case 'start':
      return startAuthorization(uid, request.returnUrl);
    case 'finish':
      return finishAuthorization(uid, request.ticket, request.transferKey);
    case 'claim':
      if (request.transferKey) await transferAnonymousLink(uid, request.transferKey);
      return getLinkStatus(uid);
  }
});

export const withingsCallback = onRequest(async (request, response) => {
  // Withings sends HEAD when the callback URL is registered.
  if (request.method !== 'GET') {
    response.sendStatus(request.method === 'HEAD' ? 200 : 405);
    return;
  }
  const { data: query } = callbackQuerySchema.safeParse(request.query);
  const redirectUrl = query && (await recordConsent(query.state, query.code));
  response.set('Cache-Control', 'no-store');
  if (redirectUrl) {
    response.redirect(redirectUrl);
  } else {
    response.status(400).type('text').send('This link has expired. Connect again from Beatspan.');
  }
});

export const withingsSync = defineCallable(syncSchema, async (uid, request) => {
  switch (request.step) {
    case 'list':
      return listHeaders(uid, request.offset);
    case 'download':
      return downloadRecordings(uid, request.headers);
  }
});

export const withingsDisconnect = defineCallable(disconnectSchema, deleteLink);
