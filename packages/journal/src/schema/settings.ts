import * as v from 'valibot';
import { LIMITS, METHODS } from './constants';
import { createIntegerSchema } from './fields';

export const settingsSchema = v.object({
  reminderLeadDays: createIntegerSchema('Lead time', 0, LIMITS.reminderLeadDays),
  reminderTime: v.pipe(
    v.string(),
    v.regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Reminder time must be a time such as 09:00'),
  ),
  dueSoonDays: createIntegerSchema('Due-soon window', 1, LIMITS.dueSoonDays),
  overdueAlerts: v.boolean(),
  dryingAlerts: v.boolean(),
  dryingDefaults: v.object(
    v.entriesFromList(METHODS, createIntegerSchema('Drying minutes', 1, LIMITS.dryingMinutes)),
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  reminderLeadDays: 1,
  reminderTime: '09:00',
  dueSoonDays: 3,
  overdueAlerts: true,
  dryingAlerts: true,
  dryingDefaults: { screen: 30, riso: 60, stencil: 30, lino: 1440, letterpress: 720 },
};
