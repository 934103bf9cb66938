import {
  buildCollection,
  buildJournal,
  buildProject,
  buildRecipe,
  buildTag,
  context,
} from '@print-studio/test/builders';
import { startDrying } from '../drying';
import { BACKUP_REFUSALS, parseBackup } from './parseBackup';

const project = startDrying(buildProject({ goodPerPass: [12, 10] }), { minutes: 30 }, context);
const journal = buildJournal({
  projects: [project],
  inkMixes: [buildRecipe()],
  tags: [buildTag('Sea')],
  collections: [buildCollection('Late')],
});
const cleanText = JSON.stringify(journal);

/** Returns the backup's text with the field at the dot path `path` set to `value`. */
function buildTextWithField(path, value) {
  const document = JSON.parse(cleanText);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], document)[keys.at(-1)] = value;
  return JSON.stringify(document);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['no change', cleanText],
  ['a byte order mark', `\uFEFF${cleanText}`],
  ['indentation and CRLF', `${JSON.stringify(journal, null, 2).replaceAll('\n', '\r\n')}\r\n`],
  ['keys in another order', JSON.stringify(journal, reverseKeys)],
  ['null for an absent field', buildTextWithField('projects.0.printDate', null)],
  ['null for an absent nested field', buildTextWithField('projects.0.layers.0.inkMixId', null)],
  ['null for an empty note', buildTextWithField('projects.0.pulls.0.note', null)],
  ['a time in UTC', buildTextWithField('projects.0.createdAt', '2027-03-10T14:05:00.000Z')],
  ['a time without an offset', buildTextWithField('projects.0.createdAt', '2027-03-10T14:05')],
  [
    'a time with a space and a short offset',
    buildTextWithField('projects.0.createdAt', '2027-03-10 14:05:00+0000'),
  ],
  ['a format in another case, with spaces', buildTextWithField('projects.0.format', ' Poster ')],
  ['a lower-case hex without #', buildTextWithField('inkMixes.0.colorHex', '2e8c8c')],
  ['layers out of order', buildTextWithField('projects.0.layers', [...project.layers].reverse())],
  ['an unknown field', buildTextWithField('projects.0.price', 5)],
  [
    "another device's notification ids",
    buildTextWithField('scheduledReminders', [
      { projectId: 'gone', notificationId: '7', fireAt: project.createdAt },
    ]),
  ],
])('a backup with %s imports as the clean one does', (_name, text) => {
  expect(parseBackup(text)).toEqual({ isValid: true, journal });
});

test('a time in UTC becomes local time with its offset', () => {
  setTimeZone('America/New_York');
  const text = buildTextWithField('projects.0.createdAt', '2027-03-11T02:00:00Z');
  expect(parseBackup(text).journal.projects[0].createdAt).toBe('2027-03-10T21:00:00-05:00');
});

test.each(['', 'title,target', 'null', '[]', '{"name":"package"}'])('%p is not a backup', (text) => {
  expect(parseBackup(text).message).toBe(BACKUP_REFUSALS.notABackup);
});

test('a truncated backup is cut short', () => {
  expect(parseBackup(cleanText.slice(0, -20)).message).toBe(BACKUP_REFUSALS.cutShort);
});

test('a trailing comma is reported as invalid JSON', () => {
  expect(parseBackup(cleanText.replace(/}$/, ',}')).message).toBe(BACKUP_REFUSALS.malformed);
});

test('a later schema version is from a newer app', () => {
  expect(parseBackup('{"schemaVersion":2}').message).toBe(BACKUP_REFUSALS.newerVersion);
});

test.each([
  ['projects.0.pulls.0.count', 0, "Harbour poster: a pull's count must be 1 to 5,000"],
  [
    'projects.0.pulls.0.at',
    '2027-03-10T25:00:00+00:00',
    "Harbour poster: a pull's time must be a real date and time (the file has the text “2027-03-10T25:00:00+00:00”)",
  ],
  [
    'projects.0.printDate',
    '2027-02-31',
    'Harbour poster: the print date must be a real date, such as 2027-03-10 (the file has the text “2027-02-31”)',
  ],
  [
    'projects.0.format',
    'mural',
    'Harbour poster: the format entry is not valid (the file has the text “mural”)',
  ],
  ['schemaVersion', '1', 'This backup: the schema version entry is not valid (the file has the text “1”)'],
  ['projects.0.title', undefined, 'Project 1: the title entry is missing'],
  ['inkMixes.0.components.0.parts', -1, "Recipe “Harbour teal”: a component's parts must be more than 0"],
  ['settings.dueSoonDays', 15, 'Settings: the due-soon window must be 1 to 14'],
  ['inkMixes', undefined, 'This backup: the recipes entry is missing'],
  ['projects.1', project, 'Harbour poster: its id is used twice'],
  ['projects.0.pulls.1.id', project.pulls[0].id, "Harbour poster: a pull's id is used twice"],
  [
    'projects.1',
    buildProject({ id: 'copy', title: 'Copy', layers: [{ ...project.layers[0], projectId: 'copy' }] }),
    "Copy: a layer's id is used twice",
  ],
  ['tags.1', buildTag('SEA'), 'Tag “SEA”: its name is used twice'],
  ['projects.0.tagIds', ['gone'], 'Harbour poster: one of its tags is missing'],
  ['projects.0.reprintOfId', 'gone', 'Harbour poster: the project that it reprints is missing'],
  ['projects.0.pulls.0.layerId', 'gone', 'Harbour poster: a pull refers to a layer that is missing'],
  ['projects.0.pulls.0.projectId', 'other', 'Harbour poster: a pull belongs to another project'],
  ['projects.0.layers.0.inkMixId', 'gone', 'Harbour poster: a layer refers to a recipe that is missing'],
  [
    'projects.0.dryingWindows.0.expectedEnd',
    '2027-03-09T00:00:00+00:00',
    'Harbour poster: a drying window ends before it starts',
  ],
  ['collections.0.filter.tagIds', ['gone'], 'Collection “Late”: one of its tags is missing'],
])('a wrong %s is refused with its cause', (path, value, message) => {
  expect(parseBackup(buildTextWithField(path, value))).toEqual({ isValid: false, message });
});
