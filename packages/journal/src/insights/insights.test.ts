import { addPullOnLayer, buildProject, TODAY } from '@print-studio/test/builders';
import { getInsights, hasInsights } from './insights';

const RECENT = '2027-03-01T10:00:00+00:00';
const OLD = '2026-01-01T10:00:00+00:00';

function buildPulledProject(format, ...instants) {
  return instants.reduce(
    (project, at) => addPullOnLayer(project, undefined, 'good', 1, at),
    buildProject({ format }),
  );
}

describe('completion rate', () => {
  test('counts Complete, Active and overdue Planned projects only', () => {
    const projects = [
      { status: 'complete' },
      { status: 'active' },
      { status: 'active', printDate: '2027-03-01' },
      { printDate: '2027-03-01' },
      {},
      { status: 'archived' },
    ].map(buildProject);
    expect(getInsights(projects, 'allTime', TODAY).completion).toEqual({
      completedCount: 1,
      eligibleCount: 4,
      rate: 0.25,
    });
  });

  test('is undefined for a zero denominator', () => {
    expect(getInsights([buildProject()], 'allTime', TODAY).completion.rate).toBeUndefined();
  });

  test('ignores projects created before the period', () => {
    expect(
      getInsights([buildProject({ status: 'active', createdAt: OLD })], '30days', TODAY).completion
        .eligibleCount,
    ).toBe(0);
  });
});

describe('editions finished', () => {
  test('go by the completion date', () => {
    const projects = [RECENT, OLD].map((completedAt) =>
      buildProject({ status: 'complete', createdAt: OLD, completedAt }),
    );
    expect(getInsights(projects, '30days', TODAY).finishedEditions).toMatchObject({
      count: 1,
      latestDate: '2027-03-01',
    });
  });

  test('that were archived are counted apart', () => {
    const projects = [RECENT, undefined].map((completedAt) =>
      buildProject({ status: 'archived', completedAt }),
    );
    expect(getInsights(projects, 'allTime', TODAY).finishedEditions).toMatchObject({
      count: 0,
      archivedCount: 1,
    });
  });
});

describe('most-active format', () => {
  test('counts entries of every kind, not sheets', () => {
    const zine = addPullOnLayer(buildPulledProject('zine', RECENT), undefined, 'proof', 1);
    expect(
      getInsights([buildProject({ goodPerPass: [500] }), zine], 'allTime', TODAY).mostActiveFormat,
    ).toEqual({ format: 'zine', count: 2 });
  });

  test('breaks a tie by the most recent pull, across UTC offsets', () => {
    const projects = [
      buildPulledProject('poster', '2027-03-01T12:00:00+09:00'),
      buildPulledProject('zine', RECENT),
    ];
    expect(getInsights(projects, 'allTime', TODAY).mostActiveFormat.format).toBe('zine');
  });
});

test.each([
  ['30days', '2027-02-08T23:59:59+00:00', 0],
  ['30days', '2027-02-09T00:00:00+00:00', 1],
  ['30days', '2027-02-09T00:30:00+09:00', 1],
  ['30days', '2027-03-10T23:59:59+00:00', 1],
  ['30days', '2027-03-11T00:00:00+00:00', 0],
  ['90days', '2026-12-10T23:59:59+00:00', 0],
  ['90days', '2026-12-11T00:00:00+00:00', 1],
])('on 10 March, %s counts a sheet recorded at %s as %i', (period, at, sheetCount) => {
  expect(getInsights([buildPulledProject('poster', at)], period, TODAY).goodSheetTotal).toBe(sheetCount);
});

test('good sheets by format are finished sheets, largest first', () => {
  const projects = [
    buildProject({ goodPerPass: [117, 110] }),
    buildProject({ format: 'card', goodPerPass: [150] }),
  ];
  expect(getInsights(projects, 'allTime', TODAY).goodSheetsByFormat).toEqual([
    { format: 'card', count: 150 },
    { format: 'poster', count: 110 },
  ]);
});

test('the misprint rate by method covers every pass', () => {
  const project = buildProject({ method: 'lino', goodPerPass: [50, 45], misprintsPerPass: [0, 5] });
  expect(getInsights([project], 'allTime', TODAY).misprintRates).toEqual([
    { method: 'lino', rate: 0.05, misprintCount: 5, sheetCount: 100 },
  ]);
});

test.each([
  [{ status: 'planned' }, false],
  [{ status: 'active' }, true],
  [{ status: 'archived', completedAt: OLD }, true],
  [{ status: 'archived', goodPerPass: [1] }, true],
])('a journal of %j has insights: %s', (options, expected) => {
  expect(hasInsights([buildProject(options)], TODAY)).toBe(expected);
});
