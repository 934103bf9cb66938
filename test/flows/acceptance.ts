import { tints } from '@print-studio/mobile/src/theme/colors';
import { buildProject, buildTag } from '../builders';
import type { DefineFlow } from './appDriver';
import {
  addPull,
  applyFilter,
  chooseMenuItem,
  createProject,
  launchOnProject,
  saveCollection,
} from './steps';

const COMPLETED = { status: 'complete', completedAt: '2027-03-01T12:00:00+00:00' };

export function defineAcceptanceFlows(test: DefineFlow, expect) {
  test('acceptance check 1: empty start', async (app) => {
    await app.launch();
    await app.expectText('Start your first print');
    for (const section of ['In progress', 'Drying', 'Due soon', 'Overdue'])
      await app.expectElement('group', `${section}: 0`);
    await app.expectNoText(/sign.?(in|up)|log.?in\b/i);
  });

  test('acceptance check 2: create a project', async (app) => {
    await app.launch();
    await createProject(app, { title: 'Harbour poster', format: 'Poster', method: 'Screen', target: 30 });
    await app.press('Back');
    await app.press(/^Projects/, 'tab');
    for (const text of ['Harbour poster', 'Planned', '0/30']) await app.expectText(text);
  });

  test('acceptance check 3: progress and auto-complete', async (app) => {
    await launchOnProject(app, buildProject({ layerCount: 2, targetEdition: 10 }));
    await addPull(app, { layer: 'Layer 2', count: 10 });
    await app.expectText('Edition complete?');
    await app.press('Mark complete');
    await app.expectText('10/10');
    await app.expectJournal({
      projects: [{ status: 'complete', completedAt: expect.stringMatching(/^2027-03-10T14:/) }],
    });
  });

  test('acceptance check 4: pulls on an earlier layer', async (app) => {
    await launchOnProject(app, buildProject({ layerCount: 2, targetEdition: 10 }));
    await addPull(app, { layer: 'Layer 1', count: 10 });
    await app.expectText('Pass done · 10');
    await app.expectText('0/10');
  });

  test('acceptance check 5: drying window', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ status: 'active', method: 'screen' })] } });
    await app.press(/^Harbour poster/);
    await app.press('Add Pull');
    await app.press('Start drying', 'switch');
    await app.press('Save');
    await app.press('Back');
    await app.expectElement('group', 'Drying: 1');
    await app.expectText('30 min left');
    await app.press('Mark dry');
    await app.expectElement('group', 'Drying: 0');
  });

  test('acceptance check 6: overdue', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ printDate: '2027-03-09' })] } });
    await app.expectElement('group', 'Overdue: 1');
    await app.expectText('1 day late');
    await app.press(/^Calendar/, 'tab');
    await app.expectButtonColor('Tuesday 9 March: 1 overdue print', tints.warning);
  });

  test('acceptance check 7: reminder scheduling', async (app) => {
    await launchOnProject(app, buildProject());
    await app.press('Edit project');
    await app.press('Add print date');
    await app.fill('Print date', '2027-03-15');
    await app.press('Save');
    await app.expectPendingAlerts(['lead 2027-03-14T09:00:00+00:00', 'overdue 2027-03-16T09:00:00+00:00']);
    await chooseMenuItem(app, 'Mark complete');
    await app.expectText('Edition complete?');
    await app.press('Mark complete');
    await app.expectPendingAlerts([]);
  });

  test('acceptance check 8: denied permission', async (app) => {
    await app.launch({ permission: 'denied' });
    await app.press('Settings');
    await app.press(/^Routines/);
    await app.press('Open settings');
    await app.expectText('Notifications are off');
  });

  test('acceptance check 9: collection', async (app) => {
    const tag = buildTag('Series A');
    const projects = [buildProject({ title: 'Tagged', tagIds: [tag.id] }), buildProject(), buildProject()];
    await app.launch({ journal: { projects, tags: [tag] }, path: '/projects' });
    await applyFilter(app, 'Series A');
    await saveCollection(app, 'Series A');
    await app.expectJournal({ collections: [{ name: 'Series A' }] });
    await app.restart('/projects');
    await app.press('Series A', 'radio');
    await app.expectText('1 project');
    await app.expectText('Tagged');
    await app.expectNoText('Harbour poster');
  });

  test('acceptance check 10: insights', async (app) => {
    const projects = [COMPLETED, COMPLETED, { status: 'active' }, { status: 'active' }].map(buildProject);
    await app.launch({ journal: { projects }, path: '/insights' });
    await app.press('All time', 'tab');
    await app.expectElement('group', 'Completion rate: 50%');
    await app.expectElement('group', 'Editions finished: 2');
  });

  test('acceptance check 11: offline', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ title: 'Abandoned' })] }, path: '/projects' });
    await app.goOffline();
    await app.press(/^Abandoned/);
    await chooseMenuItem(app, 'Delete project');
    await app.press('Delete');
    await createProject(app, { title: 'Draft', target: 5 });
    await app.press('Edit project');
    await app.fill('Title', 'Final');
    await app.press('Save');
    await app.expectText('0/5');
    await app.restart('/projects');
    await app.expectText('Final');
    await app.expectNoText('Abandoned');
  });

  test('acceptance check 12: reprint', async (app) => {
    await launchOnProject(app, buildProject({ ...COMPLETED, goodPerPass: [12, 10] }));
    await chooseMenuItem(app, 'Duplicate as reprint');
    for (const text of ['Planned', '0/10', '1 · Layer 1', '2 · Layer 2']) await app.expectText(text);
    await app.press('Reprint of Harbour poster');
    await app.expectText('10/10');
  });
}
