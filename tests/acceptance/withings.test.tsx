import { act, screen, testRouter } from 'expo-router/testing-library';

import { createMemoryCloud } from '@/dev/standIns/cloud';
import { createFakeAuthBrowser, createFakeWithingsApi } from '@/dev/standIns/withingsApi';
import { importRecordings } from '@/lib/services/import/importRecordings';
import { connectWithings } from '@/lib/services/withings/connectWithings';
import { WithingsError } from '@/lib/services/withings/withingsError';
import { createTestDependencies, TEST_NOW } from '@/tests/support/dependencies';
import {
  advanceTime,
  confirmAction,
  pressButton,
  renderApp,
  waitForIdle,
} from '@/tests/support/renderApp';

const SCREEN_PATH = '/settings/withings';

async function createInstall() {
  return {
    ...(await createTestDependencies()),
    cloud: { ...createMemoryCloud(), withings: createFakeWithingsApi(2, TEST_NOW) },
    authBrowser: createFakeAuthBrowser(),
  };
}

async function createConnectedInstall() {
  const dependencies = await createInstall();
  await connectWithings(dependencies);
  return dependencies;
}

function failNextSync({ cloud }, reason) {
  jest.spyOn(cloud.withings, 'listHeaders').mockRejectedValueOnce(new WithingsError(reason));
}

test('check 10: in airplane mode a detail opens, a PDF exports and the Withings sync shows the offline banner', async () => {
  const dependencies = await createConnectedInstall();
  const { importedIds } = await importRecordings(dependencies);
  dependencies.network.setOnline(false);
  // Fake timers do not wait for a file read.
  dependencies.loadReportFonts = async () => ({ regular: '', semiBold: '', bold: '' });

  await renderApp(dependencies);
  expect(screen.getByText('Offline — will sync later')).toBeOnTheScreen();

  testRouter.push(`/recording/${importedIds[0]}`);
  await waitForIdle();
  expect(screen.getByText('Withings label: No Sign of AFib')).toBeOnTheScreen();

  await pressButton('Share recording');
  await pressButton('Create and share PDF');
  expect(dependencies.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

describe('connecting', () => {
  test('says that the ECGs pass through our server', async () => {
    await renderApp(await createInstall(), SCREEN_PATH);

    expect(screen.getByText(/pass through our server/)).toBeOnTheScreen();
  });

  test('imports the recordings', async () => {
    await renderApp(await createInstall(), SCREEN_PATH);

    await pressButton('Connect Withings');

    expect(screen.getByText('2 new ECGs imported')).toBeOnTheScreen();
  });

  test('shows no error when the user closes the browser', async () => {
    await renderApp(
      { ...(await createInstall()), authBrowser: createFakeAuthBrowser(null) },
      SCREEN_PATH,
    );

    await pressButton('Connect Withings');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Connect Withings' })).toBeEnabled();
  });

  test.each([
    ['error=denied', /did not allow access/],
    ['error=expired', /Could not connect/],
  ])('explains a flow that ends with %s', async (query, expectedMessage) => {
    await renderApp(
      { ...(await createInstall()), authBrowser: createFakeAuthBrowser(query) },
      SCREEN_PATH,
    );

    await pressButton('Connect Withings');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('says when the phone is offline', async () => {
    const dependencies = await createInstall();
    dependencies.network.setOnline(false);
    await renderApp(dependencies, SCREEN_PATH);

    await pressButton('Connect Withings');

    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  });

  test('is unavailable without a Firebase configuration', async () => {
    await renderApp(await createTestDependencies(), SCREEN_PATH);

    expect(screen.getByText('Withings is unavailable')).toBeOnTheScreen();
  });

  test('ignores the return URL when it arrives as a deep link', async () => {
    await renderApp(await createInstall(), '/withings-callback?ticket=fake');

    expect(screen).toHavePathname('/');
  });
});

describe('syncing', () => {
  test('runs the queued sync when the network returns', async () => {
    const dependencies = await createConnectedInstall();
    dependencies.network.setOnline(false);
    await renderApp(dependencies, SCREEN_PATH);

    act(() => dependencies.network.setOnline(true));
    await waitForIdle();

    expect(screen.getByText('2 new ECGs imported')).toBeOnTheScreen();
  });

  test('continues a minute after the rate limit', async () => {
    const dependencies = await createConnectedInstall();
    failNextSync(dependencies, 'rateLimited');
    await renderApp(dependencies, SCREEN_PATH);
    expect(screen.getByText(/Withings is busy/)).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('2 new ECGs imported')).toBeOnTheScreen();
  });

  test('offers "Reconnect Withings" on Recordings once the link has expired', async () => {
    const dependencies = await createConnectedInstall();
    failNextSync(dependencies, 'linkExpired');
    await renderApp(dependencies);

    await pressButton('Reconnect Withings');

    expect(screen.getByText('The connection has expired')).toBeOnTheScreen();
  });
});

describe('disconnecting', () => {
  test('offers to connect again', async () => {
    await renderApp(await createConnectedInstall(), SCREEN_PATH);

    await confirmAction('Disconnect');

    expect(screen.getByRole('button', { name: 'Connect Withings' })).toBeOnTheScreen();
  });

  test('stays connected when the server cannot be reached', async () => {
    const dependencies = await createConnectedInstall();
    jest
      .spyOn(dependencies.cloud.withings, 'disconnect')
      .mockRejectedValue(new WithingsError('unavailable'));
    await renderApp(dependencies, SCREEN_PATH);

    await confirmAction('Disconnect');

    expect(screen.getByText(/Could not disconnect/)).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('follows a sign-out', async () => {
    const dependencies = await createInstall();
    await dependencies.cloud.auth.signUp({ email: 'maria@example.com', password: 'long password' });
    await connectWithings(dependencies);
    await renderApp(dependencies, SCREEN_PATH);

    await act(() => dependencies.cloud.auth.signOut());
    await waitForIdle();

    expect(screen.getByRole('button', { name: 'Connect Withings' })).toBeOnTheScreen();
  });
});
