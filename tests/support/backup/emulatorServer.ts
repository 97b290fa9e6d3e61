import { confirmPasswordReset } from 'firebase/auth';

import { EMULATOR_PROJECT_ID } from '@/dev/backend/address';
import { sendPasswordReset } from '@/lib/services/account/authentication';
import type { Credentials } from '@/types/account';
import type { PlatformDependencies } from '@/types/dependencies';

import { createTestClients } from '../emulatorCloud';

const AUTH_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
const DOCUMENTS_URL = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

/** The emulators treat the token `owner` as an administrator, to whom no rule applies. */
async function requestAsAdmin(method: string, url: string, body?: object) {
  const response = await fetch(url, {
    method,
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}`);
  return response.json();
}

/** Returns every document below `users/{uid}`, at any depth, in Firestore's REST encoding. */
export async function listServerDocuments(uid: string) {
  const results: { document?: { name: string; fields: object } }[] = await requestAsAdmin(
    'POST',
    `${DOCUMENTS_URL}/users/${uid}:runQuery`,
    { structuredQuery: { from: [{ allDescendants: true }] } },
  );
  return results.flatMap(({ document }) => document ?? []);
}

export function overwriteServerField(path: string, fieldName: string, stringValue: string) {
  return requestAsAdmin('PATCH', `${DOCUMENTS_URL}/${path}?updateMask.fieldPaths=${fieldName}`, {
    fields: { [fieldName]: { stringValue } },
  });
}

export async function hasServerUser(uid: string) {
  const url = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:lookup`;
  const { users = [] } = await requestAsAdmin('POST', url, { localId: [uid] });
  return users.length > 0;
}

/** Requests the reset email, follows its link and updates `credentials.password`. */
export async function resetPassword(
  phone: PlatformDependencies,
  credentials: Credentials,
  newPassword = 'a password after the reset',
) {
  await sendPasswordReset(phone, { email: credentials.email, language: 'en' });
  const { oobCodes }: { oobCodes: { email: string; oobCode: string }[] } = await requestAsAdmin(
    'GET',
    `${AUTH_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCode } = oobCodes.find(({ email }) => email === credentials.email)!;
  await confirmPasswordReset(createTestClients().auth, oobCode, newPassword);
  credentials.password = newPassword;
}
