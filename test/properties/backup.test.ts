import { findIntegrityError, journalSchema, parseBackup } from '@print-studio/journal';
import { encodeJournal } from '@print-studio/storage';
import fc from 'fast-check';
import * as v from 'valibot';
import { buildJournal, context } from '../builders';
import fixture from '../fixtures/journal-v1.json';
import { decodeChunks } from '../standIns/memoryBackupTransfer';
import { createStepsArbitrary, toJournalChange } from './journalChanges';

const fixtureText = JSON.stringify(fixture);

function listFieldLocations(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...listFieldLocations(parent[key])]);
}

function expectRefusedOrValid(text) {
  const result = parseBackup(text);
  if (result.isValid) {
    expect(v.parse(journalSchema, result.journal)).toEqual(result.journal);
    expect(findIntegrityError(result.journal)).toBeUndefined();
  } else {
    expect(result.message).toMatch(/^(This |.+: )/s);
    expect(result.message).not.toMatch(/undefined|Invalid |\[object/);
  }
}

test('any journal that the app can reach exports and imports unchanged', () => {
  const property = fc.property(createStepsArbitrary(), (steps) => {
    const journal = steps.reduce((current, step) => toJournalChange(step)(current, context), buildJournal());
    expect(parseBackup(decodeChunks(encodeJournal(journal)))).toEqual({ isValid: true, journal });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a backup with any field replaced or removed is refused with a cause or imported valid', () => {
  const fixtureValues = listFieldLocations(fixture).map(({ parent, key }) => parent[key]);
  const replacement = fc.oneof(
    fc.constant(undefined),
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(...fixtureValues),
  );
  const property = fc.property(fc.nat(fixtureValues.length - 1), replacement, (locationIndex, value) => {
    const document = JSON.parse(fixtureText);
    const { parent, key } = listFieldLocations(document)[locationIndex];
    parent[key] = value;
    expectRefusedOrValid(JSON.stringify(document));
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('a backup with any characters replaced is refused with a cause or imported valid', () => {
  const property = fc.property(
    fc.nat(fixtureText.length),
    fc.nat(3),
    fc.string({ maxLength: 3 }),
    (startIndex, removedLength, insertedText) => {
      expectRefusedOrValid(
        fixtureText.slice(0, startIndex) + insertedText + fixtureText.slice(startIndex + removedLength),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
