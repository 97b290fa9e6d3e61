import { getRecordingPath } from '@/lib/backup/format';
import { loadLocalKey } from '@/lib/services/account/localKey';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { loadSamples } from '@/lib/services/samples';
import { listServerDocuments } from '@/tests/support/backup/emulatorServer';
import { createBackedUpAccount, editEverything, PASSWORD } from '@/tests/support/backup/phone';
import { createEmulatorCloud } from '@/tests/support/emulatorCloud';

/** Returns `json` followed by the decoded form of each base64 string in it. */
function appendDecodedBase64(json: string) {
  const encodedStrings = json.match(/[A-Za-z0-9+/]{16,}/g) ?? [];
  return [json, ...encodedStrings.map((text) => Buffer.from(text, 'base64').toString())].join();
}

const PRIVATE_TEXT = /Keller|1971-04|female|sotalol|bazett|qtcMs|sinusRhythm|[":](487|473)[",}]/;

test('Firestore holds no readable name, birth date, note or measured value', async () => {
  const { phone, uid, recordingId } = await createBackedUpAccount(createEmulatorCloud);
  await editEverything(phone, recordingId);

  await syncBackup(phone);

  const documents = await listServerDocuments(uid);
  expect(documents).toHaveLength(4);
  expect(appendDecodedBase64(JSON.stringify(documents))).not.toMatch(PRIVATE_TEXT);
});

test('Firestore holds no readable samples', async () => {
  const { phone, uid, recordingId } = await createBackedUpAccount(createEmulatorCloud);
  const samplesUv = await loadSamples(phone, recordingId);

  const fields = await phone.cloud.documents.getDocument(getRecordingPath(uid, recordingId));

  const storedBytes = Buffer.from(fields!.samples as string, 'base64');
  expect(storedBytes.includes(Buffer.from(samplesUv!.buffer, 4000, 16))).toBe(false);
});

test('AsyncStorage holds ids but no health data, key, password or recovery code', async () => {
  const { phone, uid, recordingId, recoveryCode } =
    await createBackedUpAccount(createEmulatorCloud);
  const { key } = (await loadLocalKey(phone, uid))!;

  await editEverything(phone, recordingId);

  const storedText = appendDecodedBase64([...phone.keyValueStore.items].join());
  expect(storedText).toContain(recordingId);
  expect(storedText).not.toMatch(PRIVATE_TEXT);
  for (const secret of [PASSWORD, recoveryCode, Buffer.from(key).toString('hex')]) {
    expect(storedText).not.toContain(secret);
  }
});
