import fc from 'fast-check';
import { buildJournal, context } from '../builders';
import { createStepsArbitrary, toJournalChange } from './journalChanges';

/** Walks the whole document, so that it needs no knowledge of which fields are references. */
function listDanglingIds(journal) {
  const definedIds = new Set();
  const referencedIds = [];
  JSON.stringify(journal, (key, value) => {
    if (key === 'id') definedIds.add(value);
    if (/Ids?$/.test(key) && value !== undefined) referencedIds.push(...[value].flat());
    return value;
  });
  return referencedIds.filter((id) => !definedIds.has(id));
}

test('no sequence of changes, deletes and merges leaves an id that points at nothing', () => {
  const property = fc.property(createStepsArbitrary(), (steps) => {
    let journal = buildJournal();
    for (const step of steps) {
      journal = toJournalChange(step)(journal, context);
      expect(listDanglingIds(journal)).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

// The encoded-bytes cache and the memoised counts are keyed by object identity.
test('no change mutates the journal that it receives', () => {
  const property = fc.property(createStepsArbitrary(), (steps) => {
    let journal = buildJournal();
    for (const step of steps) {
      const textBefore = JSON.stringify(journal);
      const nextJournal = toJournalChange(step)(journal, context);
      expect(JSON.stringify(journal)).toBe(textBefore);
      journal = nextJournal;
    }
  });
  fc.assert(property, { seed: 2, numRuns: 100 });
});
