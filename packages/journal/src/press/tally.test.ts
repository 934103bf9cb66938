import { buildProject, context } from '@print-studio/test/builders';
import { setPullCount } from '../pulls';
import { decrementTally, incrementTally, startTallySession } from './tally';

const project = buildProject({ goodPerPass: [7, 0] });
const session = startTallySession(project);
const goodTap = { layerId: project.layers[0].id, kind: 'good' };

function applyTaps(startProject, ...taps) {
  return taps.reduce((current, tap) => incrementTally(current, session, tap, context), startProject);
}

function listCounts({ pulls }) {
  return pulls.map((pull) => pull.count);
}

test('a session makes one pull for each layer and kind, and leaves earlier pulls alone', () => {
  const otherLayerTap = { ...goodTap, layerId: project.layers[1].id };
  expect(
    listCounts(applyTaps(project, goodTap, { ...goodTap, kind: 'misprint' }, otherLayerTap, goodTap)),
  ).toEqual([7, 2, 1, 1]);
});

test('undoing the only tap removes its pull', () => {
  expect(decrementTally(applyTaps(project, goodTap), session, goodTap).pulls).toEqual(project.pulls);
});

test('undo never changes an earlier pull', () => {
  expect(decrementTally(project, session, goodTap)).toBe(project);
});

test('a tap past the limit of 5,000 starts another pull', () => {
  const started = applyTaps(project, goodTap);
  expect(listCounts(applyTaps(setPullCount(started, started.pulls[1], 5000), goodTap))).toEqual([7, 5000, 1]);
});
