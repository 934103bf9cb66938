import { getMisprintRate, isFinalPass } from '../pulls/counts';
import { FORMATS, METHODS, type Format, type Method, type Project } from '../schema';
import { toEpochMs } from '../time/dates';
import type { InstantPredicate } from './period';

export interface FormatCount {
  format: Format;
  count: number;
}

export interface MethodMisprintRate {
  method: Method;
  misprintCount: number;
  sheetCount: number;
  rate: number;
}

export interface PullActivity {
  /** `count` is the number of pull entries of every kind. */
  mostActiveFormat: FormatCount | undefined;
  /** `count` is the number of finished sheets. Largest first; formats without any are omitted. */
  goodSheetsByFormat: FormatCount[];
  goodSheetTotal: number;
  misprintRates: MethodMisprintRate[];
}

interface PullTotals {
  entryCount: number;
  printed: number;
  good: number;
  misprint: number;
}

function sumPulls(project: Project, isInPeriod: InstantPredicate): PullTotals {
  const totals: PullTotals = { entryCount: 0, printed: 0, good: 0, misprint: 0 };
  for (const pull of project.pulls) {
    if (!isInPeriod(pull.at)) continue;
    totals.entryCount += 1;
    if (pull.kind === 'misprint') totals.misprint += pull.count;
    if (pull.kind !== 'good') continue;
    totals.good += pull.count;
    if (isFinalPass(project, pull.layerId)) totals.printed += pull.count;
  }
  return totals;
}

function addTotals<Key>(totalsByKey: Map<Key, PullTotals>, key: Key, addend: PullTotals): void {
  const totals = totalsByKey.get(key);
  if (!totals) {
    totalsByKey.set(key, { ...addend });
    return;
  }
  totals.entryCount += addend.entryCount;
  totals.printed += addend.printed;
  totals.good += addend.good;
  totals.misprint += addend.misprint;
}

function rankFormats(totalsByFormat: Map<Format, PullTotals>, field: keyof PullTotals): FormatCount[] {
  return FORMATS.map((format) => ({ format, count: totalsByFormat.get(format)?.[field] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

function getLatestPullTime(
  projects: readonly Project[],
  format: Format,
  isInPeriod: InstantPredicate,
): number {
  return projects
    .flatMap((project) => (project.format === format ? project.pulls : []))
    .reduce(
      (latest, pull) => (isInPeriod(pull.at) ? Math.max(latest, toEpochMs(pull.at)) : latest),
      -Infinity,
    );
}

/** A tie goes to the format with the most recent pull. */
function pickMostActiveFormat(
  ranking: FormatCount[],
  projects: readonly Project[],
  isInPeriod: InstantPredicate,
): FormatCount | undefined {
  const leaders = ranking.filter(({ count }) => count === ranking[0]?.count);
  if (leaders.length <= 1) return leaders[0];
  const latestPullTimes = leaders.map(({ format }) => getLatestPullTime(projects, format, isInPeriod));
  return leaders[latestPullTimes.indexOf(Math.max(...latestPullTimes))];
}

function listMisprintRates(totalsByMethod: Map<Method, PullTotals>): MethodMisprintRate[] {
  return METHODS.flatMap((method) => {
    const { good = 0, misprint = 0 } = totalsByMethod.get(method) ?? {};
    const rate = getMisprintRate({ good, misprint });
    return rate === undefined ? [] : { method, rate, misprintCount: misprint, sheetCount: good + misprint };
  });
}

export function getPullActivity(projects: readonly Project[], isInPeriod: InstantPredicate): PullActivity {
  const totalsByFormat = new Map<Format, PullTotals>();
  const totalsByMethod = new Map<Method, PullTotals>();
  for (const project of projects) {
    const totals = sumPulls(project, isInPeriod);
    addTotals(totalsByFormat, project.format, totals);
    addTotals(totalsByMethod, project.method, totals);
  }
  return {
    mostActiveFormat: pickMostActiveFormat(rankFormats(totalsByFormat, 'entryCount'), projects, isInPeriod),
    goodSheetsByFormat: rankFormats(totalsByFormat, 'printed'),
    goodSheetTotal: [...totalsByFormat.values()].reduce((total, { printed }) => total + printed, 0),
    misprintRates: listMisprintRates(totalsByMethod),
  };
}
