import type { Project } from '../schema';
import type { LocalDate } from '../time/dates';
import {
  getCompletionRate,
  getFinishedEditions,
  type CompletionRate,
  type FinishedEditions,
} from './completion';
import { getPeriodRange, type Period } from './period';
import { getPullActivity, type PullActivity } from './pullActivity';

export interface Insights extends PullActivity {
  completion: CompletionRate;
  finishedEditions: FinishedEditions;
}

export function getInsights(projects: readonly Project[], period: Period, today: LocalDate): Insights {
  const range = getPeriodRange(period, today);
  return {
    completion: getCompletionRate(projects, range, today),
    finishedEditions: getFinishedEditions(projects, range),
    ...getPullActivity(projects, range),
  };
}

/** False only when the whole journal has no pull and no other figure. */
export function hasInsights(projects: readonly Project[], today: LocalDate): boolean {
  if (projects.some((project) => project.pulls.length > 0)) return true;
  const { completion, finishedEditions } = getInsights(projects, 'allTime', today);
  return completion.eligibleCount > 0 || finishedEditions.archivedCount > 0;
}
