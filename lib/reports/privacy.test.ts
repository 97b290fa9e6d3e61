import { createRecording, NOW } from '@/tests/support/reports/recordings';
import { getReportText, renderEcg, renderTrend } from '@/tests/support/reports/render';

import { DEFAULT_PRIVACY_OPTIONS, redactPerson, redactRecording } from './privacy';

const WITH_PERSONAL_DETAILS = { includePersonalDetails: true, includeNotes: false };
const WITH_NOTES = { includePersonalDetails: false, includeNotes: true };
const RECORDING = createRecording({ notes: 'Saw Dr Weber', durationS: 10 });

test.each([
  ['1977-01-08', { fromYears: 50, toYears: 59 }],
  ['1977-01-09', { fromYears: 40, toYears: 49 }],
  ['2026-06-01', { fromYears: 0, toYears: 9 }],
  ['1922-06-01', { fromYears: 90, toYears: null }],
])('on 8 January 2027, the date of birth %s becomes the age band %j', (dateOfBirth, ageBand) => {
  const person = redactPerson(
    { name: 'Maria', dateOfBirth, sex: 'female' },
    DEFAULT_PRIVACY_OPTIONS,
    NOW,
  );

  expect(person).toEqual({ name: null, dateOfBirth: null, ageBand, sex: 'female' });
});

test('externalId is kept only with personal details', () => {
  expect(redactRecording(RECORDING.recording, WITH_NOTES)).not.toHaveProperty('externalId');
  expect(redactRecording(RECORDING.recording, WITH_PERSONAL_DETAILS)).toHaveProperty('externalId');
});

describe.each([
  ['trend', renderTrend],
  ['ECG', renderEcg],
])('the %s report', (_, render) => {
  test('holds only the age band and sex by default', () => {
    const report = render([RECORDING], { privacy: DEFAULT_PRIVACY_OPTIONS });

    expect(getReportText(report)).toContain('Age 50–59 · Female');
    expect(report.html).not.toMatch(/Maria|Keller|Mar 1971|1971-03|Weber|Note|external-/);
  });

  test('adds the name and date of birth, but no note, with personal details', () => {
    const text = getReportText(render([RECORDING], { privacy: WITH_PERSONAL_DETAILS }));

    expect(text).toContain('Maria Keller · Born 14 Mar 1971 · Female');
    expect(text).not.toContain('Weber');
  });

  test('adds the note, but no name, with notes', () => {
    const text = getReportText(render([RECORDING], { privacy: WITH_NOTES }));

    expect(text).toContain('Saw Dr Weber');
    expect(text).not.toContain('Keller');
  });
});
