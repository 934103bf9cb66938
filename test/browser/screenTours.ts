import { MAIN_FILE, PREVIOUS_FILE } from '@print-studio/storage';
import { createSampleJournal } from '../../dev/sample/sampleJournal';
import { buildJournal, buildProject, context } from '../builders';
import type { AppDriver } from '../flows/appDriver';
import { applyFilter, chooseMenuItem } from '../flows/steps';

/** Called once on every screen, sheet and dialog that a tour reaches. */
export type Inspect = (stopName: string) => Promise<void>;

const LONG_TITLE = 'Seventeen views of the old harbour wall at low tide, Unterwasserdruckwerkstätten';
const sampleJournal = createSampleJournal(context);

// Names keep their start, so that the same tour finds them.
function lengthenName(name: string, length: number) {
  return `${name} ${LONG_TITLE.slice(name.length + 1 - length)}`;
}

const extremeJournal = JSON.parse(JSON.stringify(sampleJournal), (key, value) => {
  if (key === 'title' || key === 'paperStock' || key === 'series') return lengthenName(value, 80);
  if (key === 'name') return lengthenName(value, 30);
  if (key === 'targetEdition') return 10_000;
  return key === 'count' ? 5_000 : value;
});

export const TOUR_JOURNALS = { sample: sampleJournal, extreme: extremeJournal };

function createTourSteps(app: AppDriver, inspect: Inspect) {
  async function visit(name, role?) {
    await app.press(name, role);
    await inspect(String(name));
  }
  async function visitAndLeave(name, leaveName = 'Cancel') {
    await visit(name);
    await app.press(leaveName);
  }
  return { visit, visitAndLeave };
}

async function tourTabs(app: AppDriver, inspect: Inspect) {
  const { visit } = createTourSteps(app, inspect);
  await inspect('Lab');
  for (const tab of [/^Calendar/, /^Insights/, /^Recipes/, /^Projects/]) await visit(tab, 'tab');
}

async function tourFinding(app: AppDriver, inspect: Inspect) {
  const { visit, visitAndLeave } = createTourSteps(app, inspect);
  await tourTabs(app, inspect);
  await visitAndLeave('Filters');
  await applyFilter(app, 'Planned', 'Booklet');
  await inspect('No matches');
  await visitAndLeave('Save as collection');
  await visit(/^Coast series/, 'radio');
  await visitAndLeave('Edit collection');
  await app.press(/^Recipes/, 'tab');
  await visit(/^Butter yellow/);
  await visitAndLeave('More actions');
  await visit('Edit recipe');
  await app.fill('Parts 1', '90');
  await visit('Save');
}

async function tourProject(app: AppDriver, inspect: Inspect) {
  const { visit, visitAndLeave } = createTourSteps(app, inspect);
  await visit(/^Honey labels/);
  await visitAndLeave('Move date');
  await app.press('Back');
  await app.press(/^Night Bus/);
  await visitAndLeave('Add layer', 'Back');
  await app.expectText('About this print');
  await app.press('Back');
  await visit(/^Harbour poster/);
  for (const name of ['Add Pull', 'More actions', /^Actions for Sun/]) await visitAndLeave(name);
  for (const name of ['Edit project', /^1 · Sun/, /^Sheet planner/]) await visitAndLeave(name, 'Back');
  await visit('Reorder');
  await chooseMenuItem(app, 'Delete project');
  await inspect('Delete project');
}

async function tourRun(app: AppDriver, inspect: Inspect) {
  const { visit, visitAndLeave } = createTourSteps(app, inspect);
  await visit('Press mode');
  for (const name of [/^Switch layer/, 'Start drying']) await visitAndLeave(name);
  await app.press('Finish');
  await app.press('Add Pull');
  await visit('Start drying', 'switch');
  await app.press('Cancel');
  await visit('Pulls', 'tab');
  await visit(/^Good ×/);
  await visitAndLeave('Spoiled later');
  await visit('Checklist', 'tab');
  await visitAndLeave('Add step');
  await visit('Drying', 'tab');
  for (const name of ['Still tacky', /^Next time/]) await visitAndLeave(name);
  await chooseMenuItem(app, 'Mark complete');
  await inspect('Complete prompt');
}

async function tourSettings(app: AppDriver, inspect: Inspect) {
  const { visit, visitAndLeave } = createTourSteps(app, inspect);
  await visit('Settings');
  await visitAndLeave(/^Routines/, 'Back');
  await visit(/^Tags/);
  await visit(/^Market/);
  await visitAndLeave('Merge');
  await app.press('Back');
  await app.pickBackup(JSON.stringify(buildJournal()));
  await inspect('Import confirmation');
  await app.press('Replace journal');
  await app.expectText('Replaced journals');
  await inspect('After an import');
}

export const JOURNAL_TOURS = {
  finding: tourFinding,
  project: tourProject,
  run: tourRun,
  settings: tourSettings,
};

async function tourEmptyApp(app: AppDriver, inspect: Inspect) {
  await app.launch({ permission: 'denied' });
  await tourTabs(app, inspect);
  await app.press('New Project');
  await app.press('Save');
  await inspect('Form errors');
  for (const path of ['/settings/routines', '/settings/tags', '/recipes/new', '/nowhere']) {
    await app.restart(path);
    await inspect(path);
  }
}

async function tourEmptyProject(app: AppDriver, inspect: Inspect) {
  const project = buildProject();
  const journalText = JSON.stringify(buildJournal({ projects: [project] }));
  await app.launch({ fileTexts: { [MAIN_FILE]: '{', [PREVIOUS_FILE]: journalText } });
  await inspect('Recovery notice');
  await app.restart(`/projects/${project.id}`);
  for (const tab of ['Layers', 'Pulls', 'Checklist', 'Drying'])
    await createTourSteps(app, inspect).visit(tab, 'tab');
}

async function tourDamagedJournal(app: AppDriver, inspect: Inspect) {
  await app.launch({ fileTexts: { [MAIN_FILE]: '{' } });
  await inspect('Recovery screen');
  await app.pickBackup('{}');
  await app.expectText('Nothing was imported');
  await inspect('Refusal');
}

export const EMPTY_TOURS = {
  app: tourEmptyApp,
  project: tourEmptyProject,
  'damaged journal': tourDamagedJournal,
};
