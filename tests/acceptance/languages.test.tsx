import { fireEvent, screen } from 'expo-router/testing-library';

import { createFreshInstall, createTestDependencies } from '@/tests/support/dependencies';
import { createDailyHistory, readExportedText } from '@/tests/support/exports';
import { pressButton, renderApp, waitForIdle } from '@/tests/support/renderApp';
import { getReportText } from '@/tests/support/reports/render';
import type { PlatformDependencies } from '@/types/dependencies';

function setPhoneLanguage(dependencies: PlatformDependencies, languageTag: string) {
  const deviceLocale = { ...dependencies.getDeviceLocale(), languageTags: [languageTag] };
  dependencies.getDeviceLocale = () => deviceLocale;
}

async function selectLanguage(nativeName: string) {
  fireEvent.press(screen.getByText(nativeName));
  await waitForIdle();
}

test("the first run is in the phone's language", async () => {
  const dependencies = createFreshInstall();
  setPhoneLanguage(dependencies, 'de-AT');

  await renderApp(dependencies);

  expect(screen.getByRole('button', { name: 'Verstanden und akzeptiert' })).toBeOnTheScreen();
});

test('Settings switches the language without a restart', async () => {
  await renderApp(await createTestDependencies(), '/settings/language');

  await selectLanguage('Français');

  expect(screen.getByText('Langue du téléphone')).toBeOnTheScreen();
});

test('Hebrew turns the layout from right to left without a restart', async () => {
  await renderApp(await createTestDependencies(), '/settings/language');

  await selectLanguage('עברית');

  expect(screen.getByText('שפה')).toHaveStyle({ writingDirection: 'rtl' });
});

test("the report language can differ from the app's", async () => {
  const { dependencies } = await createDailyHistory(3);
  await renderApp(dependencies, '/export?period=30d');

  await pressButton(/Report language/);
  await selectLanguage('Deutsch');
  await pressButton(/Create and share/);

  const html = readExportedText(dependencies, dependencies.shareSheet.sharedFiles[0]);
  expect(getReportText({ html })).toContain('EKG-Verlaufsbericht');
  expect(screen.getByRole('button', { name: /Create and share/ })).toBeOnTheScreen();
});
