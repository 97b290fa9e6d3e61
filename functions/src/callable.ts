import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { CallableError } from './errors';
import { clientSecret } from './parameters';

/** Covers a full page of slow downloads. */
const TIMEOUT_SECONDS = 120;

/** Defines a callable function that requires a uid and validates its input against `schema`. */
export function defineCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handleInput: (uid: string, input: Input) => Promise<Output>,
): CallableFunction<unknown, Promise<Output>> {
  return onCall({ secrets: [clientSecret], timeoutSeconds: TIMEOUT_SECONDS }, async (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no uid');
    const input = schema.safeParse(request.data);
    if (!input.success) throw new HttpsError('invalid-argument', z.prettifyError(input.error));

    try {
      return await handleInput(request.auth.uid, input.data);
    } catch (error) {
      // The SDK logs unexpected errors only.
      if (error instanceof CallableError) warn(error.message);
      throw error;
    }
  });
}
