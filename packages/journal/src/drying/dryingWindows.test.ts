import { buildContext, buildProject, context, MINUTE, NOW } from '@print-studio/test/builders';
import { getMinutesLeft, getNextTickDelay, listOpenWindows } from './countdown';
import {
  extendDrying,
  getWindowEnd,
  isWindowOpen,
  markDry,
  setDryingDuration,
  startDrying,
} from './dryingWindows';

const project = startDrying(buildProject(), { minutes: 30 }, context);
const [dryingWindow] = project.dryingWindows;

test('a window closes at its expected end', () => {
  expect([
    isWindowOpen(dryingWindow, NOW + 30 * MINUTE - 1),
    isWindowOpen(dryingWindow, NOW + 30 * MINUTE),
  ]).toEqual([true, false]);
});

test('marking a window dry closes it early', () => {
  expect(listOpenWindows([markDry(project, dryingWindow.id, context)], NOW)).toEqual([]);
});

test.each([
  [0, 30],
  [1, 30],
  [MINUTE, 29],
  [30 * MINUTE - 1, 1],
])('after %i ms the countdown rounds up to %i', (elapsedMs, minutesLeft) => {
  expect(getMinutesLeft(dryingWindow, NOW + elapsedMs)).toBe(minutesLeft);
});

test('several open windows are listed by their end', () => {
  const openWindows = listOpenWindows([startDrying(project, { minutes: 5 }, context)], NOW);
  expect(openWindows.map((openWindow) => getMinutesLeft(openWindow.dryingWindow, NOW))).toEqual([5, 30]);
});

test.each([
  ['an open window from its end', 10, 45],
  ['an ended window from now', 100, 115],
])('extends %s', (_name, elapsedMinutes, endMinutes) => {
  const extended = extendDrying(project, dryingWindow.id, 15, buildContext(NOW + elapsedMinutes * MINUTE));
  expect(getWindowEnd(extended.dryingWindows[0])).toBe(NOW + endMinutes * MINUTE);
});

test('a new duration counts from the start', () => {
  expect(getWindowEnd(setDryingDuration(project, dryingWindow.id, 10).dryingWindows[0])).toBe(
    NOW + 10 * MINUTE,
  );
});

test('the next tick is the next full minute when nothing is drying', () => {
  expect(getNextTickDelay([], NOW + 15_000)).toBe(45_000);
});

test('the next tick is the next step of a countdown when that comes sooner', () => {
  const offsetProject = startDrying(buildProject(), { minutes: 30 }, buildContext(NOW + 20_000));
  expect(getNextTickDelay([offsetProject], NOW + MINUTE)).toBe(20_000);
});
