import { extname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '@/lib/i18n/languages';
import type { Paper } from '@/lib/reports/paper';
import { EXPORT_FORMATS, type ExportFormat } from '@/lib/services/export/types';
import { MAX_NAME_LENGTH, SEXES } from '@/lib/services/personalDetailsSchema';
import type { PersonalDetails } from '@/types/profile';

export type ReportInput = { directory: string } | { syntheticCount: number };

export interface ReportOptions {
  input: ReportInput;
  outputFile: string;
  format: ExportFormat;
  personalDetails: PersonalDetails;
  includePersonalDetails: boolean;
  language: string;
  paper: Paper;
}

const OPTIONS = {
  'input-directory': { type: 'string' },
  'synthetic-count': { type: 'string' },
  'output-file': { type: 'string' },
  format: { type: 'string', default: 'trend' },
  name: { type: 'string' },
  'birth-date': { type: 'string' },
  sex: { type: 'string' },
  phi: { type: 'boolean', default: false },
  language: { type: 'string', default: 'en' },
  paper: { type: 'string', default: 'a4' },
} as const;

const FORMAT_EXTENSIONS: Record<ExportFormat, string[]> = {
  trend: ['.pdf', '.html'],
  ecg: ['.pdf', '.html', '.zip'],
  json: ['.json'],
};

/** Accepts each of `choices` in any letter case. */
function createChoiceSchema<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice> {
  return z.preprocess(
    (text: string) => choices.find((choice) => choice.toLowerCase() === text.trim().toLowerCase()),
    z.literal(choices, `must be one of ${choices.join(', ')}`),
  );
}

const pathSchema = z.string('is required').min(1, 'must be a path');

const birthDateSchema = z.iso
  .date('must be a date in the form YYYY-MM-DD')
  .refine((date) => new Date(date) <= new Date(), 'must not be in the future');

const valuesSchema = z.object({
  'input-directory': pathSchema.optional(),
  'synthetic-count': z
    .string()
    .trim()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .transform(Number)
    .optional(),
  'output-file': pathSchema,
  format: createChoiceSchema(EXPORT_FORMATS),
  name: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`)
    .optional(),
  'birth-date': z.string().trim().pipe(birthDateSchema).optional(),
  sex: createChoiceSchema(SEXES).nullable().default(null),
  phi: z.boolean(),
  language: createChoiceSchema(LANGUAGES.map(({ code }) => code)),
  paper: createChoiceSchema(['a4', 'letter']),
});

type Values = z.infer<typeof valuesSchema>;

function parseValues(args: string[]): Values {
  const { values } = parseArgs({ args, options: OPTIONS });
  const result = valuesSchema.safeParse(values);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const name = path[0] as keyof typeof values;
  const received = name in values ? `, got ${JSON.stringify(values[name])}` : '';
  throw new RangeError(`--${name} ${message}${received}`);
}

function getInput(values: Values, workingDirectory: string): ReportInput {
  const { 'input-directory': directory, 'synthetic-count': syntheticCount } = values;
  if (directory && !syntheticCount) return { directory: resolve(workingDirectory, directory) };
  if (syntheticCount && !directory) return { syntheticCount };
  throw new RangeError('exactly one of --input-directory and --synthetic-count is required');
}

export function getExtension(filePath: string): string {
  return extname(filePath).toLowerCase();
}

/** Resolves paths against `workingDirectory`. Throws an error that names the first bad option. */
export function parseReportOptions(args: string[], workingDirectory: string): ReportOptions {
  const values = parseValues(args);
  const { 'output-file': outputFile, format, language, paper, sex } = values;
  const extensions = FORMAT_EXTENSIONS[format];
  if (!extensions.includes(getExtension(outputFile))) {
    throw new RangeError(
      `--output-file must end in ${extensions.join(' or ')} for --format ${format}, got "${outputFile}"`,
    );
  }
  return {
    input: getInput(values, workingDirectory),
    outputFile: resolve(workingDirectory, outputFile),
    format,
    personalDetails: { name: values.name || null, dateOfBirth: values['birth-date'] ?? null, sex },
    includePersonalDetails: values.phi,
    language,
    paper,
  };
}
