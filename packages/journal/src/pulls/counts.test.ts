import { addPullOnLayer, buildProject, context } from '@print-studio/test/builders';
import { listShortPasses } from '../layers';
import { getMisprintRate, getPrintedCount, getTotalCounts } from './counts';
import { spoilSheets } from './pulls';

test('good sheets on an earlier layer are not printed', () => {
  expect(getPrintedCount(buildProject({ goodPerPass: [10, 0] }))).toBe(0);
});

test('good sheets without a layer add to those of the last layer', () => {
  expect(getPrintedCount(addPullOnLayer(buildProject({ goodPerPass: [10, 4] }), undefined, 'good', 3))).toBe(
    7,
  );
});

test.each(['proof', 'registrationTest'])('%s pulls count toward their own total only', (kind) => {
  const project = addPullOnLayer(buildProject({ layerCount: 1 }), 0, kind, 3);
  expect(getTotalCounts(project)).toEqual({ good: 0, misprint: 0, proof: 0, registrationTest: 0, [kind]: 3 });
  expect(getPrintedCount(project)).toBe(0);
});

test('the misprint rate of no sheets is undefined', () => {
  expect(getMisprintRate({ good: 0, misprint: 0 })).toBeUndefined();
});

describe('a four-colour screen poster', () => {
  const project = buildProject({
    targetEdition: 100,
    goodPerPass: [117, 114, 112, 110],
    misprintsPerPass: [3, 3, 2, 2],
  });

  test('has 110 good sheets, not 453', () => {
    expect(getPrintedCount(project)).toBe(110);
  });

  test('has a misprint rate of 10 in 463', () => {
    expect(getMisprintRate(getTotalCounts(project))).toBe(10 / 463);
  });
});

test('letterpress cards go from 158 to 146, with 24 misprints, when 12 are spoiled', () => {
  const project = buildProject({ targetEdition: 150, goodPerPass: [163, 158], misprintsPerPass: [7, 5] });
  const trimmed = spoilSheets(project, project.pulls.at(-1).id, { count: 12, note: '' }, context);
  expect([getPrintedCount(project), getPrintedCount(trimmed), getTotalCounts(trimmed).misprint]).toEqual([
    158, 146, 24,
  ]);
});

test('a twelve-layer riso zine prints 53 with one short pass of 47', () => {
  const project = buildProject({
    targetEdition: 50,
    goodPerPass: [58, 56, 55, 54, 57, 55, 50, 47, 58, 57, 55, 53],
  });
  expect(getPrintedCount(project)).toBe(53);
  expect(listShortPasses(project)).toEqual([{ layer: project.layers[7], goodCount: 47 }]);
});
