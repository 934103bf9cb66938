import { buildProject, buildRecipe } from '../builders';
import type { DefineFlow } from './appDriver';
import { chooseMenuItem, launchOnProject } from './steps';

export function defineLayerFlows(test: DefineFlow) {
  test('a wrong hex gets a message and stays in the field', async (app) => {
    await launchOnProject(app, buildProject(), { path: '/layers/new' });
    await app.fill('Colour hex', '#12');
    await app.press('Save');
    await app.expectText('Colour must be a hex code such as #2E8C8C');
    await app.expectValue('Colour hex', '#12');
  });

  test('linking a recipe copies its colour', async (app) => {
    const recipe = buildRecipe();
    await launchOnProject(app, buildProject(), { path: '/layers/new', journal: { inkMixes: [recipe] } });
    await app.press('Harbour teal', 'radio');
    await app.press('Save');
    await app.expectJournal({ projects: [{ layers: [{ inkMixId: recipe.id, colorHex: '#2E8C8C' }] }] });
  });

  test('a riso layer takes its name and colour from a drum colour', async (app) => {
    await launchOnProject(app, buildProject({ method: 'riso' }), { path: '/layers/new' });
    await app.fill('Search riso inks', 'fluo pink');
    await app.press('Fluorescent Pink', 'radio');
    await app.press('Save');
    await app.expectJournal({ projects: [{ layers: [{ name: 'Fluorescent Pink', colorHex: '#FF48B0' }] }] });
  });

  test('a blind pass keeps its name and shows its set-up notes', async (app) => {
    await launchOnProject(app, buildProject({ method: 'letterpress', layerCount: 1 }));
    await app.press(/^1 · Layer 1/);
    await app.press('No ink', 'radio');
    await app.fill('Impression', 'Deep');
    await app.press('Save');
    await app.expectText('No ink · Impression: Deep');
    await app.expectText('1 · Layer 1');
  });

  test('moving the last layer says how printed changes', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [0, 7] }));
    await app.press('Reorder');
    await app.press('Move Layer 2 up');
    await app.expectText(/Printed goes from 7 to 0/);
    await app.press('Move layer');
    await app.expectText('1 · Layer 2');
  });

  test('deleting a layer first counts its pulls and steps', async (app) => {
    await launchOnProject(app, buildProject({ goodPerPass: [9, 0], misprintsPerPass: [1] }));
    await chooseMenuItem(app, 'Delete layer', 'Actions for Layer 1');
    await app.expectText('Its 2 pulls and 4 checklist steps will be deleted too.');
    await app.press('Delete');
    await app.expectJournal({ projects: [{ layers: [{ name: 'Layer 2' }], pulls: [] }] });
  });

  test('a layer can be duplicated', async (app) => {
    await launchOnProject(app, buildProject({ layerCount: 1 }));
    await chooseMenuItem(app, 'Duplicate layer', 'Actions for Layer 1');
    await app.expectText('2 · Layer 1 copy');
  });

  test('ticking "Master ready" shows on the layer', async (app) => {
    await launchOnProject(app, buildProject({ layerCount: 1 }));
    await app.press('Checklist', 'tab');
    await app.press('Master ready', 'checkbox');
    await app.press('Layers', 'tab');
    await app.expectText('Master ready');
  });

  test('a custom step can be added, ticked and deleted', async (app) => {
    await launchOnProject(app, buildProject());
    await app.press('Checklist', 'tab');
    await app.press('Add step');
    await app.fill('Step', 'Sign');
    await app.press('Save');
    await app.press('Sign', 'checkbox');
    await app.expectElement('checkbox', 'Sign', { checked: true });
    await app.press('Delete step Sign');
    await app.press('Delete');
    await app.expectText('No steps yet');
  });
}
