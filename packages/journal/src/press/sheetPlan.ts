import type { Project, SheetPlan } from '../schema';

export interface SheetEstimate {
  keepers: number;
  lossSheets: number;
  setupSheets: number;
  sheetsToCut: number;
}

const PERCENT_SCALE = 10_000;

export function getDefaultPassCount(project: Project): number {
  return Math.max(1, project.layers.length);
}

export function getSheetsForPieces(pieceCount: number, piecesPerSheet: number): number {
  return Math.ceil(pieceCount / piecesPerSheet);
}

/** A plan in pieces also sets the target, which is always in sheets. */
export function setSheetPlan(project: Project, sheetPlan: SheetPlan | undefined): Project {
  const targetEdition =
    sheetPlan?.pieceCount && sheetPlan.piecesPerSheet
      ? getSheetsForPieces(sheetPlan.pieceCount, sheetPlan.piecesPerSheet)
      : project.targetEdition;
  return { ...project, sheetPlan, targetEdition };
}

/** Returns the target in pieces, or `undefined` when the project is not planned in pieces. */
export function getTargetPieceCount({ sheetPlan, targetEdition }: Project): number | undefined {
  if (!sheetPlan?.piecesPerSheet) return undefined;
  const { pieceCount, piecesPerSheet } = sheetPlan;
  // The target can be edited after planning, which makes the planned piece count stale.
  const isPieceCountCurrent =
    pieceCount !== undefined && getSheetsForPieces(pieceCount, piecesPerSheet) === targetEdition;
  return isPieceCountCurrent ? pieceCount : targetEdition * piecesPerSheet;
}

export function estimateSheets(project: Project): SheetEstimate | undefined {
  if (!project.sheetPlan) return undefined;
  const {
    artistProofs,
    lossPercent,
    setupSheets,
    passCount = getDefaultPassCount(project),
  } = project.sheetPlan;
  const keepers = project.targetEdition + artistProofs;
  // Integer arithmetic: in floating point, 100 × 1.1 is above 110 and would round up to 111.
  const scaledLoss = keepers * passCount * Math.round(lossPercent * PERCENT_SCALE);
  const lossSheets = Math.ceil(scaledLoss / (100 * PERCENT_SCALE));
  return { keepers, lossSheets, setupSheets, sheetsToCut: keepers + lossSheets + setupSheets };
}
