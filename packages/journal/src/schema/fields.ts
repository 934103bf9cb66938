import * as v from 'valibot';
import { countCharacters } from '../text/normalize';
import { formatInteger } from '../text/numbers';
import { getRecordedDate, isValidDate, toInstant } from '../time/dates';

const STORED_INSTANT = /^.{10}T\d\d:\d\d:\d\d[+-]\d\d:\d\d$/;
const ISO_INSTANT =
  /^.{10}[T ](?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/;
const HEX_COLOR = /^#?[0-9a-f]{6}$/i;

function isValidInstant(text: string): boolean {
  return ISO_INSTANT.test(text) && isValidDate(getRecordedDate(text));
}

/** Rewrites UTC, offset-less and fractional times as local time with an offset. */
function normalizeInstant(text: string): string {
  if (STORED_INSTANT.test(text)) return text;
  const isoText = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return STORED_INSTANT.test(isoText) ? isoText : toInstant(Date.parse(isoText));
}

export function createIntegerSchema(label: string, min: number, max: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
    `${label} must be ${formatInteger(min)} to ${formatInteger(max)}`,
  );
}

export function createNameSchema(label: string, maxLength: number = Infinity): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(`${label} is required`),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      `${label} must be ${maxLength} characters or fewer`,
    ),
  );
}

export function createDateSchema(label: string): v.GenericSchema<string> {
  return v.custom<string>(
    (value) => typeof value === 'string' && isValidDate(value),
    `${label} must be a real date, such as 2027-03-10`,
  );
}

export function createInstantSchema(label: string): v.GenericSchema<string> {
  return v.pipe(
    v.custom<string>(
      (value) => typeof value === 'string' && isValidInstant(value),
      `${label} must be a real date and time`,
    ),
    v.transform(normalizeInstant),
  );
}

export const idSchema = v.custom<string>((value) => typeof value === 'string' && value !== '');

export const noteSchema = v.optional(v.string(), '');

export const colorHexSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(HEX_COLOR, 'Colour must be a hex code such as #2E8C8C'),
  v.transform((hex) => `#${hex.slice(-6).toUpperCase()}`),
);
