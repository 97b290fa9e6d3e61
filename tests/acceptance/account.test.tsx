import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { PERSON } from '@/dev/scenarios/seed';
import { createMemoryBackend, createMemoryCloud } from '@/dev/standIns/cloud';
import { CloudError } from '@/lib/backup/cloudError';
import { getRecordingPath, getRecordingsPath } from '@/lib/backup/format';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { saveNotes } from '@/lib/services/notes';
import { getProfile } from '@/lib/services/profile';
import { getThresholds } from '@/lib/services/thresholds';
import type { Credentials } from '@/types/account';

import { createMemoryAccount } from '../support/backup/memoryAccount';
import {
  countPendingChanges,
  createCredentials,
  createPhone,
  editEverything,
  listVisibleIds,
  NOTES,
  PASSWORD,
} from '../support/backup/phone';
import { createEcgFixture, createTestDependencies } from '../support/dependencies';
import { mockAppState, pullToRefresh } from '../support/recordingsScreen';
import { pressButton, renderApp, waitForIdle } from '../support/renderApp';

const OFFLINE_TEXT = 'Offline — will sync later';

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitForIdle();
}

async function submitCredentials(action: string, { email, password }: Credentials) {
  await pressButton(action);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton(action);
}

async function openAccountOnNewPhone(backend = createMemoryBackend()) {
  const phone = await createPhone(createMemoryCloud(backend));
  await renderApp(phone, '/account');
  return phone;
}

/** Signs in on a new phone after a password reset, which leads to the recovery code form. */
async function signInAfterReset() {
  const account = await createMemoryAccount();
  const { email } = account.credentials;
  const password = 'a password after the reset';
  account.backend.accounts.get(email)!.password = password;
  await openAccountOnNewPhone(account.backend);
  await submitCredentials('Sign in', { email, password });
  return account;
}

test('says that backup is unavailable in a build without Firebase', async () => {
  await renderApp(await createTestDependencies(), '/account');

  expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
});

test('signing up shows a recovery code and backs up the history', async () => {
  const phone = await createPhone(createMemoryCloud(), [createEcgFixture()]);
  await renderApp(phone, '/account');

  await submitCredentials('Create account', createCredentials());
  expect(within(screen.getByTestId('recovery-code')).getAllByText(/^\w{4}$/)).toHaveLength(6);
  await pressButton('I have saved this code');

  expect(screen.getByText('1 recording backed up at 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Replace recovery code')).toBeOnTheScreen();
});

test('names the fault beside each invalid field', async () => {
  await openAccountOnNewPhone();

  await submitCredentials('Create account', { email: 'maria@', password: '11 letters.' });

  expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 12 characters.')).toBeOnTheScreen();
});

