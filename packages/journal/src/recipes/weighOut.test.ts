import fc from 'fast-check';
import { parseForm } from '../forms/parseForm';
import { batchFormSchema, calculateWeighOut } from './weighOut';

function listAmounts(partsList, batchGrams, column = 'grams') {
  const { rows, decimalPlaces } = calculateWeighOut(
    partsList.map((parts) => ({ name: '', parts })),
    batchGrams,
  );
  return rows.map((row) => row[column].toFixed(decimalPlaces));
}

test('87.2 : 12.4 : 0.4 for 1,000 g reads 872, 996, 1000 on the scale', () => {
  expect(listAmounts([87.2, 12.4, 0.4], 1000, 'scaleReading')).toEqual(['872', '996', '1000']);
});

test('87.2 : 12.4 : 0.4 for 10 g shows 0.04 for the last component', () => {
  expect(listAmounts([87.2, 12.4, 0.4], 10)).toEqual(['8.72', '1.24', '0.04']);
});

test('6 : 2 : 8 for 250 g adds up to 250', () => {
  expect(listAmounts([6, 2, 8], 250)).toEqual(['93.8', '31.2', '125.0']);
});

test('a trace of pigment in a large batch gets a further decimal place', () => {
  expect(listAmounts([998.6, 1.4], 1000)).toEqual(['998.6', '1.4']);
});

test('any mix adds up to its batch exactly, with no amount of zero', () => {
  const partsList = fc.array(fc.double({ min: 0.0001, max: 10_000, noNaN: true }), {
    minLength: 1,
    maxLength: 12,
  });
  const property = fc.property(partsList, fc.integer({ min: 10, max: 10_000_000 }), (parts, centigrams) => {
    const micrograms = listAmounts(parts, centigrams / 100).map((text) => Math.round(Number(text) * 1e6));
    expect(Math.min(...micrograms)).toBeGreaterThan(0);
    expect(micrograms.reduce((sum, amount) => sum + amount)).toBe(centigrams * 1e4);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a batch weight may have a decimal comma and a unit', () => {
  expect(parseForm(batchFormSchema, { grams: '12,5 g' }).output).toEqual({ grams: 12.5 });
});

test('a batch weight of 0 is rejected', () => {
  expect(parseForm(batchFormSchema, { grams: '0' }).errors).toEqual({
    grams: 'Batch weight must be 0.1 to 100,000 g',
  });
});
