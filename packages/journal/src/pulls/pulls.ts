import type { ChangeContext } from '../change';
import { startDrying } from '../drying/dryingWindows';
import { assertLayerExists } from '../layers/layers';
import type { Project, Pull } from '../schema';
import { toEpochMs, toInstant, type Instant } from '../time/dates';
import { memoizeByIdentity } from '../utils/memoize';
import { findById, removeById, updateById } from '../utils/records';
import { getPrintedCount, isFinalPass } from './counts';

export interface PullInput extends Pick<Pull, 'layerId' | 'kind' | 'count' | 'note'> {
  /** Omitted for a new pull recorded now, or to keep an edited pull's time. */
  at?: Instant;
}

export function addPull(project: Project, input: PullInput, context: ChangeContext): Project {
  const { layerId, kind, count, note, at = toInstant(context.now) } = input;
  return insertPull(project, {
    id: context.createId(),
    projectId: project.id,
    layerId,
    kind,
    count,
    note,
    at,
  });
}

/** Adds a pull and, when `dryingMinutes` is given, opens a drying window for its layer. */
export function logPull(
  project: Project,
  input: PullInput & { dryingMinutes?: number },
  context: ChangeContext,
): Project {
  const pulledProject = addPull(project, input, context);
  if (input.dryingMinutes === undefined) return pulledProject;
  return startDrying(pulledProject, { layerId: input.layerId, minutes: input.dryingMinutes }, context);
}

/** Adds a complete record: a new pull, or a deleted one that is being restored. */
export function insertPull(project: Project, pull: Pull): Project {
  if (findById(project.pulls, pull.id)) return project;
  assertLayerExists(project, pull.layerId);
  return {
    ...project,
    status: project.status === 'planned' ? 'active' : project.status,
    pulls: [...project.pulls, pull],
  };
}

export function editPull(project: Project, pullId: string, input: PullInput): Project {
  const { layerId, kind, count, note, at } = input;
  assertLayerExists(project, layerId);
  const pulls = updateById(project.pulls, pullId, (pull) => ({
    ...pull,
    layerId,
    kind,
    count,
    note,
    at: at ?? pull.at,
  }));
  return { ...project, pulls };
}

export function deletePull(project: Project, pullId: string): Project {
  return { ...project, pulls: removeById(project.pulls, pullId) };
}

/** Sets the count of `pull`, and deletes the pull when `count` is 0. */
export function setPullCount(project: Project, pull: Pull, count: number): Project {
  return count === 0 ? deletePull(project, pull.id) : editPull(project, pull.id, { ...pull, count });
}

/** Moves `count` sheets from a good pull to a new misprint pull on the same layer. */
export function spoilSheets(
  project: Project,
  pullId: string,
  { count, note }: Pick<Pull, 'count' | 'note'>,
  context: ChangeContext,
): Project {
  const pull = findById(project.pulls, pullId);
  if (pull?.kind !== 'good' || count > pull.count) {
    throw new Error(`pullId=${pullId} is not a good pull of at least count=${count}`);
  }
  const reducedProject = setPullCount(project, pull, pull.count - count);
  return addPull(
    reducedProject,
    { layerId: pull.layerId, kind: 'misprint', count, note: note || 'Spoiled later' },
    context,
  );
}

/** Returns the printed count after saving `input`, as a new pull or in place of `editedPullId`. */
export function previewPrintedCount(
  project: Project,
  input: Pick<Pull, 'layerId' | 'kind' | 'count'>,
  editedPullId?: string,
): number {
  const otherSheets = getPrintedCount(editedPullId ? deletePull(project, editedPullId) : project);
  const isPrinted = input.kind === 'good' && isFinalPass(project, input.layerId);
  return isPrinted ? otherSheets + input.count : otherSheets;
}

/** Of two pulls with the same time, the one recorded later comes first. */
export const sortPullsNewestFirst = memoizeByIdentity((pulls: Pull[]): readonly Pull[] =>
  pulls
    .map((pull, index) => ({ pull, index, epochMs: toEpochMs(pull.at) }))
    .sort((left, right) => right.epochMs - left.epochMs || right.index - left.index)
    .map(({ pull }) => pull),
);
