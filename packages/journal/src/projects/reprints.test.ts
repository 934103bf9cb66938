import { buildJournal, buildProject, context } from '@print-studio/test/builders';
import { addCustomStep, setCustomStepDone } from '../checklist';
import { startDrying } from '../drying';
import { editLayer } from '../layers';
import { deleteProject } from './projects';
import { duplicateAsReprint, listReprints } from './reprints';
import { setStatus } from './status';

const copiedFields = {
  title: 'Heron',
  format: 'artPrint',
  method: 'lino',
  paperStock: 'Kozo',
  series: 'Coast',
  notes: 'Damp the paper',
  tagIds: ['tag'],
  targetEdition: 25,
};
const sheetPlan = { artistProofs: 2, lossPercent: 3, setupSheets: 4 };
const layerFields = { inkMixId: 'recipe', setupNotes: { pressure: 'Two blankets' } };

function buildOriginal() {
  let project = buildProject({
    ...copiedFields,
    goodPerPass: [25],
    printDate: '2027-03-01',
    nextTimeNote: 'Less ink',
    sheetPlan: { ...sheetPlan, sheetsCut: 40 },
  });
  project = editLayer(
    project,
    project.layers[0].id,
    { ...layerFields, masterReady: true, registrationOk: true },
    context,
  );
  project = addCustomStep(project, 'Sign', context);
  project = setCustomStepDone(project, project.checklist.at(-1).id, true);
  return setStatus(startDrying(project, { minutes: 30 }, context), 'complete', context);
}

const original = buildOriginal();
const journal = duplicateAsReprint(buildJournal({ projects: [original] }), original.id, 'reprint', context);
const reprint = journal.projects[1];

test('copies the description of the job', () => {
  expect(reprint).toMatchObject(copiedFields);
});

test('starts Planned, with nothing from the run', () => {
  expect(reprint).toMatchObject({ status: 'planned', pulls: [], dryingWindows: [] });
  expect([reprint.printDate, reprint.completedAt]).toEqual([undefined, undefined]);
});

test('copies ink links and set-up notes, and clears both flags', () => {
  expect(reprint.layers).toMatchObject([
    { ...layerFields, projectId: 'reprint', masterReady: false, registrationOk: false },
  ]);
});

test('copies every step unticked', () => {
  expect(reprint.checklist).toMatchObject(original.checklist.map(({ label }) => ({ label, done: false })));
});

test('gives every child a new id', () => {
  const ids = journal.projects
    .flatMap((project) => [...project.layers, ...project.checklist])
    .map((record) => record.id);
  expect(new Set(ids).size).toBe(12);
});

test('carries the plan without the sheets actually cut', () => {
  expect(reprint.sheetPlan).toEqual(sheetPlan);
});

test('carries the "Next time" note', () => {
  expect(reprint.previousRunNote).toBe('Less ink');
});

test('is listed as a reprint of the original', () => {
  expect(listReprints(journal.projects, original.id)).toEqual([reprint]);
});

test('outlives the original, without the link', () => {
  expect(deleteProject(journal, original.id).projects).toEqual([{ ...reprint, reprintOfId: undefined }]);
});
