export * from './tagManagement';
export { addTagName, getTagsByIds, listTagSuggestions } from './tagNames';
