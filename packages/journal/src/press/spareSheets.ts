import { getCurrentLayer } from '../layers/passes';
import { isProjectOpen } from '../projects/status';
import { getLayerCounts, isTargetReached } from '../pulls/counts';
import type { Project } from '../schema';
import { estimateSheets } from './sheetPlan';

function getSheetsEnteringPass(project: Project, layerId: string | undefined): number | undefined {
  const layerIndex = project.layers.findIndex((layer) => layer.id === layerId);
  const previousLayer = project.layers[layerIndex - 1];
  // A previous pass with nothing logged is unknown, not zero.
  if (previousLayer) return getLayerCounts(project, previousLayer.id).good || undefined;

  const isFirstPass = layerIndex === 0 || project.layers.length === 0;
  return isFirstPass ? (project.sheetPlan?.sheetsCut ?? estimateSheets(project)?.sheetsToCut) : undefined;
}

/**
 * Returns the sheets entering the pass, less its misprints and the target. A negative value means
 * that the edition can no longer be reached; `undefined` means that the figure is unknown.
 */
export function getSpareSheetCount(project: Project, layerId: string | undefined): number | undefined {
  const enteringSheets = getSheetsEnteringPass(project, layerId);
  if (enteringSheets === undefined) return undefined;

  const { good, misprint } = getLayerCounts(project, layerId);
  const spareSheets = enteringSheets - misprint - project.targetEdition;
  // A pass that reached the target anyway had sheets that the journal does not know of.
  const isShortageDisproved = good >= project.targetEdition || isTargetReached(project);
  return spareSheets < 0 && isShortageDisproved ? undefined : spareSheets;
}

/** As `getSpareSheetCount`, for the pass under way of an open project. */
export function getCurrentSpareSheetCount(project: Project): number | undefined {
  return isProjectOpen(project) ? getSpareSheetCount(project, getCurrentLayer(project)?.id) : undefined;
}
