import type { DryingWindow, Project } from '../schema';
import { MS_PER_MINUTE, toEpochMs } from '../time/dates';
import { getWindowEnd, isWindowOpen } from './dryingWindows';

export interface OpenWindow {
  project: Project;
  dryingWindow: DryingWindow;
}

/** Lists the windows that are open at `now`, the soonest end first. */
export function listOpenWindows(projects: readonly Project[], now: number): OpenWindow[] {
  const openWindows: OpenWindow[] = [];
  for (const project of projects) {
    for (const dryingWindow of project.dryingWindows) {
      if (isWindowOpen(dryingWindow, now)) openWindows.push({ project, dryingWindow });
    }
  }
  return openWindows.sort(
    (left, right) => toEpochMs(left.dryingWindow.expectedEnd) - toEpochMs(right.dryingWindow.expectedEnd),
  );
}

/** The latest end first. */
export function listEndedWindows(project: Project, now: number): DryingWindow[] {
  return project.dryingWindows
    .filter((dryingWindow) => !isWindowOpen(dryingWindow, now))
    .sort((left, right) => getWindowEnd(right) - getWindowEnd(left));
}

export function getWindowMinutes(dryingWindow: DryingWindow): number {
  return getMinutesLeft(dryingWindow, toEpochMs(dryingWindow.start));
}

/** Rounds up, so an open window never shows 0. */
export function getMinutesLeft(dryingWindow: DryingWindow, now: number): number {
  return Math.ceil((toEpochMs(dryingWindow.expectedEnd) - now) / MS_PER_MINUTE);
}

/**
 * Returns the milliseconds until a time-dependent value can next change: the next full minute,
 * which covers midnight, or the next step of a countdown, which covers a window's end.
 */
export function getNextTickDelay(projects: readonly Project[], now: number): number {
  let delay = MS_PER_MINUTE - (now % MS_PER_MINUTE);
  for (const { dryingWindow } of listOpenWindows(projects, now)) {
    const msLeft = toEpochMs(dryingWindow.expectedEnd) - now;
    delay = Math.min(delay, msLeft % MS_PER_MINUTE || MS_PER_MINUTE);
  }
  return delay;
}
