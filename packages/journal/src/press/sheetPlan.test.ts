import { buildProject } from '@print-studio/test/builders';
import { parseForm } from '../forms/parseForm';
import { estimateSheets, getTargetPieceCount, setSheetPlan } from './sheetPlan';
import { sheetPlanFormSchema, suggestLossPercent, toSheetPlanFormValues } from './sheetPlanForm';
import { getSpareSheetCount } from './spareSheets';

const ZERO_PLAN = { artistProofs: 0, lossPercent: 0, setupSheets: 0 };

function parsePlanForm(overrides) {
  return parseForm(sheetPlanFormSchema, { ...toSheetPlanFormValues(buildProject()), ...overrides });
}

test.each([
  [150, 3, 2, 159],
  [150, 3, 3, 164],
  [100, 10, 1, 110],
  [1000, 1.1, 1, 1011],
])(
  '%i keepers at %d percent over %i passes need %i sheets',
  (targetEdition, lossPercent, layerCount, sheetsToCut) => {
    expect(
      estimateSheets(buildProject({ targetEdition, layerCount, sheetPlan: { ...ZERO_PLAN, lossPercent } }))
        .sheetsToCut,
    ).toBe(sheetsToCut);
  },
);

test("artist's proofs bear a loss and set-up sheets do not", () => {
  const project = buildProject({
    targetEdition: 90,
    sheetPlan: { artistProofs: 10, lossPercent: 10, setupSheets: 20, passCount: 2 },
  });
  expect(estimateSheets(project)).toMatchObject({ keepers: 100, lossSheets: 20, sheetsToCut: 140 });
});

describe('pieces', () => {
  test.each([
    [120, 10],
    [121, 11],
  ])('%i pieces at 12 a sheet set a target of %i sheets', (pieceCount, targetEdition) => {
    const project = setSheetPlan(buildProject({ targetEdition: 120 }), {
      ...ZERO_PLAN,
      pieceCount,
      piecesPerSheet: 12,
    });
    expect([project.targetEdition, getTargetPieceCount(project)]).toEqual([targetEdition, pieceCount]);
  });

  test('follow a target that is edited afterwards', () => {
    expect(
      getTargetPieceCount(
        buildProject({ targetEdition: 20, sheetPlan: { ...ZERO_PLAN, pieceCount: 120, piecesPerSheet: 12 } }),
      ),
    ).toBe(240);
  });

  test('cannot set a target above the limit', () => {
    expect(parsePlanForm({ pieceCount: '20002', piecesPerSheet: '2' }).errors).toEqual({
      pieceCount: 'That is more than 10,000 sheets',
    });
  });
});

test('blank fields mean zero, and the loss may have a decimal comma and a percent sign', () => {
  expect(parsePlanForm({ lossPercent: '2,5 %' }).output).toEqual({ ...ZERO_PLAN, lossPercent: 2.5 });
});

test.each([
  ['screen', 3],
  ['riso', undefined],
])('the suggested loss for %s is %s', (method, percent) => {
  expect(suggestLossPercent([buildProject({ goodPerPass: [97], misprintsPerPass: [3] })], method)).toBe(
    percent,
  );
});

test.each([
  ['the previous pass', { goodPerPass: [35, 18], misprintsPerPass: [0, 1] }, 1, 4],
  [
    'the planned sheets',
    { goodPerPass: [5], misprintsPerPass: [1], sheetPlan: { ...ZERO_PLAN, lossPercent: 10 } },
    0,
    2,
  ],
  ['the sheets actually cut', { layerCount: 1, sheetPlan: { ...ZERO_PLAN, sheetsCut: 40 } }, 0, 10],
  ['too many misprints', { goodPerPass: [31, 5], misprintsPerPass: [0, 2] }, 1, -1],
  ['no plan', { goodPerPass: [5] }, 0, undefined],
  ['an unlogged previous pass', { goodPerPass: [0, 5] }, 1, undefined],
  ['a pass that reached the target anyway', { goodPerPass: [20, 30, 0] }, 1, undefined],
])('counts the spares of an edition of 30 given %s', (_name, options, layerIndex, spareCount) => {
  const project = buildProject({ targetEdition: 30, ...options });
  expect(getSpareSheetCount(project, project.layers[layerIndex].id)).toBe(spareCount);
});
