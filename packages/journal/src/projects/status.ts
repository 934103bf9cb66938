import type { ChangeContext } from '../change';
import { isTargetReached } from '../pulls/counts';
import type { Project, Status } from '../schema';
import { toInstant } from '../time/dates';
import { findById } from '../utils/records';

/** True for Planned and Active projects. */
export function isProjectOpen({ status }: Project): boolean {
  return status === 'planned' || status === 'active';
}

export function isReadyToComplete(project: Project): boolean {
  return isProjectOpen(project) && isTargetReached(project);
}

/** Lists the open projects whose printed count went from below the target to the target or above. */
export function listProjectsReachingTarget(
  projectsBefore: readonly Project[],
  projectsAfter: readonly Project[],
): Project[] {
  const unchangedProjects = new Set(projectsBefore);
  return projectsAfter.filter((project) => {
    if (unchangedProjects.has(project) || !isReadyToComplete(project)) return false;
    const projectBefore = findById(projectsBefore, project.id);
    return projectBefore !== undefined && !isTargetReached(projectBefore);
  });
}

export function setStatus(project: Project, status: Status, { now }: ChangeContext): Project {
  if (status === 'archived') {
    return project.status === 'archived'
      ? project
      : { ...project, status, statusBeforeArchive: project.status };
  }
  const completedAt = status === 'complete' ? (project.completedAt ?? toInstant(now)) : undefined;
  return { ...project, status, completedAt, statusBeforeArchive: undefined };
}

// `statusBeforeArchive` is optional in a backup, so it may have to be inferred.
function inferStatusBeforeArchive(project: Project): Status {
  if (project.completedAt) return 'complete';
  return project.pulls.length > 0 ? 'active' : 'planned';
}

export function restoreFromArchive(project: Project, context: ChangeContext): Project {
  if (project.status !== 'archived') return project;
  return setStatus(project, project.statusBeforeArchive ?? inferStatusBeforeArchive(project), context);
}
