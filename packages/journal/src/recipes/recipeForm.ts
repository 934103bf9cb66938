import * as v from 'valibot';
import { decimalTextSchema, trimmedTextSchema } from '../forms/textFields';
import { inkComponentSchema, inkMixSchema, type InkMix } from '../schema';
import { createNameSchema } from '../schema/fields';

// A row left completely blank is dropped; a half-filled row is an error.
const componentRowSchema = v.pipe(
  v.object({ name: trimmedTextSchema, parts: trimmedTextSchema }),
  v.transform((row) => (row.name === '' && row.parts === '' ? undefined : row)),
  v.optional(
    v.object({
      name: createNameSchema('Name'),
      parts: v.pipe(decimalTextSchema, inkComponentSchema.entries.parts),
    }),
  ),
);

export const recipeFormSchema = v.object({
  name: createNameSchema('Name'),
  colorHex: inkMixSchema.entries.colorHex,
  components: v.pipe(
    v.array(componentRowSchema),
    v.transform((rows) => rows.filter((row) => row !== undefined)),
  ),
  notes: trimmedTextSchema,
});

export type RecipeFormValues = v.InferInput<typeof recipeFormSchema>;
export type RecipeInput = v.InferOutput<typeof recipeFormSchema>;

export function toRecipeFormValues({ name, colorHex, components, notes }: InkMix): RecipeFormValues {
  return {
    name,
    colorHex,
    notes,
    components: components.map((component) => ({ ...component, parts: String(component.parts) })),
  };
}
