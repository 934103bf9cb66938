import { addPullOnLayer, buildContext, buildProject, context, DAY, NOW } from '@print-studio/test/builders';
import { toInstant } from '../time/dates';
import { listProjectsReachingTarget, restoreFromArchive, setStatus } from './status';

const completeProject = setStatus(buildProject({ goodPerPass: [10] }), 'complete', context);

test('completing sets completedAt', () => {
  expect(completeProject.completedAt).toBe(toInstant(NOW));
});

test('reopening clears completedAt', () => {
  expect(setStatus(completeProject, 'active', context).completedAt).toBeUndefined();
});

test('archiving and restoring keep completedAt', () => {
  const laterContext = buildContext(NOW + DAY);
  expect(
    restoreFromArchive(setStatus(completeProject, 'archived', laterContext), laterContext).completedAt,
  ).toBe(toInstant(NOW));
});

test.each(['planned', 'active', 'complete'])('restoring returns to %s', (status) => {
  expect(restoreFromArchive(setStatus(buildProject({ status }), 'archived', context), context).status).toBe(
    status,
  );
});

test.each([
  ['planned', {}],
  ['active', { goodPerPass: [1] }],
  ['complete', { completedAt: toInstant(NOW) }],
])('restoring an imported project infers %s', (status, options) => {
  expect(restoreFromArchive(buildProject({ ...options, status: 'archived' }), context).status).toBe(status);
});

describe('listProjectsReachingTarget', () => {
  const belowTarget = buildProject({ goodPerPass: [9] });
  const atTarget = addPullOnLayer(belowTarget, 0, 'good', 1);

  test.each([
    ['a pull', atTarget],
    ['a lower target', { ...belowTarget, targetEdition: 9 }],
  ])('lists a project that reaches its target through %s', (_name, after) => {
    expect(listProjectsReachingTarget([belowTarget], [after])).toEqual([after]);
  });

  test.each([
    ['further pulls', atTarget, addPullOnLayer(atTarget, 0, 'good', 1)],
    ['reopening', completeProject, setStatus(completeProject, 'active', context)],
    ['a pull on a Complete project', belowTarget, { ...atTarget, status: 'complete' }],
  ])('ignores %s', (_name, before, after) => {
    expect(listProjectsReachingTarget([before], [after])).toEqual([]);
  });
});
