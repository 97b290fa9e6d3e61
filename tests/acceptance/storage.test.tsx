import { screen } from 'expo-router/testing-library';

import { createImportedHistory } from '@/tests/support/dependencies';
import { confirmAction, pressButton, renderApp } from '@/tests/support/renderApp';

test('offers Retry while the key store throws, and opens once it answers', async () => {
  const { dependencies } = await createImportedHistory();
  jest.spyOn(dependencies.keyStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await renderApp(dependencies);
  expect(screen.getByText('Your data is locked')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Recordings' })).toBeOnTheScreen();
});

test('starts again after a confirmation when the key is gone', async () => {
  const { dependencies } = await createImportedHistory();
  dependencies.keyStore.items.clear();
  await renderApp(dependencies);
  expect(screen.getByText('The key to your data is missing')).toBeOnTheScreen();

  await confirmAction('Start again');

  expect(screen.getByRole('button', { name: 'Recordings' })).toBeOnTheScreen();
});
