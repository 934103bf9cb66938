import { buildCollection, buildProject, buildTag } from '../builders';
import type { AppDriver, DefineFlow } from './appDriver';
import { applyFilter, chooseMenuItem, saveCollection } from './steps';

export function defineFindingFlows(test: DefineFlow) {
  const [sea, green] = [buildTag('Sea'), buildTag('Grün')];
  const projects = [
    buildProject({ title: 'Late labels', printDate: '2027-03-01', tagIds: [sea.id] }),
    buildProject({ title: 'Fern cards', repeatWorthy: true, tagIds: [green.id] }),
    buildProject({ title: 'Heron', series: 'Coast' }),
  ];
  const journal = {
    projects,
    tags: [sea, green],
    collections: [buildCollection('Sea prints', { tagIds: [sea.id] })],
  };

  async function expectOnlyProject(app: AppDriver, title: string) {
    await app.expectText('1 project');
    await app.expectText(title);
  }

  test('"grun" finds a project tagged "Grün"', async (app) => {
    await app.launch({ journal, path: '/projects' });
    await app.fill('Search projects', 'grun');
    await expectOnlyProject(app, 'Fern cards');
  });

  test('a filter without matches says so, and clears in one tap', async (app) => {
    await app.launch({ journal, path: '/projects' });
    await applyFilter(app, 'Zine', 'Riso');
    await app.expectText('No projects match');
    await app.press('Clear filters');
    await app.expectText('Heron');
  });

  test('a date range that ends before it starts gets a message', async (app) => {
    await app.launch({ journal, path: '/projects' });
    await app.press('Filters');
    await app.press('Add first print date');
    await app.press('Add last print date');
    await app.fill('Last print date', '2027-03-01');
    await app.press(/^Show \d+ project/);
    await app.expectText("The date range can't end before it starts");
  });

  for (const [optionName, title] of [
    ['Overdue', 'Late labels'],
    ['Repeat-worthy', 'Fern cards'],
    ['Coast', 'Heron'],
  ]) {
    test(`a collection made from "${optionName}" replaces the current filter`, async (app) => {
      await app.launch({ journal, path: '/projects' });
      await applyFilter(app, optionName);
      await saveCollection(app, 'Mine');
      await app.press('Sea prints', 'radio');
      await app.press('Mine', 'radio');
      await expectOnlyProject(app, title);
    });
  }

  test('a collection keeps the date range and not the search text', async (app) => {
    await app.launch({ journal, path: '/projects' });
    await app.fill('Search projects', 'heron');
    await app.press('Filters');
    await app.press('Add last print date');
    await app.press('Show 0 projects');
    await saveCollection(app, 'Past');
    await app.expectJournal({ collections: [{}, { filter: { dateTo: '2027-03-10' } }] });
    await app.restart('/projects');
    await app.press('Past', 'radio');
    await expectOnlyProject(app, 'Late labels');
  });

  test('a collection can be renamed and then deleted', async (app) => {
    await app.launch({ journal, path: '/projects' });
    await app.press('Sea prints', 'radio');
    await chooseMenuItem(app, 'Rename', 'Edit collection');
    await app.fill('Name', 'Seaside');
    await app.press('Save');
    await app.expectElement('radio', 'Seaside', { checked: true });
    await chooseMenuItem(app, 'Delete collection', 'Edit collection');
    await app.press('Delete');
    await app.expectJournal({ collections: [] });
  });

  for (const [project, chipName] of [
    [projects[0], 'Sea'],
    [projects[2], 'Series: Coast'],
  ]) {
    test(`"${chipName}" on Project Detail opens the related projects`, async (app) => {
      await app.launch({ journal, path: `/projects/${project.id}` });
      await app.press(chipName);
      await expectOnlyProject(app, project.title);
    });
  }

  test('a tag opens the Projects tab from a project that was opened in Lab', async (app) => {
    await app.launch({ journal });
    await app.press(/^Late labels/);
    await app.press('Sea');
    await expectOnlyProject(app, 'Late labels');
  });

  test('a tag can be renamed', async (app) => {
    await app.launch({ journal, path: '/settings/tags' });
    await chooseMenuItem(app, 'Rename', /^Sea/);
    await app.fill('Tag name', 'Ocean');
    await app.press('Save');
    await app.expectJournal({ tags: [{ name: 'Ocean' }, green] });
  });

  test('renaming a tag to an existing name offers a merge', async (app) => {
    await app.launch({ journal, path: '/settings/tags' });
    await chooseMenuItem(app, 'Rename', /^Sea/);
    await app.fill('Tag name', 'GRÜN');
    await app.press('Save');
    await app.expectText('You already have a tag with this name');
    await app.press('Merge into “Grün”');
    await app.press('Merge');
    await app.expectText('2 projects · 1 collection');
  });

  test('the filter in use follows a merge', async (app) => {
    await app.launch({ journal, path: '/projects' });
    await applyFilter(app, 'Sea');
    await app.press(/^Lab/, 'tab');
    await app.press('Settings');
    await app.press(/^Tags/);
    await chooseMenuItem(app, 'Merge', /^Sea/);
    await app.press('Grün');
    await app.press('Merge');
    await app.press('Back');
    await app.expectText('Drying times');
    await app.press('Back');
    await app.press(/^Projects/, 'tab');
    await app.expectElement('button', 'Remove filter Grün');
  });

  test('deleting a tag first names the projects and collections that it touches', async (app) => {
    await app.launch({ journal, path: '/settings/tags' });
    await chooseMenuItem(app, 'Delete tag', /^Sea/);
    await app.expectText('It will be removed from 1 project (Late labels) and 1 collection (Sea prints).');
    await app.press('Delete');
    await app.expectJournal({ tags: [green] });
  });

  test('Insights has an empty state before the first pull', async (app) => {
    await app.launch({ journal: { projects: [buildProject()] }, path: '/insights' });
    await app.expectText('Insights appear after your first pulls.');
  });

  test('each bar of the Insights chart has a spoken label', async (app) => {
    await app.launch({ journal: { projects: [buildProject({ goodPerPass: [12, 9] })] }, path: '/insights' });
    await app.press('30 days', 'tab');
    await app.expectElement('img', 'Posters: 9 good sheets');
  });
}
