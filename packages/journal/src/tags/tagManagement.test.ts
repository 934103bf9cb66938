import { buildCollection, buildJournal, buildProject, buildTag } from '@print-studio/test/builders';
import { deleteTag, listTagUsage, mergeTags, renameTag } from './tagManagement';
import { addTagName } from './tagNames';

const [sea, coast] = [buildTag('Sea'), buildTag('Coast')];
const journal = buildJournal({
  tags: [sea, coast],
  projects: [buildProject({ tagIds: [sea.id] }), buildProject({ tagIds: [sea.id, coast.id] })],
  collections: [buildCollection('Sea prints', { tagIds: [sea.id] })],
});

function listTagIds({ projects, collections }) {
  return [...projects, ...collections.map((collection) => collection.filter)].map((record) => record.tagIds);
}

test('usage is listed by tag name', () => {
  const counts = listTagUsage(journal).map(({ tag, projects, collections }) => [
    tag.name,
    projects.length,
    collections.length,
  ]);
  expect(counts).toEqual([
    ['Coast', 1, 0],
    ['Sea', 2, 1],
  ]);
});

test('deleting a tag removes it from projects and collections', () => {
  expect(listTagIds(deleteTag(journal, sea.id))).toEqual([[], [coast.id], []]);
});

test('merging moves projects and collections to the other tag, once each', () => {
  expect(listTagIds(mergeTags(journal, sea.id, coast.id))).toEqual([[coast.id], [coast.id], [coast.id]]);
});

test('a tag can be renamed to another spelling of its own name', () => {
  expect(renameTag(journal, sea.id, 'SEA').tags[0].name).toBe('SEA');
});

test("a tag cannot take another tag's name", () => {
  expect(() => renameTag(journal, sea.id, 'coast')).toThrow('Another tag');
});

test('a form does not add the same tag twice', () => {
  expect(addTagName(['Moths'], ' MOTHS', []).output).toEqual(['Moths']);
});
