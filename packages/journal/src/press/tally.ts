import type { ChangeContext } from '../change';
import { getLayerCounts, getPrintedCount, isFinalPass } from '../pulls/counts';
import { addPull, setPullCount } from '../pulls/pulls';
import { LIMITS, type Project, type Pull } from '../schema';

export interface TallyTap {
  layerId: string | undefined;
  kind: 'good' | 'misprint';
}

/** One visit to press mode. It only ever changes the pulls that it created. */
export interface TallySession {
  priorPullIds: ReadonlySet<string>;
}

export function startTallySession(project: Project): TallySession {
  return { priorPullIds: new Set(project.pulls.map((pull) => pull.id)) };
}

/** Returns the good sheets of a pass. For the final pass that is the printed count. */
export function getTallyCount(project: Project, layerId: string | undefined): number {
  return isFinalPass(project, layerId) ? getPrintedCount(project) : getLayerCounts(project, layerId).good;
}

function findSessionPull(
  project: Project,
  session: TallySession,
  { layerId, kind }: TallyTap,
): Pull | undefined {
  return project.pulls.findLast(
    (pull) => pull.layerId === layerId && pull.kind === kind && !session.priorPullIds.has(pull.id),
  );
}

/** Adds one sheet to the session's pull for the tap's layer and kind. */
export function incrementTally(
  project: Project,
  session: TallySession,
  tap: TallyTap,
  context: ChangeContext,
): Project {
  const pull = findSessionPull(project, session, tap);
  if (!pull || pull.count === LIMITS.pullCount)
    return addPull(project, { ...tap, count: 1, note: '' }, context);
  return setPullCount(project, pull, pull.count + 1);
}

export function decrementTally(project: Project, session: TallySession, tap: TallyTap): Project {
  const pull = findSessionPull(project, session, tap);
  return pull ? setPullCount(project, pull, pull.count - 1) : project;
}
