import * as v from 'valibot';
import { decimalTextSchema } from '../forms/textFields';
import type { InkComponent } from '../schema';
import { roundTo } from '../text/numbers';

export interface WeighOutRow {
  grams: number;
  /** The cumulative weight once this component has been added. */
  scaleReading: number;
}

export interface WeighOut {
  decimalPlaces: number;
  rows: WeighOutRow[];
}

const SCALE_DECIMAL_PLACES = 2;
const MAX_DECIMAL_PLACES = 6;
const MAX_RELATIVE_ERROR = 0.01;

export const batchFormSchema = v.object({
  grams: v.pipe(
    v.string(),
    v.transform((text) => text.replace(/g\s*$/i, '')),
    decimalTextSchema,
    v.check((grams) => grams >= 0.1 && grams <= 100_000, 'Batch weight must be 0.1 to 100,000 g'),
    v.transform((grams) => roundTo(grams, SCALE_DECIMAL_PLACES)),
  ),
});

/** Returns each component's fraction of the mix. */
export function getComponentShares(components: readonly InkComponent[]): number[] {
  const totalParts = sumValues(components.map(({ parts }) => parts));
  return components.map(({ parts }) => parts / totalParts);
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function isPreciseEnough(exactGrams: number, decimalPlaces: number): boolean {
  const roundedGrams = roundTo(exactGrams, decimalPlaces);
  // Beyond the resolution of a studio scale, further places only keep an amount from showing as zero.
  if (decimalPlaces >= SCALE_DECIMAL_PLACES) return roundedGrams > 0;
  return Math.abs(roundedGrams - exactGrams) <= exactGrams * MAX_RELATIVE_ERROR;
}

function getDecimalPlaces(shares: readonly number[], batchGrams: number): number {
  // Four digits for the batch: 1000, 250.0, 10.00.
  const integerDigitCount = String(Math.floor(batchGrams)).length;
  const minPlaces = Math.min(SCALE_DECIMAL_PLACES, Math.max(0, 4 - integerDigitCount));

  for (let places = minPlaces; places < MAX_DECIMAL_PLACES; places += 1) {
    const isBatchExact = roundTo(batchGrams, places) === batchGrams;
    if (isBatchExact && shares.every((share) => isPreciseEnough(share * batchGrams, places))) return places;
  }
  return MAX_DECIMAL_PLACES;
}

/** Splits `totalUnits` by the largest-remainder method, with at least one unit for each share. */
function apportionUnits(shares: readonly number[], totalUnits: number): number[] {
  const allocations = shares.map((share) => {
    const units = Math.max(1, Math.floor(share * totalUnits));
    return { units, remainder: share * totalUnits - units };
  });
  const unallocatedUnits = totalUnits - sumValues(allocations.map(({ units }) => units));

  if (unallocatedUnits >= 0) {
    const byRemainder = [...allocations].sort((left, right) => right.remainder - left.remainder);
    for (const allocation of byRemainder.slice(0, unallocatedUnits)) allocation.units += 1;
  } else {
    // The one-unit minimum overshot the total; the largest component absorbs the difference.
    const largest = allocations.reduce((left, right) => (right.units > left.units ? right : left));
    largest.units += unallocatedUnits;
  }
  return allocations.map(({ units }) => units);
}

/** At `decimalPlaces`, the amounts add up to `batchGrams` exactly and none is zero. */
export function calculateWeighOut(components: readonly InkComponent[], batchGrams: number): WeighOut {
  const shares = getComponentShares(components);
  const decimalPlaces = getDecimalPlaces(shares, batchGrams);
  const unitsPerGram = 10 ** decimalPlaces;
  const units = apportionUnits(shares, Math.round(batchGrams * unitsPerGram));

  const rows = units.map((unitCount, index) => ({
    grams: unitCount / unitsPerGram,
    scaleReading: sumValues(units.slice(0, index + 1)) / unitsPerGram,
  }));
  return { decimalPlaces, rows };
}
