import * as v from 'valibot';
import { LIMITS } from './constants';
import { createNameSchema, idSchema } from './fields';

export const tagSchema = v.object({
  id: idSchema,
  name: createNameSchema('Tag name', LIMITS.tagNameLength),
});

export type Tag = v.InferOutput<typeof tagSchema>;
