import * as v from 'valibot';
import { colorHexSchema, idSchema, createInstantSchema, noteSchema } from './fields';

export const inkComponentSchema = v.object({
  name: v.string(),
  parts: v.pipe(
    v.number(),
    v.gtValue(0, 'Parts must be more than 0'),
    v.maxValue(1_000_000, 'Parts must be 1,000,000 or fewer'),
  ),
});

export const inkMixSchema = v.object({
  id: idSchema,
  name: v.string(),
  colorHex: colorHexSchema,
  components: v.array(inkComponentSchema),
  notes: noteSchema,
  createdAt: createInstantSchema('Time created'),
});

export type InkComponent = v.InferOutput<typeof inkComponentSchema>;
export type InkMix = v.InferOutput<typeof inkMixSchema>;
