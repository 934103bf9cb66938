import * as v from 'valibot';
import { FORMATS, METHODS, STATUSES } from './constants';
import { createDateSchema, idSchema } from './fields';

export const projectFilterSchema = v.object({
  statuses: v.array(v.picklist(STATUSES)),
  formats: v.array(v.picklist(FORMATS)),
  methods: v.array(v.picklist(METHODS)),
  tagIds: v.array(idSchema),
  overdueOnly: v.boolean(),
  repeatWorthyOnly: v.boolean(),
  series: v.optional(v.string()),
  dateFrom: v.optional(createDateSchema('First date')),
  dateTo: v.optional(createDateSchema('Last date')),
});

export const collectionSchema = v.object({
  id: idSchema,
  name: v.string(),
  filter: projectFilterSchema,
});

export type ProjectFilter = v.InferOutput<typeof projectFilterSchema>;
export type Collection = v.InferOutput<typeof collectionSchema>;
