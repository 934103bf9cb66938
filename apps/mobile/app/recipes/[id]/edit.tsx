import {
  addRecipeCopy,
  editRecipe,
  hasFormulaChanged,
  listProjectsUsingRecipe,
  toRecipeFormValues,
  type InkMix,
  type RecipeInput,
} from '@print-studio/journal';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { RecipeForm } from '../../../src/components/recipes';
import { NotFoundScreen, useChoiceDialog } from '../../../src/components/ui';
import { formatCount } from '../../../src/lib/formatText';
import { getRecipeHref } from '../../../src/lib/navigation';
import { useServices } from '../../../src/lib/services';
import { useJournal, useJournalActions, useRouteRecipe } from '../../../src/stores';

export default function EditRecipeRoute(): ReactNode {
  const recipe = useRouteRecipe();
  return recipe ? <EditRecipe recipe={recipe} /> : <NotFoundScreen subject="Recipe" />;
}

function EditRecipe({ recipe }: { recipe: InkMix }): ReactNode {
  const projects = useJournal((journal) => journal.projects);
  const { createId } = useServices();
  const { saveChange } = useJournalActions();
  const askChoice = useChoiceDialog();
  const savedRecipeIdRef = useRef(recipe.id);

  function saveInPlace(input: RecipeInput): Promise<boolean> {
    savedRecipeIdRef.current = recipe.id;
    return saveChange((journal) => editRecipe(journal, recipe.id, input));
  }

  function saveAsNew(input: RecipeInput): Promise<boolean> {
    const copyId = createId();
    savedRecipeIdRef.current = copyId;
    return saveChange((journal, context) => addRecipeCopy(journal, copyId, input, context));
  }

  async function saveRecipe(input: RecipeInput): Promise<boolean> {
    const projectCount = listProjectsUsingRecipe(projects, recipe.id).length;
    if (projectCount === 0 || !hasFormulaChanged(recipe, input)) return saveInPlace(input);

    const choice = await askChoice({
      title: 'This recipe is in use',
      message: `It is linked in ${formatCount(projectCount, 'project')}. Save it as new to keep the mix that was printed.`,
      choices: ['Save as new', 'Update everywhere'],
    });
    if (choice === undefined) return false;
    return choice === 'Save as new' ? saveAsNew(input) : saveInPlace(input);
  }

  return (
    <RecipeForm
      title="Edit recipe"
      parentHref={getRecipeHref(recipe.id)}
      initialValues={toRecipeFormValues(recipe)}
      onSave={saveRecipe}
      onSaved={() => router.dismissTo(getRecipeHref(savedRecipeIdRef.current))}
    />
  );
}
