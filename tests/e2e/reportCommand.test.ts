import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { getReportText } from '../support/reports/render';

const ROOT_DIRECTORY = join(__dirname, '..', '..');

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'beatspan-report-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Runs `npm run report` from `directory`. */
function runReport(commandLine: string) {
  const args = [
    '--prefix',
    ROOT_DIRECTORY,
    '--silent',
    'run',
    'report',
    '--',
    ...commandLine.split(' '),
  ];
  return spawnSync('npm', args, { cwd: directory, encoding: 'utf8' });
}

function getSignature(bytes: Uint8Array) {
  return strFromU8(bytes.subarray(0, 4));
}

test('prints a PDF into a new directory below the working directory', () => {
  const { status } = runReport('--synthetic-count 4 --output-file new/trend.pdf');

  expect(status).toBe(0);
  expect(readdirSync(join(directory, 'new'))).toEqual(['trend.pdf']);
  expect(getSignature(readFileSync(join(directory, 'new', 'trend.pdf')))).toBe('%PDF');
});

test('an .html output holds the report with the given profile', () => {
  runReport('--synthetic-count 2 --output-file trend.html --phi --name <b>A&B</b>');

  expect(readFileSync(join(directory, 'trend.html'), 'utf8')).toContain(
    '&lt;b&gt;A&amp;B&lt;/b&gt;',
  );
});

test('--language sets the number and time formats on either paper', () => {
  runReport('--synthetic-count 1 --format ecg --language de --paper letter --output-file ecg.html');

  const text = getReportText({ html: readFileSync(join(directory, 'ecg.html'), 'utf8') });
  expect(text).toContain('0,5–40 Hz');
  expect(text).toMatch(/ \d\d:\d\d (?![AP]M)/);
});

test('an ECG batch past 50 pages is written as .zip, and the message says so', () => {
  const { stdout } = runReport('--synthetic-count 51 --format ecg --output-file ecg.pdf');

  expect(stdout).toMatch(/ecg\.zip .* instead of .*ecg\.pdf/);
  expect(readdirSync(directory)).toEqual(['ecg.zip']);
  const entries = unzipSync(readFileSync(join(directory, 'ecg.zip')));
  expect(Object.values(entries).map(getSignature)).toEqual(['%PDF', '%PDF']);
});

test('never replaces a file that --output-file does not name', () => {
  writeFileSync(join(directory, 'ecg.pdf'), 'earlier');

  const { status } = runReport('--synthetic-count 1 --format ecg --output-file ecg.zip');

  expect(status).toBe(1);
  expect(readFileSync(join(directory, 'ecg.pdf'), 'utf8')).toBe('earlier');
});

test('a bad CSV file gives one line that names it', () => {
  writeFileSync(join(directory, 'steps.csv'), 'date,steps\n');

  const { status, stderr } = runReport('--input-directory . --output-file trend.pdf');

  expect(status).toBe(1);
  expect(stderr).toMatch(/^report: .*steps\.csv: expected a UTF-8 Apple Health ECG.*\n$/);
});

test('an output that cannot be written leaves no partial file', () => {
  mkdirSync(join(directory, 'data.json'));

  const { status } = runReport('--synthetic-count 1 --format json --output-file data.json');

  expect(status).toBe(1);
  expect(readdirSync(directory, { recursive: true })).toEqual(['data.json']);
});
