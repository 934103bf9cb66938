import * as v from 'valibot';
import { decimalTextSchema, integerTextSchema, optionalTextSchema } from '../forms/textFields';
import { ALL_TIME } from '../insights/period';
import { sumPullsByField } from '../insights/pullTotals';
import { getMisprintRate } from '../pulls/counts';
import { LIMITS, sheetPlanSchema, type Method, type Project } from '../schema';
import { formatInteger } from '../text/numbers';
import { getSheetsForPieces, getTargetPieceCount } from './sheetPlan';

const fields = sheetPlanSchema.entries;
const optionalIntegerSchema = v.pipe(optionalTextSchema, v.optional(integerTextSchema));
const integerOrZeroSchema = v.pipe(optionalTextSchema, v.optional(integerTextSchema, '0'));
const percentOrZeroSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/%\s*$/, '')),
  optionalTextSchema,
  v.optional(decimalTextSchema, '0'),
);

export const sheetPlanFormSchema = v.pipe(
  v.object({
    artistProofs: v.pipe(integerOrZeroSchema, fields.artistProofs),
    lossPercent: v.pipe(percentOrZeroSchema, fields.lossPercent),
    setupSheets: v.pipe(integerOrZeroSchema, fields.setupSheets),
    passCount: v.pipe(optionalIntegerSchema, fields.passCount),
    sheetsCut: v.pipe(optionalIntegerSchema, fields.sheetsCut),
    pieceCount: v.pipe(optionalIntegerSchema, fields.pieceCount),
    piecesPerSheet: v.pipe(optionalIntegerSchema, fields.piecesPerSheet),
  }),
  v.forward(
    v.check(
      ({ pieceCount, piecesPerSheet }) => !pieceCount || piecesPerSheet !== undefined,
      'Enter how many pieces fit on a sheet',
    ),
    ['piecesPerSheet'],
  ),
  v.forward(
    v.check(
      ({ pieceCount, piecesPerSheet }) =>
        !pieceCount ||
        !piecesPerSheet ||
        getSheetsForPieces(pieceCount, piecesPerSheet) <= LIMITS.targetEdition,
      `That is more than ${formatInteger(LIMITS.targetEdition)} sheets`,
    ),
    ['pieceCount'],
  ),
);

export type SheetPlanFormValues = v.InferInput<typeof sheetPlanFormSchema>;

export function toSheetPlanFormValues(project: Project): SheetPlanFormValues {
  const plan = project.sheetPlan;
  return {
    artistProofs: String(plan?.artistProofs ?? ''),
    lossPercent: String(plan?.lossPercent ?? ''),
    setupSheets: String(plan?.setupSheets ?? ''),
    passCount: String(plan?.passCount ?? ''),
    sheetsCut: String(plan?.sheetsCut ?? ''),
    pieceCount: String(getTargetPieceCount(project) ?? ''),
    piecesPerSheet: String(plan?.piecesPerSheet ?? ''),
  };
}

/** Returns the misprint rate of `method` as a percentage with one decimal, or `undefined` without history. */
export function suggestLossPercent(projects: readonly Project[], method: Method): number | undefined {
  const totals = sumPullsByField(projects, 'method', ALL_TIME).get(method);
  const rate = totals && getMisprintRate(totals);
  return rate === undefined ? undefined : Math.round(rate * 1000) / 10;
}
