import * as v from 'valibot';
import { decimalTextSchema } from '../forms/textFields';
import { LIMITS } from '../schema';

export const DURATION_UNITS = ['minutes', 'hours', 'days'] as const;
export type DurationUnit = (typeof DURATION_UNITS)[number];

export const MINUTES_PER_UNIT: Record<DurationUnit, number> = { minutes: 1, hours: 60, days: 1440 };

/** Converts a typed amount and its unit to whole minutes. Errors are reported on `amount`. */
export const durationFormSchema = v.pipe(
  v.object({ amount: decimalTextSchema, unit: v.picklist(DURATION_UNITS) }),
  v.transform(({ amount, unit }) => ({ amount: Math.round(amount * MINUTES_PER_UNIT[unit]) })),
  v.forward(
    v.check(
      ({ amount }) => amount >= 1 && amount <= LIMITS.dryingMinutes,
      `Drying time must be 1 minute to ${LIMITS.dryingMinutes / MINUTES_PER_UNIT.days} days`,
    ),
    ['amount'],
  ),
  v.transform(({ amount }) => amount),
);

export type DurationFormValues = v.InferInput<typeof durationFormSchema>;

/** Expresses `minutes` in the largest unit that divides it. */
export function toDurationFormValues(minutes: number): DurationFormValues {
  const unit =
    DURATION_UNITS.findLast((candidate) => minutes % MINUTES_PER_UNIT[candidate] === 0) ?? 'minutes';
  return { amount: String(minutes / MINUTES_PER_UNIT[unit]), unit };
}
