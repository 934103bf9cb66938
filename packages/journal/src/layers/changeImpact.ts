import type { ChangeContext, ProjectChange } from '../change';
import { getPrintedCount } from '../pulls/counts';
import { LAYER_STEP_KINDS, type Project } from '../schema';

export interface ChangeImpact {
  printedBefore: number;
  printedAfter: number;
  removedPullCount: number;
  removedStepCount: number;
}

/** Dry-runs a layer change, so that a confirmation can state its exact effect. */
export function getChangeImpact(
  project: Project,
  change: ProjectChange,
  context: ChangeContext,
): ChangeImpact {
  const changedProject = change(project, context);
  return {
    printedBefore: getPrintedCount(project),
    printedAfter: getPrintedCount(changedProject),
    removedPullCount: project.pulls.length - changedProject.pulls.length,
    removedStepCount:
      Math.max(0, project.layers.length - changedProject.layers.length) * LAYER_STEP_KINDS.length,
  };
}
