import * as v from 'valibot';
import { parseDecimal, parseInteger, type NumberParseResult } from '../text/numbers';

function createNumberTextSchema(
  parseNumber: (text: string) => NumberParseResult,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseNumber(dataset.value);
      if ('value' in result) return result.value;
      addIssue({ message: result.error });
      return NEVER;
    }),
  );
}

export const integerTextSchema = createNumberTextSchema(parseInteger);
export const decimalTextSchema = createNumberTextSchema(parseDecimal);
export const trimmedTextSchema = v.pipe(v.string(), v.trim());

/** Trims, and maps a blank field to `undefined`. */
export const optionalTextSchema = v.pipe(
  trimmedTextSchema,
  v.transform((text) => text || undefined),
);
