import { parseReportOptions } from './options';

function parseOptions(commandLine: string) {
  return parseReportOptions(commandLine.split(' '), '/home/user');
}

const VALID_ARGUMENTS = '--synthetic-count 3 --output-file a.pdf';

test('the defaults are trend, PHI off, en and a4', () => {
  expect(parseOptions(VALID_ARGUMENTS)).toMatchObject({
    format: 'trend',
    includePersonalDetails: false,
    language: 'en',
    paper: 'a4',
  });
});

test('relative paths resolve against workingDirectory', () => {
  expect(parseOptions('--input-directory ../ecg --output-file out/a.pdf')).toMatchObject({
    input: { directory: '/home/ecg' },
    outputFile: '/home/user/out/a.pdf',
  });
});

test('choices are accepted in any letter case', () => {
  expect(
    parseOptions(`${VALID_ARGUMENTS} --paper Letter --format ECG --sex Male --language EN`),
  ).toMatchObject({
    paper: 'letter',
    format: 'ecg',
    personalDetails: { sex: 'male' },
    language: 'en',
  });
});

test.each([
  ['--synthetic-count 3', '--output-file is required'],
  ['--output-file a.pdf', 'exactly one of --input-directory and --synthetic-count'],
  [
    `${VALID_ARGUMENTS} --input-directory ecg`,
    'exactly one of --input-directory and --synthetic-count',
  ],
  [
    `${VALID_ARGUMENTS} --synthetic-count 0`,
    '--synthetic-count must be a positive integer, got "0"',
  ],
  [`${VALID_ARGUMENTS} --format xml`, '--format must be one of trend, ecg, json, got "xml"'],
  [
    `${VALID_ARGUMENTS} --format json`,
    '--output-file must end in .json for --format json, got "a.pdf"',
  ],
  [
    `${VALID_ARGUMENTS} --birth-date 1971-02-30`,
    '--birth-date must be a date in the form YYYY-MM-DD',
  ],
  [`${VALID_ARGUMENTS} --birth-date 2999-01-01`, '--birth-date must not be in the future'],
  [`${VALID_ARGUMENTS} --name ${'a'.repeat(101)}`, '--name must have at most 100 characters'],
  [`${VALID_ARGUMENTS} --sex f`, '--sex must be one of female, male, other, got "f"'],
  [`${VALID_ARGUMENTS} --language xx`, '--language must be one of '],
  [`${VALID_ARGUMENTS} --paper a3`, '--paper must be one of a4, letter, got "a3"'],
  [`${VALID_ARGUMENTS} --colour`, "Unknown option '--colour'"],
])('rejects %s', (commandLine, expectedMessage) => {
  expect(() => parseOptions(commandLine)).toThrow(expectedMessage);
});
