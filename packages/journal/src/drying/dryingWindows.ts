import type { ChangeContext } from '../change';
import type { DryingWindow, Project } from '../schema';
import { MS_PER_MINUTE, toEpochMs, toInstant } from '../time/dates';
import { findById, removeById, updateById } from '../utils/records';

export interface DryingInput {
  layerId?: string;
  minutes: number;
}

export function startDrying(
  project: Project,
  { layerId, minutes }: DryingInput,
  context: ChangeContext,
): Project {
  const dryingWindow: DryingWindow = {
    id: context.createId(),
    projectId: project.id,
    layerId: findById(project.layers, layerId)?.id,
    start: toInstant(context.now),
    expectedEnd: toInstant(context.now + minutes * MS_PER_MINUTE),
  };
  return { ...project, dryingWindows: [...project.dryingWindows, dryingWindow] };
}

export function markDry(project: Project, windowId: string, context: ChangeContext): Project {
  const dryingWindows = updateById(project.dryingWindows, windowId, (dryingWindow) => ({
    ...dryingWindow,
    closedAt: dryingWindow.closedAt ?? toInstant(context.now),
  }));
  return { ...project, dryingWindows };
}

/** Adds `minutes` to an open window, or reopens an ended one for `minutes` from now. */
export function extendDrying(
  project: Project,
  windowId: string,
  minutes: number,
  { now }: ChangeContext,
): Project {
  const dryingWindows = updateById(project.dryingWindows, windowId, (dryingWindow) => {
    const extendFrom = isWindowOpen(dryingWindow, now)
      ? toEpochMs(dryingWindow.expectedEnd)
      : Math.max(now, toEpochMs(dryingWindow.start));
    return {
      ...dryingWindow,
      expectedEnd: toInstant(extendFrom + minutes * MS_PER_MINUTE),
      closedAt: undefined,
    };
  });
  return { ...project, dryingWindows };
}

/** Sets the expected end to `minutes` after the start, and undoes "Mark dry". */
export function setDryingDuration(project: Project, windowId: string, minutes: number): Project {
  const dryingWindows = updateById(project.dryingWindows, windowId, (dryingWindow) => ({
    ...dryingWindow,
    expectedEnd: toInstant(toEpochMs(dryingWindow.start) + minutes * MS_PER_MINUTE),
    closedAt: undefined,
  }));
  return { ...project, dryingWindows };
}

export function deleteDryingWindow(project: Project, windowId: string): Project {
  return { ...project, dryingWindows: removeById(project.dryingWindows, windowId) };
}

export function isWindowOpen(dryingWindow: DryingWindow, now: number): boolean {
  return dryingWindow.closedAt === undefined && now < toEpochMs(dryingWindow.expectedEnd);
}

/** Returns the epoch milliseconds at which the window ended, or is expected to. */
export function getWindowEnd({ closedAt, expectedEnd }: DryingWindow): number {
  return toEpochMs(closedAt ?? expectedEnd);
}
