import { listRecentInks, type InkMix, type LayerInk } from '@print-studio/journal';
import { useMemo } from 'react';
import { useJournal } from './selectors';

export interface InkSources {
  recipes: readonly InkMix[];
  recentInks: readonly LayerInk[];
}

const RECENT_INK_COUNT = 6;

export function useInkSources(): InkSources {
  const projects = useJournal((journal) => journal.projects);
  const recipes = useJournal((journal) => journal.inkMixes);
  const recentInks = useMemo(() => listRecentInks(projects, RECENT_INK_COUNT), [projects]);
  return { recipes, recentInks };
}
