import { addPullOnLayer, buildProject, context, TODAY } from '@print-studio/test/builders';
import { parseForm } from '../forms/parseForm';
import { deleteLayer } from '../layers';
import { PULL_KINDS } from '../schema';
import { createPullEditFormSchema, createSpoilFormSchema, pullFormSchema } from './pullForms';
import {
  deletePull,
  editPull,
  insertPull,
  previewPrintedCount,
  sortPullsNewestFirst,
  spoilSheets,
} from './pulls';

const project = buildProject({ goodPerPass: [10, 4] });
const [firstPassPull, lastPassPull] = project.pulls;
const formValues = { kind: 'good', count: '1', note: '' };

test.each(PULL_KINDS)('a %s pull makes a Planned project Active', (kind) => {
  expect(addPullOnLayer(buildProject(), undefined, kind, 1).status).toBe('active');
});

test('reaching the target does not complete the project', () => {
  expect(addPullOnLayer(buildProject(), undefined, 'good', 10).status).toBe('active');
});

test('an edit keeps the time of the pull', () => {
  const edited = editPull(project, lastPassPull.id, { kind: 'misprint', count: 2, note: '' });
  expect(edited.pulls[1]).toMatchObject({ kind: 'misprint', count: 2, at: lastPassPull.at });
});

test('a back-dated pull moves down the log', () => {
  const edited = editPull(project, lastPassPull.id, { ...lastPassPull, at: '2027-03-01T10:00:00+00:00' });
  expect(sortPullsNewestFirst(edited.pulls).map((pull) => pull.id)).toEqual([
    firstPassPull.id,
    lastPassPull.id,
  ]);
});

test('restoring a deleted pull twice restores it once', () => {
  const restored = insertPull(insertPull(deletePull(project, lastPassPull.id), lastPassPull), lastPassPull);
  expect(restored.pulls).toEqual(project.pulls);
});

test('a pull cannot be restored onto a deleted layer', () => {
  expect(() => insertPull(deleteLayer(project, firstPassPull.layerId, context), firstPassPull)).toThrow(
    'No layer',
  );
});

test('spoiling every sheet removes the good pull', () => {
  const spoiled = spoilSheets(project, lastPassPull.id, { count: 4, note: '' }, context);
  expect(spoiled.pulls.slice(1)).toMatchObject([
    { kind: 'misprint', count: 4, layerId: lastPassPull.layerId },
  ]);
});

test.each([
  ['a good pull on the last layer', { ...lastPassPull, count: 3 }, undefined, 7],
  ['a good pull on an earlier layer', { ...firstPassPull, count: 3 }, undefined, 4],
  ['a misprint', { ...lastPassPull, kind: 'misprint' }, undefined, 4],
  ['an edit', { ...lastPassPull, count: 9 }, lastPassPull.id, 9],
])('previews the printed count after %s', (_name, input, editedPullId, expectedCount) => {
  expect(previewPrintedCount(project, input, editedPullId)).toBe(expectedCount);
});

test.each(['0', '-1', '5001'])('the form rejects a count of %s', (count) => {
  expect(parseForm(pullFormSchema, { ...formValues, count }).errors).toEqual({
    count: 'Count must be 1 to 5,000',
  });
});

test('the form converts a drying time of 1,5 hours to 90 minutes', () => {
  expect(
    parseForm(pullFormSchema, { ...formValues, dryingMinutes: { amount: '1,5', unit: 'hours' } }).output
      .dryingMinutes,
  ).toBe(90);
});

test('the form rejects a drying time of 0', () => {
  const { errors } = parseForm(pullFormSchema, {
    ...formValues,
    dryingMinutes: { amount: '0', unit: 'days' },
  });
  expect(errors).toEqual({ 'dryingMinutes.amount': 'Drying time must be 1 minute to 90 days' });
});

test('the edit form rejects a date after today', () => {
  const { errors } = parseForm(createPullEditFormSchema(TODAY), {
    ...formValues,
    at: '2027-03-11T00:00:00+00:00',
  });
  expect(errors).toEqual({ at: "A pull can't be dated after today" });
});

test('the spoil form rejects more sheets than the pull has', () => {
  expect(parseForm(createSpoilFormSchema(lastPassPull), { count: '5', note: '' }).errors).toEqual({
    count: 'Sheets spoiled must be 1 to 4',
  });
});
