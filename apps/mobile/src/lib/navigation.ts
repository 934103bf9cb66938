import type { LocalDate } from '@print-studio/journal';
import { router, type Href } from 'expo-router';

/** `fallbackHref` is the way back from a screen that was opened directly. */
export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function getProjectHref(projectId: string): Href {
  return { pathname: '/projects/[id]', params: { id: projectId } };
}

export function getRecipeHref(recipeId: string): Href {
  return { pathname: '/recipes/[id]', params: { id: recipeId } };
}

// `navigate`, unlike `push`, ignores a second tap that arrives during the transition.
export function openProject(projectId: string): void {
  router.navigate(getProjectHref(projectId));
}

export function openPressMode(projectId: string): void {
  router.navigate({ pathname: '/projects/[id]/press', params: { id: projectId } });
}

export function openNewProject(printDate?: LocalDate): void {
  router.navigate({ pathname: '/projects/new', params: printDate ? { printDate } : {} });
}

export function openRecipe(recipeId: string): void {
  router.navigate(getRecipeHref(recipeId));
}
