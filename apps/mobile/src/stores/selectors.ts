import { findById, type InkMix, type Journal, type LocalDate, type Project } from '@print-studio/journal';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { useStores } from './StoresProvider';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Subscribes only while the screen has focus, and reads the current value when it regains focus.
 * Covered screens stay mounted, and would otherwise all render again on every press-mode tap.
 */
function useFocusedStore<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** `select` must return a stored value or a primitive, not a new object. */
export function useJournal<Selection>(select: (journal: Journal) => Selection): Selection {
  return useFocusedStore(useStores().journalStore, ({ journal }) => select(journal));
}

/** Returns the project named by the route's `id` parameter. */
export function useRouteProject(): Project | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useJournal((journal) => findById(journal.projects, id));
}

/** Returns the recipe named by the route's `id` parameter. */
export function useRouteRecipe(): InkMix | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useJournal((journal) => findById(journal.inkMixes, id));
}

export function useToday(): LocalDate {
  return useFocusedStore(useStores().clockStore, ({ today }) => today);
}

/** Returns epoch milliseconds that advance each minute and at each step of a countdown. */
export function useNow(): number {
  return useFocusedStore(useStores().clockStore, ({ now }) => now);
}
