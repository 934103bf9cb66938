import { buildProject, buildProjectUsingRecipe, buildRecipe } from '../builders';
import type { AppDriver, DefineFlow } from './appDriver';
import { chooseMenuItem, launchOnProject } from './steps';

export function defineRecipeFlows(test: DefineFlow) {
  const recipe = buildRecipe();
  const recipeInUse = {
    journal: { inkMixes: [recipe], projects: [buildProjectUsingRecipe(recipe)] },
    path: `/recipes/${recipe.id}`,
  };
  const changedComponents = [{ parts: 14 }, { parts: 7 }];

  async function submitChangedFormula(app: AppDriver) {
    await app.launch(recipeInUse);
    await app.press('Edit recipe');
    await app.fill('Parts 2', '7');
    await app.press('Save');
  }

  test('a new recipe shows its shares and weighs out a typed batch', async (app) => {
    await app.launch({ path: '/recipes' });
    await app.press('New recipe');
    for (const [label, text] of Object.entries({
      Name: 'Mist',
      'Component 1': 'Base',
      'Parts 1': '37½',
      'Component 2': 'Blue',
      'Parts 2': '12,5',
    })) {
      await app.fill(label, text);
    }
    await app.press('Save');
    await app.fill('Other batch weight in grams', '1000');
    await app.expectElement('group', 'Blue: 12.5 parts, 25%, 250 grams, scale reads 1000');
  });

  test('parts of "1,000" get a message and stay in the field', async (app) => {
    await app.launch({ path: '/recipes/new' });
    await app.fill('Parts 1', '1,000');
    await app.press('Save');
    await app.expectText(/could mean 1000 or 1/);
    await app.expectValue('Parts 1', '1,000');
  });

  test('"Update everywhere" changes the recipe in use', async (app) => {
    await submitChangedFormula(app);
    await app.press('Update everywhere');
    await app.expectJournal({ inkMixes: [{ id: recipe.id, components: changedComponents }] });
  });

  test('"Save as new" leaves the project with the mix that it was printed with', async (app) => {
    await submitChangedFormula(app);
    await app.press('Save as new');
    await app.expectText('Harbour teal 2');
    await app.expectJournal({
      inkMixes: [recipe, { components: changedComponents }],
      projects: [{ layers: [{ inkMixId: recipe.id }] }],
    });
  });

  test('deleting a recipe in use says that it will be unlinked', async (app) => {
    await app.launch(recipeInUse);
    await chooseMenuItem(app, 'Delete recipe');
    await app.expectText(/unlinked from 1 project/);
    await app.press('Delete');
    await app.expectText('No recipes yet');
  });

  test('a recipe can be duplicated', async (app) => {
    await app.launch(recipeInUse);
    await chooseMenuItem(app, 'Duplicate recipe');
    await app.expectText('Harbour teal 2');
  });

  test('"Save as recipe" prefills the form from the layer and links the result', async (app) => {
    await launchOnProject(app, buildProject({ layerCount: 1 }));
    await chooseMenuItem(app, 'Save as recipe', 'Actions for Layer 1');
    await app.expectValue('Colour hex', '#22304E');
    await app.press('Save');
    await chooseMenuItem(app, 'Open recipe', 'Actions for Layer 1');
    await app.expectText('Layer 1 · Layer 1');
  });
}
