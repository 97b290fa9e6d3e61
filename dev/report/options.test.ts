import { parseReportOptions } from './options';

function parseOptions(commandLine: string) {
  return parseReportOptions(commandLine.split(' '), '/home/user');
}

const VALID = '--synthetic-count 3 --output-file a.pdf';

test('the defaults are trend, PHI off, en and a4', () => {
  expect(parseOptions(VALID)).toMatchObject({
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
    parseOptions(`${VALID} --paper Letter --format ECG --sex Male --language EN`),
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
  [`${VALID} --input-directory ecg`, 'exactly one of --input-directory and --synthetic-count'],
  [`${VALID} --synthetic-count 0`, '--synthetic-count must be a positive integer, got "0"'],
  [`${VALID} --format xml`, '--format must be one of trend, ecg, json, got "xml"'],
  [`${VALID} --format json`, '--output-file must end in .json for --format json, got "a.pdf"'],
  [`${VALID} --birth-date 1971-02-30`, '--birth-date must be a date in the form YYYY-MM-DD'],
  [`${VALID} --birth-date 2999-01-01`, '--birth-date must not be in the future'],
  [`${VALID} --name ${'a'.repeat(101)}`, '--name must have at most 100 characters'],
  [`${VALID} --sex f`, '--sex must be one of female, male, other, got "f"'],
  [`${VALID} --language xx`, '--language must be one of '],
  [`${VALID} --paper a3`, '--paper must be one of a4, letter, got "a3"'],
  [`${VALID} --colour`, "Unknown option '--colour'"],
])('rejects %s', (commandLine, expectedMessage) => {
  expect(() => parseOptions(commandLine)).toThrow(expectedMessage);
});
