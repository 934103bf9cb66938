import * as v from 'valibot';
import { isObject } from '../utils/isObject';
import { collectionSchema } from './collection';
import { SCHEMA_VERSION } from './constants';
import { inkMixSchema } from './inkMix';
import { projectSchema } from './project';
import { scheduledReminderSchema } from './scheduledReminder';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { tagSchema } from './tag';

export const journalSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  projects: v.array(projectSchema),
  inkMixes: v.array(inkMixSchema),
  tags: v.array(tagSchema),
  collections: v.array(collectionSchema),
  settings: settingsSchema,
  scheduledReminders: v.array(scheduledReminderSchema),
});

export type Journal = v.InferOutput<typeof journalSchema>;

export function isNewerVersion(document: unknown): boolean {
  return (
    isObject(document) &&
    typeof document.schemaVersion === 'number' &&
    document.schemaVersion > SCHEMA_VERSION
  );
}

export function createEmptyJournal(): Journal {
  return {
    schemaVersion: SCHEMA_VERSION,
    projects: [],
    inkMixes: [],
    tags: [],
    collections: [],
    settings: DEFAULT_SETTINGS,
    scheduledReminders: [],
  };
}

export function hasRecords({ projects, inkMixes, tags, collections }: Journal): boolean {
  return [projects, inkMixes, tags, collections].some((records) => records.length > 0);
}