test('the spinner gives way to "Could not sign in" after 15 s', async () => {
  const phone = await openAccountOnNewPhone();
  jest.spyOn(phone.cloud.auth, 'signIn').mockReturnValue(new Promise(() => {}));
  await submitCredentials('Sign in', createCredentials());

  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  await advanceTime(1000);

  expect(screen.getByText('Could not sign in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).not.toBeBusy();
});

test('signing in on a new phone restores the backup', async () => {
  const { backend, credentials, recordingId } = await createMemoryAccount();
  const newPhone = await openAccountOnNewPhone(backend);

  await submitCredentials('Sign in', credentials);

  expect(screen.getByText('Your backup is up to date')).toBeOnTheScreen();
  expect(await listVisibleIds(newPhone)).toEqual([recordingId]);
});

test('the recovery code opens the backup after a password reset', async () => {
  const { recoveryCode } = await signInAfterReset();

  fireEvent.changeText(screen.getByLabelText('Recovery code'), recoveryCode.toLowerCase());
  await pressButton('Open backup');

  expect(screen.getByText('1 recording backed up at 10:00')).toBeOnTheScreen();
});

test('a new backup replaces the old one only after a warning', async () => {
  const { backend, uid, recordingId } = await signInAfterReset();
  const hasOldRecording = () => backend.documentsByPath.has(getRecordingPath(uid, recordingId));

  await pressButton('Start a new backup');
  expect(hasOldRecording()).toBe(true);
  await pressButton('Delete and start again');

  expect(hasOldRecording()).toBe(false);
});

test('a change is uploaded without "Back up now"', async () => {
  const { phone, backend, uid } = await createMemoryAccount();
  await renderApp(phone);
  phone.healthStore.recordings.push(createEcgFixture({ seed: 2 }));

  await pullToRefresh();
  await advanceTime(2000);

  expect(await createMemoryCloud(backend).documents.countDocuments(getRecordingsPath(uid))).toBe(2);
});

test('the offline banner shows until the queue is uploaded on reconnection', async () => {
  const { phone, recordingId } = await createMemoryAccount();
  phone.network.setOnline(false);
  await saveNotes(phone, { recordingId, notes: NOTES });
  await renderApp(phone);
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  act(() => phone.network.setOnline(true));
  await waitForIdle();

  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  expect(await countPendingChanges(phone)).toBe(0);
});

describe('a refused upload', () => {
  async function openWithRefusedUpload(url: string) {
    const { phone, recordingId } = await createMemoryAccount();
    await saveNotes(phone, { recordingId, notes: NOTES });
    const commitWrites = jest.spyOn(phone.cloud.documents, 'commitWrites');
    commitWrites.mockRejectedValue(new CloudError('refused'));
    await renderApp(phone, url);
    commitWrites.mockRestore();
    return phone;
  }

  test('shows the banner and is retried on foreground', async () => {
    const returnToForeground = mockAppState();
    const phone = await openWithRefusedUpload('/');
    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

    await returnToForeground();

    expect(await countPendingChanges(phone)).toBe(0);
  });

  test('is retried by "Back up now"', async () => {
    const phone = await openWithRefusedUpload('/account');
    expect(screen.getByText('1 change to upload')).toBeOnTheScreen();

    await pressButton('Back up now');

    expect(await countPendingChanges(phone)).toBe(0);
  });
});

test('Recordings says that the backup is paused when Firebase ends the session', async () => {
  const { phone } = await createMemoryAccount();
  await renderApp(phone);

  await act(() => phone.cloud.auth.signOut());
  await pressButton('Backup is paused');

  expect(screen.getByRole('button', { name: 'Enter password' })).toBeOnTheScreen();
});

describe('a form that is open during a restore', () => {
  /** `runRestore` reconnects, which restores the settings that another phone saved. */
  async function openBeforeRestore(url: string) {
    const { phone, recordingId, signInNewPhone } = await createMemoryAccount();
    await editEverything(phone, recordingId);
    await syncBackup(phone);
    const newPhone = await signInNewPhone();
    newPhone.network.setOnline(false);
    await renderApp(newPhone, url);
    async function runRestore() {
      await act(async () => newPhone.network.setOnline(true));
      await waitForIdle();
    }
    return { newPhone, runRestore };
  }

  test('keeps the restored name when the sex is saved', async () => {
    const { newPhone, runRestore } = await openBeforeRestore('/settings/profile');
    fireEvent.press(screen.getByRole('radio', { name: 'Other' }));

    await runRestore();
    await pressButton('Save');

    expect(await getProfile(newPhone)).toMatchObject({ ...PERSON, sex: 'other' });
  });

  test('keeps the restored QTc maximum when the minimum is saved', async () => {
    const { newPhone, runRestore } = await openBeforeRestore('/settings/thresholds');
    fireEvent.changeText(screen.getByLabelText('QTc Fridericia, minimum in ms'), '360');

    await runRestore();
    await pressButton('Save');

    expect((await getThresholds(newPhone)).QTc).toMatchObject({ minMs: 360, maxMs: 473 });
  });
});

test('signing out keeps the recordings', async () => {
  const { phone, recordingId } = await createMemoryAccount();
  await renderApp(phone, '/account');

  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitForIdle();

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(await listVisibleIds(phone)).toEqual([recordingId]);
});

test('"Delete cloud data" asks for the password and empties the server', async () => {
  const { phone, backend } = await createMemoryAccount();
  await renderApp(phone, '/account');

  await pressButton('Delete cloud data');
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await pressButton('Delete cloud data');

  expect(backend).toEqual(createMemoryBackend());
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
