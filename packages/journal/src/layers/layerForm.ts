import * as v from 'valibot';
import { trimmedTextSchema } from '../forms/textFields';
import {
  layerSchema,
  SETUP_FIELDS,
  SETUP_FIELDS_BY_METHOD,
  type Method,
  type SetupField,
  type SetupNotes,
} from '../schema';
import { colorHexSchema, createNameSchema } from '../schema/fields';

function removeBlankNotes(notes: SetupNotes): SetupNotes | undefined {
  const entries = Object.entries(notes).filter(([, text]) => text !== '');
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export const layerFormSchema = v.object({
  ...v.omit(layerSchema, ['id', 'projectId', 'order']).entries,
  name: createNameSchema('Name'),
  setupNotes: v.pipe(v.record(v.picklist(SETUP_FIELDS), trimmedTextSchema), v.transform(removeBlankNotes)),
});

export type LayerFormValues = v.InferInput<typeof layerFormSchema>;

/** Lists the fields of `method`, plus any that were filled in before the method changed. */
export function listSetupFields(method: Method, notes: SetupNotes = {}): SetupField[] {
  const filledFields = SETUP_FIELDS.filter((field) => notes[field] !== undefined);
  return [...new Set([...SETUP_FIELDS_BY_METHOD[method], ...filledFields])];
}

/** Returns `#RRGGBB`, or `undefined` while `text` is not a complete hex colour. */
export function parseColorHex(text: string): string | undefined {
  const result = v.safeParse(colorHexSchema, text);
  return result.success ? result.output : undefined;
}
