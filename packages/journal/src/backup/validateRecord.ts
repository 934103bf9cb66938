import * as v from 'valibot';
import { isObject } from '../utils/isObject';
import { GENERIC_ISSUE_MESSAGE } from './describeIssue';

const PARSE_CONFIG = { abortEarly: true, message: GENERIC_ISSUE_MESSAGE };

// The format's deepest path: journal, inkMixes, recipe, components, component.
const MAX_DEPTH = 5;

function deleteNullFields(value: unknown, remainingDepth: number): void {
  if (!isObject(value) || remainingDepth === 0) return;
  for (const key in value) {
    if (value[key] === null) Reflect.deleteProperty(value, key);
    else if (typeof value[key] === 'object') deleteNullFields(value[key], remainingDepth - 1);
  }
}

/** Treats `null`, which editors and converters write, as an absent field. May mutate `record`. */
export function validateRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  record: unknown,
): v.SafeParseResult<Schema> {
  const result = v.safeParse(schema, record, PARSE_CONFIG);
  if (result.success) return result;
  // Only now, because walking every field costs more than parsing the file.
  deleteNullFields(record, MAX_DEPTH);
  return v.safeParse(schema, record, PARSE_CONFIG);
}
