import { createTestDependencies } from '@/tests/support/dependencies';

import { getProfile, updateProfile } from './profile';

test('keeps the personal details when only the formula changes', async () => {
  const dependencies = await createTestDependencies();
  const details = { name: 'Maria', dateOfBirth: '1971-04-12', sex: 'female' } as const;
  await updateProfile(dependencies, details);

  await updateProfile(dependencies, { qtcFormula: 'bazett' });

  expect(await getProfile(dependencies)).toEqual({ ...details, qtcFormula: 'bazett' });
});

test('stores a blank name as null', async () => {
  const dependencies = await createTestDependencies();
  await updateProfile(dependencies, { name: 'Maria' });

  await updateProfile(dependencies, { name: '  ' });

  expect((await getProfile(dependencies)).name).toBeNull();
});

test('rejects a dateOfBirth that is not a calendar date', async () => {
  const dependencies = await createTestDependencies();

  const update = updateProfile(dependencies, { dateOfBirth: '1971-02-30' });

  await expect(update).rejects.toThrow('dateOfBirth');
});
