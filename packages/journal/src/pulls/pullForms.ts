import * as v from 'valibot';
import { durationFormSchema } from '../drying/durationForm';
import type { FormSchema } from '../forms/parseForm';
import { integerTextSchema, trimmedTextSchema } from '../forms/textFields';
import { pullSchema, type Pull } from '../schema';
import { createIntegerSchema } from '../schema/fields';
import { getRecordedDate, type LocalDate } from '../time/dates';

const { layerId, kind, count, at } = pullSchema.entries;

export const pullFormSchema = v.object({
  layerId,
  kind,
  count: v.pipe(integerTextSchema, count),
  note: trimmedTextSchema,
  at: v.optional(at),
  /** Present when "Start drying" is on. */
  dryingMinutes: v.optional(durationFormSchema),
});

export type PullFormValues = v.InferInput<typeof pullFormSchema>;
export type PullFormOutput = v.InferOutput<typeof pullFormSchema>;

/** `at` is present only when the user sets it, and cannot be on a day after `today`. */
export function createPullEditFormSchema(today: LocalDate): FormSchema<PullFormValues, PullFormOutput> {
  return v.pipe(
    pullFormSchema,
    v.forward(
      v.check(
        (pull) => pull.at === undefined || getRecordedDate(pull.at) <= today,
        "A pull can't be dated after today",
      ),
      ['at'],
    ),
  );
}

export function createSpoilFormSchema(
  pull: Pull,
): FormSchema<{ count: string; note: string }, Pick<Pull, 'count' | 'note'>> {
  return v.object({
    count: v.pipe(integerTextSchema, createIntegerSchema('Sheets spoiled', 1, pull.count)),
    note: trimmedTextSchema,
  });
}
