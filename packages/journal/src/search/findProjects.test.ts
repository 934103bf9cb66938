import { buildCollection, buildProject, buildTag, TODAY } from '@print-studio/test/builders';
import { parseForm } from '../forms/parseForm';
import { findActiveCollection } from './collections';
import { findProjects } from './findProjects';
import { EMPTY_FILTER, filterFormSchema, listFilterCriteria, removeFilterCriterion } from './projectFilter';

const tag = buildTag('Grün');
const projects = [
  buildProject({ title: 'Archived flyer', format: 'flyer', status: 'archived' }),
  buildProject({
    title: 'Cards',
    format: 'card',
    method: 'letterpress',
    status: 'complete',
    repeatWorthy: true,
    printDate: '2027-03-01',
  }),
  buildProject({ title: 'Undated', tagIds: [tag.id] }),
  buildProject({ title: 'Zine', format: 'zine', method: 'riso', series: 'Coast', printDate: '2027-03-20' }),
  buildProject({ title: 'Late', status: 'active', series: 'coast', printDate: '2027-03-09' }),
];

function findTitles(criteria, searchText = '', candidates = projects) {
  return findProjects(candidates, [tag], {
    searchText,
    filter: { ...EMPTY_FILTER, ...criteria },
    today: TODAY,
  }).map((project) => project.title);
}

test('lists open projects by print date, then undated and complete ones, and no archived one', () => {
  expect(findTitles({})).toEqual(['Late', 'Zine', 'Undated', 'Cards']);
});

describe('search', () => {
  test.each([
    { title: 'Grün' },
    { series: 'Grün' },
    { paperStock: 'Grün' },
    { notes: 'Grün' },
    { tagIds: [tag.id] },
  ])('"grun" finds %j', (fields) => {
    expect(findTitles({}, 'grun', [buildProject(fields), buildProject()])).toHaveLength(1);
  });

  test.each([
    ['Straße', 'STRASSE'],
    ['Fjørd', 'fjord'],
    ['Fisher’s hut', "fisher's"],
    ['Night Bus zine', ' zine  night '],
    ['A+ (proof)', 'a+ ('],
  ])('finds %p with %p', (title, searchText) => {
    expect(findTitles({}, searchText, [buildProject({ title }), buildProject()])).toEqual([title]);
  });

  test('finds archived projects', () => {
    expect(findTitles({}, 'flyer')).toEqual(['Archived flyer']);
  });
});

describe('filter', () => {
  test.each([
    [{ statuses: ['archived'] }, ['Archived flyer']],
    [{ methods: ['riso'] }, ['Zine']],
    [{ tagIds: [tag.id] }, ['Undated']],
    [{ overdueOnly: true }, ['Late']],
    [{ repeatWorthyOnly: true }, ['Cards']],
    [{ series: 'Coast' }, ['Late', 'Zine']],
  ])('%j gives %j', (criteria, titles) => {
    expect(findTitles(criteria)).toEqual(titles);
  });

  test('values within one criterion mean any', () => {
    expect(findTitles({ formats: ['card', 'zine'] })).toEqual(['Zine', 'Cards']);
  });

  test('different criteria mean all', () => {
    expect(findTitles({ formats: ['card', 'zine'], statuses: ['complete'] })).toEqual(['Cards']);
  });

  test('the date range includes both ends and no undated project', () => {
    expect(findTitles({ dateFrom: '2027-03-01', dateTo: '2027-03-09' })).toEqual(['Late', 'Cards']);
  });

  test('a date range that ends before it starts is rejected', () => {
    const { errors } = parseForm(filterFormSchema, {
      ...EMPTY_FILTER,
      dateFrom: '2027-03-02',
      dateTo: '2027-03-01',
    });
    expect(errors).toEqual({ dateTo: "The date range can't end before it starts" });
  });

  test('removing every criterion gives the empty filter', () => {
    const filter = {
      ...EMPTY_FILTER,
      formats: ['card', 'zine'],
      overdueOnly: true,
      series: 'Coast',
      dateTo: TODAY,
    };
    expect(listFilterCriteria(filter).reduce(removeFilterCriterion, filter)).toEqual(EMPTY_FILTER);
  });
});

describe('findActiveCollection', () => {
  const collections = [
    buildCollection('First', { formats: ['card', 'zine'] }),
    buildCollection('Second', { formats: ['card', 'zine'] }),
  ];
  const filter = { ...EMPTY_FILTER, formats: ['zine', 'card'] };

  test('ignores the order of values', () => {
    expect(findActiveCollection(collections, filter, undefined).name).toBe('First');
  });

  test('prefers the chosen one of two equal collections', () => {
    expect(findActiveCollection(collections, filter, collections[1].id).name).toBe('Second');
  });
});
