import { startDrying } from '@print-studio/journal';
import { buildProject, buildTag, context } from '../builders';
import type { DefineFlow } from './appDriver';
import { addPull, chooseMenuItem, launchOnProject } from './steps';

export function defineProjectFlows(test: DefineFlow) {
  test('bad input gets a message beside each field', async (app) => {
    await app.launch({ path: '/projects/new' });
    await app.fill('Target edition', '0');
    await app.press('Save');
    await app.expectText('Title is required');
    await app.expectText('Target edition must be 1 to 10,000');
  });

  test('a failed write shows the toast and the project form keeps its values', async (app) => {
    await launchOnProject(app, buildProject(), { path: '/edit' });
    await app.fill('Title', 'Quay');
    await app.setDiskFull(true);
    await app.press('Save');
    await app.expectText("Couldn't save — try again");
    await app.expectValue('Title', 'Quay');
  });

  test('Back on a changed form asks before discarding', async (app) => {
    await app.launch();
    await app.press('New Project');
    await app.fill('Title', 'Quay');
    await app.press('Back');
    await app.press('Keep editing');
    await app.expectValue('Title', 'Quay');
    await app.press('Back');
    await app.press('Discard');
    await app.expectText('Start your first print');
  });

  test('the form offers earlier paper, series and tags', async (app) => {
    const tag = buildTag('Market');
    const project = buildProject();
    const earlierProject = buildProject({ paperStock: 'Kozo', series: 'Coast' });
    await launchOnProject(app, project, {
      path: '/edit',
      journal: { projects: [project, earlierProject], tags: [tag] },
    });
    await app.press('Kozo');
    await app.press('Coast');
    await app.press('Market', 'checkbox');
    await app.press('Save');
    await app.expectJournal({ projects: [{ paperStock: 'Kozo', series: 'Coast', tagIds: [tag.id] }, {}] });
  });

  test('a tag that is typed but not added is saved too', async (app) => {
    await launchOnProject(app, buildProject(), { path: '/edit' });
    await app.fill('Tags', 'Sea');
    await app.press('Add tag');
    await app.fill('Tags', 'Sky');
    await app.press('Save');
    await app.expectJournal({ tags: [{ name: 'Sea' }, { name: 'Sky' }] });
  });

  test('deleting from a changed form asks once', async (app) => {
    await launchOnProject(app, buildProject(), { path: '/edit' });
    await app.fill('Title', 'Quay');
    await app.press('Delete project');
    await app.press('Delete');
    await app.expectText('No projects yet');
  });

  test('lowering the target to the printed count prompts to complete', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [8] }));
    await app.press('Edit project');
    await app.fill('Target edition', '8');
    await app.press('Save');
    await app.expectText('Edition complete?');
  });

  test('after "Not yet" a banner stays and further pulls do not ask again', async (app) => {
    await launchOnProject(app, buildProject());
    await addPull(app, { count: 10 });
    await app.press('Not yet');
    await addPull(app, { count: 1 });
    await app.expectText('11/10');
    await app.expectText('Target reached');
  });

  test('the Complete prompt says that a drying alert will be cancelled', async (app) => {
    await launchOnProject(app, startDrying(buildProject(), { minutes: 30 }, context));
    await addPull(app, { count: 10 });
    await app.expectText(/Completing cancels the drying alert/);
  });

  test('an archived project is restored to its earlier status', async (app) => {
    await launchOnProject(app, buildProject({ status: 'active' }));
    await chooseMenuItem(app, 'Archive');
    await app.expectText('Archived');
    await app.press('Restore');
    await app.expectText('Active');
  });

  test('an overdue project offers to move its date', async (app) => {
    await launchOnProject(app, buildProject({ printDate: '2027-03-08' }));
    await app.press('Move date');
    await app.press('Tomorrow');
    await app.expectJournal({ projects: [{ printDate: '2027-03-11' }] });
  });

  test('a "Next time" note from the Complete prompt is shown on the reprint', async (app) => {
    await launchOnProject(app, buildProject());
    await addPull(app, { count: 10 });
    await app.fill('Next time', 'Less ink');
    await app.press('Mark complete');
    await app.press('Duplicate as reprint');
    await app.expectText('Next time, from the last run');
    await app.expectText('Less ink');
  });

  test('an original links to its reprints, and Back returns to it', async (app) => {
    const original = buildProject({ targetEdition: 7 });
    const reprint = buildProject({ title: 'Second run', reprintOfId: original.id });
    await launchOnProject(app, original, { journal: { projects: [original, reprint] } });
    await app.press(/^Second run/);
    await app.expectText('Reprint of Harbour poster');
    await app.press('Back');
    await app.expectText('Reprints');
  });

  test('an unknown project id has a way back', async (app) => {
    await app.launch({ path: '/projects/unknown' });
    await app.expectText('Project not found');
    await app.press('Go to Projects');
    await app.expectText('No projects yet');
  });
}
