import { buildJournal, buildProjectUsingRecipe, buildRecipe, context } from '@print-studio/test/builders';
import { parseForm } from '../forms/parseForm';
import { recipeFormSchema } from './recipeForm';
import {
  addRecipeCopy,
  addRecipeFromLayer,
  deleteRecipe,
  editRecipe,
  hasFormulaChanged,
  isNote,
  searchRecipes,
} from './recipes';

const recipe = buildRecipe();
const journal = buildJournal({ inkMixes: [recipe], projects: [buildProjectUsingRecipe(recipe)] });

function parseComponents(...components) {
  return parseForm(recipeFormSchema, { name: 'Teal', colorHex: '2e8c8c', components, notes: '' });
}

test('a recipe with only blank rows is a note', () => {
  expect(isNote(parseComponents({ name: ' ', parts: '' }).output)).toBe(true);
});

test.each(['0', '-2'])('rejects %s parts', (parts) => {
  expect(parseComponents({ name: 'Base', parts }).errors).toEqual({
    'components.0.parts': 'Parts must be more than 0',
  });
});

test('reports an error on the row as it is shown, after a blank row', () => {
  expect(parseComponents({ name: '', parts: '' }, { name: '', parts: '2' }).errors).toEqual({
    'components.1.name': 'Name is required',
  });
});

test('deleting a recipe unlinks layers and leaves their colour', () => {
  expect(deleteRecipe(journal, recipe.id).projects[0].layers).toMatchObject([
    { inkMixId: undefined, colorHex: '#2E8C8C' },
  ]);
});

test('a layer keeps its colour when the recipe changes', () => {
  expect(
    editRecipe(journal, recipe.id, { ...recipe, colorHex: '#000000' }).projects[0].layers[0].colorHex,
  ).toBe('#2E8C8C');
});

test('a recipe saved from a layer is linked, and its colour is copied', () => {
  const changed = addRecipeFromLayer(
    journal,
    journal.projects[0].layers[0],
    'new',
    { ...recipe, colorHex: '#111111' },
    context,
  );
  expect(changed.projects[0].layers).toMatchObject([{ inkMixId: 'new', colorHex: '#111111' }]);
});

test('a copy gets a name of its own', () => {
  expect(addRecipeCopy(journal, 'copy', recipe, context).inkMixes[1]).toMatchObject({
    id: 'copy',
    name: 'Harbour teal 2',
  });
});

test.each([
  [{ notes: 'Dries darker' }, false],
  [{ components: [recipe.components[0]] }, true],
  [{ components: [recipe.components[0], { name: 'Phthalo blue', parts: 7 }] }, true],
])('the edit %j changes the formula: %s', (changes, isChanged) => {
  expect(hasFormulaChanged(recipe, { ...recipe, ...changes })).toBe(isChanged);
});

test('search covers component names', () => {
  expect(searchRecipes([recipe, buildRecipe({ components: [] })], 'PHTHALO')).toEqual([recipe]);
});
