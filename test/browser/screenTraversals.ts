import { MAIN_FILE, PREVIOUS_FILE } from '@print-studio/storage';
import { createSampleJournal } from '../../dev/sample/sampleJournal';
import { buildJournal, buildProject, context } from '../builders';
import type { AppDriver } from '../flows/appDriver';
import { applyFilter, chooseMenuItem } from '../flows/steps';

/** Called once on every screen, sheet and dialog that a traversal reaches. */
export type AuditScreen = (screenName: string) => Promise<void>;

const LONG_TITLE = 'Seventeen views of the old harbour wall at low tide, Unterwasserdruckwerkstätten';
const sampleJournal = createSampleJournal(context);

// Names keep their start, so that the same traversal finds them.
function lengthenName(name: string, length: number) {
  return `${name} ${LONG_TITLE.slice(name.length + 1 - length)}`;
}

const extremeJournal = JSON.parse(JSON.stringify(sampleJournal), (key, value) => {
  if (key === 'title' || key === 'paperStock' || key === 'series') return lengthenName(value, 80);
  if (key === 'name') return lengthenName(value, 30);
  if (key === 'targetEdition') return 10_000;
  return key === 'count' ? 5_000 : value;
});

export const AUDITED_JOURNALS = { sample: sampleJournal, extreme: extremeJournal };

function createTraversalSteps(app: AppDriver, auditScreen: AuditScreen) {
  async function openScreen(name, role?) {
    await app.press(name, role);
    await auditScreen(String(name));
  }
  async function openAndCloseScreen(name, closeButtonName = 'Cancel') {
    await openScreen(name);
    await app.press(closeButtonName);
  }
  return { openScreen, openAndCloseScreen };
}

async function traverseTabs(app: AppDriver, auditScreen: AuditScreen) {
  const { openScreen } = createTraversalSteps(app, auditScreen);
  await auditScreen('Lab');
  for (const tab of [/^Calendar/, /^Insights/, /^Recipes/, /^Projects/]) await openScreen(tab, 'tab');
}

async function traverseFinding(app: AppDriver, auditScreen: AuditScreen) {
  const { openScreen, openAndCloseScreen } = createTraversalSteps(app, auditScreen);
  await traverseTabs(app, auditScreen);
  await openAndCloseScreen('Filters');
  await applyFilter(app, 'Planned', 'Booklet');
  await auditScreen('No matches');
  await openAndCloseScreen('Save as collection');
  await openScreen(/^Coast series/, 'radio');
  await openAndCloseScreen('Edit collection');
  await app.press(/^Recipes/, 'tab');
  await openScreen(/^Butter yellow/);
  await openAndCloseScreen('More actions');
  await openScreen('Edit recipe');
  await app.fill('Parts 1', '90');
  await openScreen('Save');
}

async function traverseProject(app: AppDriver, auditScreen: AuditScreen) {
  const { openScreen, openAndCloseScreen } = createTraversalSteps(app, auditScreen);
  await openScreen(/^Honey labels/);
  await openAndCloseScreen('Move date');
  await app.press('Back');
  await app.press(/^Night Bus/);
  await openAndCloseScreen('Add layer', 'Back');
  await app.expectText('About this print');
  await app.press('Back');
  await openScreen(/^Harbour poster/);
  for (const name of ['Add Pull', 'More actions', /^Actions for Sun/]) await openAndCloseScreen(name);
  for (const name of ['Edit project', /^1 · Sun/, /^Sheet planner/]) await openAndCloseScreen(name, 'Back');
  await openScreen('Reorder');
  await chooseMenuItem(app, 'Delete project');
  await auditScreen('Delete project');
}

async function traverseRun(app: AppDriver, auditScreen: AuditScreen) {
  const { openScreen, openAndCloseScreen } = createTraversalSteps(app, auditScreen);
  await openScreen('Press mode');
  for (const name of [/^Switch layer/, 'Start drying']) await openAndCloseScreen(name);
  await app.press('Finish');
  await app.press('Add Pull');
  await openScreen('Start drying', 'switch');
  await app.press('Cancel');
  await openScreen('Pulls', 'tab');
  await openScreen(/^Good ×/);
  await openAndCloseScreen('Spoiled later');
  await openScreen('Checklist', 'tab');
  await openAndCloseScreen('Add step');
  await openScreen('Drying', 'tab');
  for (const name of ['Still tacky', /^Next time/]) await openAndCloseScreen(name);
  await chooseMenuItem(app, 'Mark complete');
  await auditScreen('Complete prompt');
}

async function traverseSettings(app: AppDriver, auditScreen: AuditScreen) {
  const { openScreen, openAndCloseScreen } = createTraversalSteps(app, auditScreen);
  await openScreen('Settings');
  await openAndCloseScreen(/^Routines/, 'Back');
  await openScreen(/^Tags/);
  await openScreen(/^Market/);
  await openAndCloseScreen('Merge');
  await app.press('Back');
  await app.pickBackup(JSON.stringify(buildJournal()));
  await auditScreen('Import confirmation');
  await app.press('Replace journal');
  await app.expectText('Replaced journals');
  await auditScreen('After an import');
}

export const JOURNAL_TRAVERSALS = {
  finding: traverseFinding,
  project: traverseProject,
  run: traverseRun,
  settings: traverseSettings,
};

async function traverseEmptyApp(app: AppDriver, auditScreen: AuditScreen) {
  await app.launch({ permission: 'denied' });
  await traverseTabs(app, auditScreen);
  await app.press('New Project');
  await app.press('Save');
  await auditScreen('Form errors');
  for (const path of ['/settings/routines', '/settings/tags', '/recipes/new', '/nowhere']) {
    await app.restart(path);
    await auditScreen(path);
  }
}

async function traverseEmptyProject(app: AppDriver, auditScreen: AuditScreen) {
  const project = buildProject();
  const journalText = JSON.stringify(buildJournal({ projects: [project] }));
  await app.launch({ fileTexts: { [MAIN_FILE]: '{', [PREVIOUS_FILE]: journalText } });
  await auditScreen('Recovery notice');
  await app.restart(`/projects/${project.id}`);
  for (const tab of ['Layers', 'Pulls', 'Checklist', 'Drying'])
    await createTraversalSteps(app, auditScreen).openScreen(tab, 'tab');
}

async function traverseDamagedJournal(app: AppDriver, auditScreen: AuditScreen) {
  await app.launch({ fileTexts: { [MAIN_FILE]: '{' } });
  await auditScreen('Recovery screen');
  await app.pickBackup('{}');
  await app.expectText('Nothing was imported');
  await auditScreen('Refusal');
}

export const EMPTY_TRAVERSALS = {
  app: traverseEmptyApp,
  project: traverseEmptyProject,
  'damaged journal': traverseDamagedJournal,
};
