import * as v from 'valibot';
import { isOverdue } from '../projects/dueDates';
import { projectFilterSchema, type Project, type ProjectFilter } from '../schema';
import { getNameKey } from '../text/normalize';
import type { LocalDate } from '../time/dates';

export const EMPTY_FILTER: ProjectFilter = {
  statuses: [],
  formats: [],
  methods: [],
  tagIds: [],
  overdueOnly: false,
  repeatWorthyOnly: false,
};

export const filterFormSchema = v.pipe(
  projectFilterSchema,
  v.forward(
    v.check(
      ({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo,
      "The date range can't end before it starts",
    ),
    ['dateTo'],
  ),
);

function matchesAny<T>(acceptedValues: readonly T[], value: T): boolean {
  return acceptedValues.length === 0 || acceptedValues.includes(value);
}

function matchesDateRange({ printDate }: Project, { dateFrom, dateTo }: ProjectFilter): boolean {
  if (printDate === undefined) return !dateFrom && !dateTo;
  return (!dateFrom || printDate >= dateFrom) && (!dateTo || printDate <= dateTo);
}

/** Values within one criterion mean any; different criteria mean all. */
export function matchesFilter(project: Project, filter: ProjectFilter, today: LocalDate): boolean {
  return (
    matchesAny(filter.statuses, project.status) &&
    matchesAny(filter.formats, project.format) &&
    matchesAny(filter.methods, project.method) &&
    (filter.tagIds.length === 0 || project.tagIds.some((tagId) => filter.tagIds.includes(tagId))) &&
    (!filter.overdueOnly || isOverdue(project, today)) &&
    (!filter.repeatWorthyOnly || project.repeatWorthy) &&
    (!filter.series || getNameKey(project.series ?? '') === getNameKey(filter.series)) &&
    matchesDateRange(project, filter)
  );
}

/** One removable part of a filter. */
export type FilterCriterion = {
  [Field in keyof ProjectFilter]-?: {
    field: Field;
    value: ProjectFilter[Field] extends (infer Item)[] ? Item : NonNullable<ProjectFilter[Field]>;
  };
}[keyof ProjectFilter];

export function listFilterCriteria(filter: ProjectFilter): FilterCriterion[] {
  return Object.entries(filter).flatMap(([field, fieldValue]) => {
    const values = Array.isArray(fieldValue) ? fieldValue : [fieldValue];
    return values.filter(Boolean).map((value) => ({ field, value }) as FilterCriterion);
  });
}

export function hasCriteria(filter: ProjectFilter): boolean {
  return listFilterCriteria(filter).length > 0;
}

export function removeFilterCriterion(
  filter: ProjectFilter,
  { field, value }: FilterCriterion,
): ProjectFilter {
  const fieldValue = filter[field];
  const remainder = Array.isArray(fieldValue)
    ? fieldValue.filter((item) => item !== value)
    : EMPTY_FILTER[field];
  return { ...filter, [field]: remainder };
}

function getFilterKey(filter: ProjectFilter): string {
  return listFilterCriteria(filter)
    .map((criterion) => JSON.stringify(criterion))
    .sort()
    .join();
}

/** Ignores the order in which values were chosen. */
export function areFiltersEqual(left: ProjectFilter, right: ProjectFilter): boolean {
  return getFilterKey(left) === getFilterKey(right);
}
