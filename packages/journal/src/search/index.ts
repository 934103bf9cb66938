export * from './collections';
export * from './findProjects';
export {
  EMPTY_FILTER,
  filterFormSchema,
  hasCriteria,
  listFilterCriteria,
  removeFilterCriterion,
  type FilterCriterion,
} from './projectFilter';
