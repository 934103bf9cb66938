import * as v from 'valibot';
import { FORMATS, LAYER_STEP_KINDS, METHODS, PULL_KINDS, STATUSES } from '../schema';
import { isObject } from '../utils/isObject';
import { GENERIC_ISSUE_MESSAGE } from './describeIssue';

const PARSE_CONFIG = { abortEarly: true, message: GENERIC_ISSUE_MESSAGE };

// The format's deepest path: journal, inkMixes, recipe, components, component.
const MAX_DEPTH = 5;

const ENUM_FIELD_PATTERN = /^(?:formats?|methods?|status(?:es|BeforeArchive)?|kind)$/;
const ENUM_VALUES = [...FORMATS, ...METHODS, ...STATUSES, ...PULL_KINDS, ...LAYER_STEP_KINDS, 'custom'];

function normalizeEnumValue(text: string): string {
  const key = text.replace(/\s/g, '').toLowerCase();
  return ENUM_VALUES.find((value) => value.toLowerCase() === key) ?? text;
}

function normalizeFields(parent: Record<string, unknown>, parentKey: string, remainingDepth: number): void {
  for (const [key, value] of Object.entries(parent)) {
    const fieldName = Array.isArray(parent) ? parentKey : key;
    if (value === null) Reflect.deleteProperty(parent, key);
    else if (isObject(value) && remainingDepth > 1) normalizeFields(value, key, remainingDepth - 1);
    else if (typeof value === 'string' && ENUM_FIELD_PATTERN.test(fieldName))
      parent[key] = normalizeEnumValue(value);
  }
}

/**
 * Accepts what editing by hand produces: `null` for an absent field, and an enum value in another
 * letter case or with spaces. May mutate `record`.
 */
export function validateRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  record: unknown,
): v.SafeParseResult<Schema> {
  const result = v.safeParse(schema, record, PARSE_CONFIG);
  if (result.success || !isObject(record)) return result;
  // Only now, because walking every field costs more than parsing the file.
  normalizeFields(record, '', MAX_DEPTH);
  return v.safeParse(schema, record, PARSE_CONFIG);
}
