import * as v from 'valibot';
import { settingsSchema, type Journal, type Method, type Settings } from '../schema';

/** Throws when a value in `changes` is outside the schema's range. */
export function updateSettings(journal: Journal, changes: Partial<Settings>): Journal {
  return { ...journal, settings: v.parse(settingsSchema, { ...journal.settings, ...changes }) };
}

export function setDryingDefault(journal: Journal, method: Method, minutes: number): Journal {
  return updateSettings(journal, {
    dryingDefaults: { ...journal.settings.dryingDefaults, [method]: minutes },
  });
}

export type DayCountSetting = 'reminderLeadDays' | 'dueSoonDays';

/** Relative, so that taps queued behind a write all count. A step past the range is ignored. */
export function stepDayCount(journal: Journal, setting: DayCountSetting, delta: number): Journal {
  const dayCount = journal.settings[setting] + delta;
  return v.is(settingsSchema.entries[setting], dayCount)
    ? updateSettings(journal, { [setting]: dayCount })
    : journal;
}
