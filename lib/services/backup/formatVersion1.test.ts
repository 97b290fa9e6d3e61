import { createMemoryCloud } from '@/dev/standIns/cloud';
import storedDocuments from '@/tests/support/backup/formatVersion1.json';
import { createPhone, readUserData } from '@/tests/support/backup/phone';

import { syncBackup } from './syncBackup';
import { signIn } from '../account/authentication';
import { unlockWithRecoveryCode } from '../account/unlock';

// Users have backups in this format, so the fixture must never be generated again.
const UID = 'user-1';
const EMAIL = 'fixture@example.com';
const FIXTURE_PASSWORD = 'format version one';
const RECOVERY_CODE = '7K2M-9QXD-4HWB-C8RT-5NEG-3VYA';

const EXPECTED_DATA = {
  recordings: [
    { tombstone: { id: '34e34165-6e17-5f85-be32-694cea5fcba9', externalId: 'ecg-2' } },
    {
      recording: {
        id: '8f53e31f-135b-5c67-b477-ab7f5f65f643',
        sampleRateHz: 250,
        notes: 'Started sotalol 80 mg. Schwindel 😵',
      },
      analysis: { edited: true, markers: { tEnd: 447 } },
      samplesHash: '2e24a0c623a969db3fa600728ecc40b7d6db6edefa1c3f4e19ad64b0fc1f1e96',
    },
  ],
  profile: { name: 'Maria Keller', dateOfBirth: '1971-04-12', sex: 'female', qtcFormula: 'bazett' },
  thresholds: { QTc: { minMs: 350, maxMs: 473, enabled: true } },
};

async function signInToFixture(password: string) {
  const cloud = createMemoryCloud({
    accounts: new Map([[EMAIL, { uid: UID, password }]]),
    documentsByPath: new Map(Object.entries(storedDocuments)),
  });
  const phone = await createPhone(cloud);
  await signIn(phone, { email: EMAIL, password });
  return phone;
}

test('restores a version 1 backup with its password', async () => {
  const phone = await signInToFixture(FIXTURE_PASSWORD);

  await syncBackup(phone);

  expect(await readUserData(phone)).toMatchObject(EXPECTED_DATA);
});

test('restores a version 1 backup with its recovery code', async () => {
  const password = 'a password after the reset';
  const phone = await signInToFixture(password);

  await unlockWithRecoveryCode(phone, { recoveryCode: RECOVERY_CODE, password });
  await syncBackup(phone);

  expect(await readUserData(phone)).toMatchObject(EXPECTED_DATA);
});
