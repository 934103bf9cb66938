import { addPullOnLayer, buildLayerInput, buildProject, context } from '@print-studio/test/builders';
import { addLayer, editLayer } from '../layers';
import { deletePull } from '../pulls';
import { addCustomStep } from './customSteps';
import { getLayerStep, setLayerStepDone } from './layerSteps';

const project = buildProject({ layerCount: 1 });
const layerId = project.layers[0].id;

function isStepDone(current, kind) {
  return getLayerStep(current, current.layers[0], kind).isDone;
}

test('a layer has four steps', () => {
  expect(project.checklist.map((item) => item.label)).toEqual([
    'Master ready',
    'Registration test',
    'Proof',
    'Pull pass',
  ]);
});

describe.each([
  ['master', 'masterReady'],
  ['registration', 'registrationOk'],
])('the %s step', (kind, flag) => {
  test(`sets the layer's ${flag}`, () => {
    expect(setLayerStepDone(project, layerId, kind, true, context).layers[0][flag]).toBe(true);
  });

  test(`follows the layer's ${flag}`, () => {
    expect(isStepDone(editLayer(project, layerId, { [flag]: true }, context), kind)).toBe(true);
  });
});

test('a proof pull ticks Proof', () => {
  expect(isStepDone(addPullOnLayer(project, 0, 'proof', 1), 'proof')).toBe(true);
});

test('a pass is done only while its good count reaches the target', () => {
  const pulled = addPullOnLayer(project, 0, 'good', 10);
  expect([isStepDone(pulled, 'pass'), isStepDone(deletePull(pulled, pulled.pulls[0].id), 'pass')]).toEqual([
    true,
    false,
  ]);
});

test('ticking a pass completes it without creating a pull', () => {
  const ticked = setLayerStepDone(project, layerId, 'pass', true, context);
  expect([isStepDone(ticked, 'pass'), ticked.pulls]).toEqual([true, []]);
});

test('a step can be ticked on an imported layer that has no stored items', () => {
  expect(
    isStepDone(setLayerStepDone({ ...project, checklist: [] }, layerId, 'proof', true, context), 'proof'),
  ).toBe(true);
});

test('custom steps stay after the steps of a layer added later', () => {
  const changed = addLayer(addCustomStep(project, 'Sign', context), buildLayerInput('Key'), context);
  expect(changed.checklist.at(-1)).toMatchObject({ label: 'Sign', order: 8 });
});
