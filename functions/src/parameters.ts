import { defineSecret, defineString } from 'firebase-functions/params';

export const clientId = defineString('WITHINGS_CLIENT_ID');
export const clientSecret = defineSecret('WITHINGS_CLIENT_SECRET');
/** The URL of `withingsCallback`, exactly as registered with Withings. */
export const callbackUrl = defineString('WITHINGS_CALLBACK_URL');
/** Comma-separated schemes of the URLs at which an authorization may end. */
export const appUrlSchemes = defineString('APP_URL_SCHEMES');

// The hosts have no default, so an emulator never reaches Withings by accident.
export const accountUrl = defineString('WITHINGS_ACCOUNT_URL');
export const apiUrl = defineString('WITHINGS_API_URL');
