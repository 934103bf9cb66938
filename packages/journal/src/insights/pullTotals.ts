import { isFinalPass } from '../pulls/counts';
import type { Project } from '../schema';
import type { Instant } from '../time/dates';
import { memoizeByIdentity } from '../utils/memoize';
import { ALL_TIME, isInRange, type DateRange } from './period';

export interface PullTotals {
  entryCount: number;
  printed: number;
  good: number;
  misprint: number;
}

const ZERO_TOTALS: PullTotals = { entryCount: 0, printed: 0, good: 0, misprint: 0 };

function sumPulls(project: Project, range: DateRange): PullTotals {
  const totals = { ...ZERO_TOTALS };
  for (const pull of project.pulls) {
    if (!isInRange(pull.at, range)) continue;
    totals.entryCount += 1;
    if (pull.kind === 'misprint') totals.misprint += pull.count;
    if (pull.kind !== 'good') continue;
    totals.good += pull.count;
    if (isFinalPass(project, pull.layerId)) totals.printed += pull.count;
  }
  return totals;
}

const sumAllPulls = memoizeByIdentity((project: Project): PullTotals => sumPulls(project, ALL_TIME));

const getLastRecordedInstant = memoizeByIdentity((project: Project): Instant =>
  project.pulls.reduce((last, { at }) => (at > last ? at : last), ''),
);

function getProjectTotals(project: Project, range: DateRange): PullTotals {
  if (range === ALL_TIME) return sumAllPulls(project);
  return getLastRecordedInstant(project) < range.start ? ZERO_TOTALS : sumPulls(project, range);
}

/** Sums the pulls recorded in `range`, for each value of `field`. */
export function sumPullsByField<Field extends 'format' | 'method'>(
  projects: readonly Project[],
  field: Field,
  range: DateRange,
): Map<Project[Field], PullTotals> {
  const totalsByValue = new Map<Project[Field], PullTotals>();
  for (const project of projects) {
    const addend = getProjectTotals(project, range);
    const totals = totalsByValue.get(project[field]) ?? { ...ZERO_TOTALS };
    totals.entryCount += addend.entryCount;
    totals.printed += addend.printed;
    totals.good += addend.good;
    totals.misprint += addend.misprint;
    totalsByValue.set(project[field], totals);
  }
  return totalsByValue;
}
