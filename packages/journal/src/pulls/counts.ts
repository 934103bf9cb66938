import type { Project, Pull, PullKind } from '../schema';
import { memoizeByIdentity } from '../utils/memoize';

export type SheetCounts = Readonly<Record<PullKind, number>>;

interface PullIndex {
  total: SheetCounts;
  /** Pulls without a layer are under the key `undefined`. */
  byLayerId: ReadonlyMap<string | undefined, SheetCounts>;
}

const ZERO_COUNTS: SheetCounts = { good: 0, misprint: 0, proof: 0, registrationTest: 0 };

const indexPulls = memoizeByIdentity((pulls: Pull[]): PullIndex => {
  const total = { ...ZERO_COUNTS };
  const byLayerId = new Map<string | undefined, Record<PullKind, number>>();
  for (const { layerId, kind, count } of pulls) {
    const layerCounts = byLayerId.get(layerId) ?? { ...ZERO_COUNTS };
    layerCounts[kind] += count;
    total[kind] += count;
    byLayerId.set(layerId, layerCounts);
  }
  return { total, byLayerId };
});

/** Sums every pass. `good` counts a sheet once per pass; see `getPrintedCount` for finished sheets. */
export function getTotalCounts(project: Project): SheetCounts {
  return indexPulls(project.pulls).total;
}

/** Sums the pulls on `layerId`, or the pulls without a layer when it is `undefined`. */
export function getLayerCounts(project: Project, layerId: string | undefined): SheetCounts {
  return indexPulls(project.pulls).byLayerId.get(layerId) ?? ZERO_COUNTS;
}

/** True when good sheets pulled on `layerId` are finished: it is the last layer, or no layer. */
export function isFinalPass(project: Project, layerId: string | undefined): boolean {
  return layerId === undefined || layerId === project.layers.at(-1)?.id;
}

export function getPrintedCount(project: Project): number {
  let printedCount = 0;
  indexPulls(project.pulls).byLayerId.forEach((counts, layerId) => {
    if (isFinalPass(project, layerId)) printedCount += counts.good;
  });
  return printedCount;
}

export function isTargetReached(project: Project): boolean {
  return getPrintedCount(project) >= project.targetEdition;
}

/** Returns a fraction from 0 to 1, or `undefined` when there are no good sheets and no misprints. */
export function getMisprintRate({
  good,
  misprint,
}: Pick<SheetCounts, 'good' | 'misprint'>): number | undefined {
  const sheetCount = good + misprint;
  return sheetCount === 0 ? undefined : misprint / sheetCount;
}
