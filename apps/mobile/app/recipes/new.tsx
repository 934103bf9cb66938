import {
  addRecipe,
  addRecipeFromLayer,
  findById,
  toRecipeFormValues,
  type InkMix,
  type Layer,
  type RecipeFormValues,
  type RecipeInput,
} from '@print-studio/journal';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RecipeForm } from '../../src/components/recipes';
import { getProjectHref, getRecipeHref, goBack } from '../../src/lib/navigation';
import { useServices } from '../../src/lib/services';
import { useJournal, useJournalActions } from '../../src/stores';

function getValuesFromLayer(layer: Layer, linkedRecipe: InkMix | undefined): Partial<RecipeFormValues> {
  return {
    ...(linkedRecipe && toRecipeFormValues(linkedRecipe)),
    name: layer.name,
    colorHex: layer.colorHex,
  };
}

/** With `projectId` and `layerId`, the form is prefilled from that layer and the result is linked to it. */
export default function NewRecipeRoute(): ReactNode {
  const { projectId, layerId } = useLocalSearchParams<{ projectId?: string; layerId?: string }>();
  const layer = useJournal((journal) =>
    findById(findById(journal.projects, projectId)?.layers ?? [], layerId),
  );
  const linkedRecipe = useJournal((journal) => findById(journal.inkMixes, layer?.inkMixId));
  const { saveChange } = useJournalActions();
  const [recipeId] = useState(useServices().createId);
  const parentHref = layer ? getProjectHref(layer.projectId) : '/recipes';

  function saveRecipe(input: RecipeInput): Promise<boolean> {
    return saveChange((journal, context) =>
      layer
        ? addRecipeFromLayer(journal, layer, recipeId, input, context)
        : addRecipe(journal, recipeId, input, context),
    );
  }

  return (
    <RecipeForm
      title="New recipe"
      parentHref={parentHref}
      initialValues={layer && getValuesFromLayer(layer, linkedRecipe)}
      onSave={saveRecipe}
      onSaved={() => (layer ? goBack(parentHref) : router.replace(getRecipeHref(recipeId)))}
    />
  );
}
