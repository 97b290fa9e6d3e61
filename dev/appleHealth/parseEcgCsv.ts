import { isValid } from 'date-fns/isValid';
import { parse as parseDate } from 'date-fns/parse';

import type { CsvEcg } from './csvEcg';

interface Line {
  text: string;
  lineNumber: number;
}

const DATE_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d [+-]\d{4}$/;
/** A decimal comma is not quoted, so a spreadsheet saves it as its own field separator. */
const DECIMAL_COMMA_PATTERN = /(?<=\d)[,;\t] ?(?=\d)/;
const NUMBER_PATTERN = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;
const SAMPLE_RATE_PATTERN = /^(\d+(?:\.\d+)?)\s*\p{L}/u;
const SCALED_UNIT_PATTERN = /^m?V$/;

/** Keys are translated, so header rows are found by their distance from the recorded date. */
const ROW_OFFSETS = { classification: 1, sampleRate: 5, unit: 7, firstSample: 8 };

/** A spreadsheet pads each row with separators and can quote any field. */
function removePadding(text: string): string {
  return text
    .replaceAll('"', '')
    .replace(/[,;\s]+$/, '')
    .trim();
}

function listLines(csvText: string): Line[] {
  return csvText
    .split(/\r\n|\r|\n/)
    .map((text, index) => ({ text: removePadding(text), lineNumber: index + 1 }))
    .filter(({ text }) => text !== '');
}

/** Splits at the first separator only, because a decimal comma in the value is not quoted. */
function getHeaderValue(line: Line | undefined): string {
  return line?.text.match(/[,;\t](.*)/)?.[1].trim() ?? '';
}

function normalizeNumber(text: string): string {
  return text.replace(DECIMAL_COMMA_PATTERN, '.').replace('−', '-');
}

function parseSample({ text, lineNumber }: Line): number {
  const numberText = normalizeNumber(text);
  if (!NUMBER_PATTERN.test(numberText)) {
    throw new SyntaxError(`line ${lineNumber}: sample must be a number in µV, got "${text}"`);
  }
  return Number(numberText);
}

function parseSampleRate(line: Line): number | null {
  const value = getHeaderValue(line);
  if (value === '') return null;
  const match = SAMPLE_RATE_PATTERN.exec(normalizeNumber(value));
  if (!match) {
    throw new SyntaxError(
      `line ${line.lineNumber}: sample rate must be like "512 hertz", got "${value}"`,
    );
  }
  return Number(match[1]);
}

function parseRecordedDate(line: Line): Date {
  const value = getHeaderValue(line);
  const date = parseDate(value, 'yyyy-MM-dd HH:mm:ss xx', 0);
  if (!isValid(date)) {
    throw new SyntaxError(`line ${line.lineNumber}: recorded date must exist, got "${value}"`);
  }
  return date;
}

/** A sample at this row means that a header row is missing, which shifts `ROW_OFFSETS`. */
function assertUnitRow(line: Line): void {
  if (NUMBER_PATTERN.test(normalizeNumber(line.text))) {
    throw new SyntaxError(`line ${line.lineNumber}: expected the unit row, got "${line.text}"`);
  }
  const unit = getHeaderValue(line);
  if (SCALED_UNIT_PATTERN.test(unit)) throw new SyntaxError(`unit must be µV, got "${unit}"`);
}

/** Parses one ECG file of an Apple Health export. Throws a `SyntaxError` that names the cause. */
export function parseEcgCsv(csvText: string): CsvEcg {
  const lines = listLines(csvText);
  const dateIndex = lines.findIndex((line) => DATE_PATTERN.test(getHeaderValue(line)));
  if (dateIndex === -1) {
    throw new SyntaxError(
      'expected a UTF-8 Apple Health ECG with a recorded date like "2019-12-18 12:10:24 +0100"',
    );
  }
  const rows = lines.slice(dateIndex);
  if (rows.length <= ROW_OFFSETS.firstSample) throw new SyntaxError('no samples follow the header');
  assertUnitRow(rows[ROW_OFFSETS.unit]);

  const startedAt = parseRecordedDate(rows[0]);
  return {
    header: {
      // The file has no id, and one watch cannot start two recordings in the same second.
      externalId: startedAt.toISOString(),
      startedAt: startedAt.getTime(),
      sampleRateHz: parseSampleRate(rows[ROW_OFFSETS.sampleRate]),
      leadLabel: 'I',
      deviceClassification: getHeaderValue(rows[ROW_OFFSETS.classification]) || null,
    },
    samplesUv: rows.slice(ROW_OFFSETS.firstSample).map(parseSample),
  };
}
