import {
  addRecipeCopy,
  deleteRecipe,
  isNote,
  listProjectsUsingRecipe,
  type InkMix,
} from '@print-studio/journal';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { RecipeHeader, RecipeUsage, WeighOutSection } from '../../../src/components/recipes';
import {
  IconButton,
  MenuSheet,
  NoteCard,
  NotFoundScreen,
  StackScreen,
  useConfirm,
  useOverlay,
  type MenuItem,
} from '../../../src/components/ui';
import { formatCount } from '../../../src/lib/formatText';
import { openRecipe } from '../../../src/lib/navigation';
import { useServices } from '../../../src/lib/services';
import { useJournal, useJournalActions, useRouteRecipe } from '../../../src/stores';

export default function RecipeRoute(): ReactNode {
  const recipe = useRouteRecipe();
  return recipe ? <RecipeDetail key={recipe.id} recipe={recipe} /> : <NotFoundScreen subject="Recipe" />;
}

function RecipeDetail({ recipe }: { recipe: InkMix }): ReactNode {
  const projects = useJournal((journal) => journal.projects);
  const { createId } = useServices();
  const { saveChange } = useJournalActions();
  const showOverlay = useOverlay();
  const confirm = useConfirm();
  const linkedProjects = useMemo(() => listProjectsUsingRecipe(projects, recipe.id), [projects, recipe.id]);

  async function duplicateRecipe(): Promise<void> {
    const copyId = createId();
    if (await saveChange((journal, context) => addRecipeCopy(journal, copyId, recipe, context)))
      openRecipe(copyId);
  }

  async function confirmDelete(): Promise<void> {
    const unlinkText =
      linkedProjects.length > 0
        ? ` and unlinked from ${formatCount(linkedProjects.length, 'project')}. Layers keep their colour`
        : '';
    if (
      !(await confirm({
        title: 'Delete this recipe?',
        message: `“${recipe.name}” will be deleted${unlinkText}.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    router.dismissTo('/recipes');
    await saveChange((journal) => deleteRecipe(journal, recipe.id));
  }

  const menuItems: MenuItem[] = [
    { icon: 'duplicate', label: 'Duplicate recipe', onPress: duplicateRecipe },
    { icon: 'delete', tone: 'warning', label: 'Delete recipe', onPress: confirmDelete },
  ];

  const actions = (
    <>
      <IconButton
        icon="edit"
        label="Edit recipe"
        onPress={() => router.navigate({ pathname: '/recipes/[id]/edit', params: { id: recipe.id } })}
      />
      <IconButton
        icon="more"
        label="More actions"
        onPress={() =>
          showOverlay((close) => <MenuSheet title={recipe.name} items={menuItems} onClose={close} />)
        }
      />
    </>
  );

  return (
    <StackScreen parentHref="/recipes" actions={actions}>
      <RecipeHeader recipe={recipe} />
      {!isNote(recipe) && <WeighOutSection components={recipe.components} />}
      {recipe.notes ? <NoteCard label="Notes" text={recipe.notes} /> : null}
      <RecipeUsage recipeId={recipe.id} projects={linkedProjects} />
    </StackScreen>
  );
}
