import { readFileSync } from 'node:fs';
import { journalSchema, parseBackup } from '@print-studio/journal';
import { createJournalStorage, MAIN_FILE } from '@print-studio/storage';
import { createTestDevice } from '../standIns/testDevice';

// The fixture stands for files that users already have. Never edit it; add another for a new field or version.
const fixtureText = readFileSync(require.resolve('../fixtures/journal-v1.json'), 'utf8');
const fixture = JSON.parse(fixtureText);

function listSchemaPaths(schema, path = '') {
  const innerSchema = schema.wrapped ?? schema.item;
  if (innerSchema) return listSchemaPaths(innerSchema, path);
  if (schema.type === 'record') return schema.key.options.map((key) => `${path}.${key}`);
  if (!schema.entries) return [path];
  return Object.entries(schema.entries).flatMap(([key, entry]) => listSchemaPaths(entry, `${path}.${key}`));
}

function listValuePaths(value, path = '') {
  if (Array.isArray(value)) return value.flatMap((item) => listValuePaths(item, path));
  if (typeof value !== 'object') return [path];
  return Object.entries(value).flatMap(([key, entry]) => listValuePaths(entry, `${path}.${key}`));
}

test('the version 1 fixture uses every field of the format', () => {
  expect(new Set(listValuePaths(fixture))).toEqual(new Set(listSchemaPaths(journalSchema)));
});

test('a version 1 journal opens and saves whole', async () => {
  const device = createTestDevice();
  device.disk.setText(MAIN_FILE, fixtureText);
  const storage = createJournalStorage(device.files);
  await storage.saveJournal((await storage.loadJournal()).journal);
  expect(device.readJournal()).toEqual(fixture);
});

test('a version 1 backup imports whole, without its notification ids', () => {
  expect(parseBackup(fixtureText)).toEqual({
    isValid: true,
    journal: { ...fixture, scheduledReminders: [] },
  });
});
