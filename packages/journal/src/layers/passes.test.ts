import { addPullOnLayer, buildProject } from '@print-studio/test/builders';
import { getCurrentLayer, getNextStep } from './passes';

test.each([
  [[0, 0, 0], 'Layer 1'],
  [[9, 0, 0], 'Layer 1'],
  [[10, 0, 0], 'Layer 2'],
  [[4, 3, 0], 'Layer 2'],
  [[10, 10, 10], 'Layer 3'],
])('with good sheets %j of 10, the pass under way is %s', (goodPerPass, layerName) => {
  expect(getCurrentLayer(buildProject({ goodPerPass })).name).toBe(layerName);
});

test.each([
  ['no layers', buildProject(), 'logPulls'],
  ['an untouched layer', buildProject({ goodPerPass: [10, 0] }), 'master'],
  ['a proofed layer', addPullOnLayer(buildProject({ layerCount: 1 }), 0, 'proof', 1), 'pass'],
  ['a pass under way', buildProject({ goodPerPass: [3] }), 'pass'],
  ['the target reached', buildProject({ goodPerPass: [10] }), 'complete'],
])('finds the next step of a project with %s', (_name, project, kind) => {
  expect(getNextStep(project).kind).toBe(kind);
});
