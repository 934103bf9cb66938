import { buildJournal, buildProject, buildTag, context } from '@print-studio/test/builders';
import { parseForm } from '../forms/parseForm';
import { createProjectFormValues, projectFormSchema } from './projectForm';
import { addProject, editProject } from './projects';
import { filterSuggestions, listUsedValues } from './suggestions';

function parseProjectForm(overrides = {}) {
  return parseForm(projectFormSchema, {
    ...createProjectFormValues([]),
    title: 'Harbour poster',
    targetEdition: '30',
    ...overrides,
  });
}

test('a title and a target are enough', () => {
  expect(parseProjectForm().isValid).toBe(true);
});

test.each([
  ['title', '   ', 'Title is required'],
  ['title', 'x'.repeat(81), 'Title must be 80 characters or fewer'],
  ['targetEdition', '0', 'Target edition must be 1 to 10,000'],
  ['targetEdition', '10001', 'Target edition must be 1 to 10,000'],
  ['targetEdition', '2.5', 'Enter a whole number'],
  ['pendingTagName', 'x'.repeat(31), 'Tag name must be 30 characters or fewer'],
])('rejects %s=%p', (field, text, message) => {
  expect(parseProjectForm({ [field]: text }).errors).toEqual({ [field]: message });
});

test('an emoji counts as one character of the title', () => {
  expect(parseProjectForm({ title: '🦋'.repeat(80) }).isValid).toBe(true);
});

test('text is trimmed', () => {
  expect(parseProjectForm({ title: ' Moth ', series: '  ' }).output).toMatchObject({
    title: 'Moth',
    series: undefined,
  });
});

test('typing the tag "GRÜN" reuses "Grün"', () => {
  const tag = buildTag('Grün');
  const journal = addProject(
    buildJournal({ tags: [tag] }),
    'id',
    parseProjectForm({ pendingTagName: ' GRÜN ' }).output,
    context,
  );
  expect(journal).toMatchObject({ tags: [tag], projects: [{ tagIds: [tag.id] }] });
});

test('an edit can clear the optional fields', () => {
  const project = buildProject({ printDate: '2027-03-12', series: 'Coast', paperStock: 'Kozo' });
  const journal = editProject(
    buildJournal({ projects: [project] }),
    project.id,
    parseProjectForm().output,
    context,
  );
  expect(journal.projects[0]).toMatchObject({
    printDate: undefined,
    series: undefined,
    paperStock: undefined,
  });
});

test('a print date from a link is ignored unless it is a real date', () => {
  expect(createProjectFormValues([], '2027-02-31').printDate).toBeUndefined();
});

test('used values are listed once, newest first', () => {
  const projects = ['kozo', 'Cotton', undefined, 'Kozo'].map((paperStock) => buildProject({ paperStock }));
  expect(listUsedValues(projects, 'paperStock')).toEqual(['Kozo', 'Cotton']);
});

test('suggestions match the typed text', () => {
  expect(filterSuggestions(['Kozo', 'Cotton rag'], 'RAG', 3)).toEqual(['Cotton rag']);
});
