/** Withings sends every reply as HTTP 200. A nonzero `status` is an error. */
export interface Reply {
  status: number;
  body?: object;
  error?: string;
}

export const INVALID_TOKEN_REPLY: Reply = { status: 401, body: {}, error: 'invalid_token' };
export const RATE_LIMITED_REPLY: Reply = { status: 601, error: 'Too Many Requests' };

export function createSuccessReply(body: object): Reply {
  return { status: 0, body };
}

export function createInvalidParameterReply(name: string): Reply {
  return { status: 503, body: {}, error: `Invalid Params: invalid ${name}` };
}
