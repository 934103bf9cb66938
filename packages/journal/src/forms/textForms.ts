import * as v from 'valibot';
import { tagSchema, type Collection, type Tag } from '../schema';
import { createNameSchema } from '../schema/fields';
import { findByName } from '../utils/records';
import type { FormSchema } from './parseForm';
import { trimmedTextSchema } from './textFields';

/** A form with one text field. */
export type TextFormSchema = FormSchema<{ text: string }, { text: string }>;

export const customStepFormSchema: TextFormSchema = v.object({ text: createNameSchema('Step') });

export const nextTimeNoteFormSchema: TextFormSchema = v.object({ text: trimmedTextSchema });

function createUniqueNameFormSchema(
  nameSchema: v.GenericSchema<string>,
  otherRecords: readonly { name: string }[],
  noun: string,
): TextFormSchema {
  return v.object({
    text: v.pipe(
      nameSchema,
      v.check((name) => !findByName(otherRecords, name), `You already have a ${noun} with this name`),
    ),
  });
}

export function createTagFormSchema(otherTags: readonly Tag[]): TextFormSchema {
  return createUniqueNameFormSchema(tagSchema.entries.name, otherTags, 'tag');
}

export function createCollectionFormSchema(otherCollections: readonly Collection[]): TextFormSchema {
  return createUniqueNameFormSchema(createNameSchema('Name'), otherCollections, 'collection');
}
