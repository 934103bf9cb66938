import { changeProject, type ChangeContext } from '../change';
import { createRecipeInk } from '../layers/inks';
import { editLayer } from '../layers/layers';
import type { InkMix, Journal, Layer, Project } from '../schema';
import { matchesSearchTerms } from '../text/searchTerms';
import { toInstant } from '../time/dates';
import { sortByName } from '../utils/compare';
import { memoizeByIdentity } from '../utils/memoize';
import { findByName, removeById, updateById } from '../utils/records';
import type { RecipeInput } from './recipeForm';

/** The caller supplies `recipeId`, so that it can link or open the recipe after the save. */
export function addRecipe(
  journal: Journal,
  recipeId: string,
  input: RecipeInput,
  { now }: ChangeContext,
): Journal {
  return {
    ...journal,
    inkMixes: [...journal.inkMixes, { ...input, id: recipeId, createdAt: toInstant(now) }],
  };
}

/** Adds the recipe, links it to the layer, and copies its colour there. */
export function addRecipeFromLayer(
  journal: Journal,
  layer: Layer,
  recipeId: string,
  input: RecipeInput,
  context: ChangeContext,
): Journal {
  const ink = createRecipeInk({ id: recipeId, colorHex: input.colorHex });
  return changeProject(
    addRecipe(journal, recipeId, input, context),
    layer.projectId,
    (project) => editLayer(project, layer.id, ink, context),
    context,
  );
}

/** Linked layers keep their own colour. */
export function editRecipe(journal: Journal, recipeId: string, input: RecipeInput): Journal {
  return {
    ...journal,
    inkMixes: updateById(journal.inkMixes, recipeId, (recipe) => ({ ...recipe, ...input })),
  };
}

function usesRecipe(project: Project, recipeId: string): boolean {
  return project.layers.some((layer) => layer.inkMixId === recipeId);
}

function unlinkRecipe(project: Project, recipeId: string): Project {
  if (!usesRecipe(project, recipeId)) return project;
  return {
    ...project,
    layers: project.layers.map((layer) =>
      layer.inkMixId === recipeId ? { ...layer, inkMixId: undefined } : layer,
    ),
  };
}

export function deleteRecipe(journal: Journal, recipeId: string): Journal {
  return {
    ...journal,
    inkMixes: removeById(journal.inkMixes, recipeId),
    projects: journal.projects.map((project) => unlinkRecipe(project, recipeId)),
  };
}

/** Newest project first. */
export function listProjectsUsingRecipe(projects: readonly Project[], recipeId: string): Project[] {
  return projects.filter((project) => usesRecipe(project, recipeId)).reverse();
}

export function isNote(recipe: InkMix): boolean {
  return recipe.components.length === 0;
}

export function hasFormulaChanged(recipe: InkMix, { components }: RecipeInput): boolean {
  return (
    components.length !== recipe.components.length ||
    recipe.components.some(
      ({ name, parts }, index) => name !== components[index]?.name || parts !== components[index].parts,
    )
  );
}

/** As `addRecipe`, with a number appended to a name that is already taken. */
export function addRecipeCopy(
  journal: Journal,
  recipeId: string,
  input: RecipeInput,
  context: ChangeContext,
): Journal {
  let name = input.name;
  for (let suffix = 2; findByName(journal.inkMixes, name); suffix += 1) name = `${input.name} ${suffix}`;
  return addRecipe(journal, recipeId, { ...input, name }, context);
}

export const sortRecipes = memoizeByIdentity((recipes: readonly InkMix[]): readonly InkMix[] =>
  sortByName(recipes),
);

/** Searches names, components and notes, and sorts by name. */
export function searchRecipes(recipes: readonly InkMix[], searchText: string): readonly InkMix[] {
  return sortRecipes(recipes).filter(({ name, notes, components }) =>
    matchesSearchTerms(
      [name, notes, ...components.map((component) => component.name)].join('\n'),
      searchText,
    ),
  );
}
