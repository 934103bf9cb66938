import { getMisprintRate } from '../pulls/counts';
import { FORMATS, METHODS, type Format, type Method, type Project } from '../schema';
import { toEpochMs } from '../time/dates';
import { isInRange, type DateRange } from './period';
import { sumPullsByField, type PullTotals } from './pullTotals';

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

function rankFormats(totalsByFormat: Map<Format, PullTotals>, field: keyof PullTotals): FormatCount[] {
  return FORMATS.map((format) => ({ format, count: totalsByFormat.get(format)?.[field] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

function getLatestPullTime(projects: readonly Project[], format: Format, range: DateRange): number {
  return projects
    .flatMap((project) => (project.format === format ? project.pulls : []))
    .reduce(
      (latest, pull) => (isInRange(pull.at, range) ? Math.max(latest, toEpochMs(pull.at)) : latest),
      -Infinity,
    );
}

/** A tie goes to the format with the most recent pull. */
function pickMostActiveFormat(
  ranking: FormatCount[],
  projects: readonly Project[],
  range: DateRange,
): FormatCount | undefined {
  const leaders = ranking.filter(({ count }) => count === ranking[0]?.count);
  if (leaders.length <= 1) return leaders[0];
  const latestPullTimes = leaders.map(({ format }) => getLatestPullTime(projects, format, range));
  return leaders[latestPullTimes.indexOf(Math.max(...latestPullTimes))];
}

function listMisprintRates(totalsByMethod: Map<Method, PullTotals>): MethodMisprintRate[] {
  return METHODS.flatMap((method) => {
    const { good = 0, misprint = 0 } = totalsByMethod.get(method) ?? {};
    const rate = getMisprintRate({ good, misprint });
    return rate === undefined ? [] : { method, rate, misprintCount: misprint, sheetCount: good + misprint };
  });
}

export function getPullActivity(projects: readonly Project[], range: DateRange): PullActivity {
  const totalsByFormat = sumPullsByField(projects, 'format', range);
  const totalsByMethod = sumPullsByField(projects, 'method', range);
  return {
    mostActiveFormat: pickMostActiveFormat(rankFormats(totalsByFormat, 'entryCount'), projects, range),
    goodSheetsByFormat: rankFormats(totalsByFormat, 'printed'),
    goodSheetTotal: [...totalsByFormat.values()].reduce((total, { printed }) => total + printed, 0),
    misprintRates: listMisprintRates(totalsByMethod),
  };
}
