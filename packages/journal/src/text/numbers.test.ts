import { formatInteger, parseDecimal, parseInteger } from './numbers';

test.each(['12.5', '12,5', '12 1/2', '12½', '12 ½', ' 12.50 ', '25/2', '１２.５'])(
  'parseDecimal reads %p as 12.5',
  (text) => {
    expect(parseDecimal(text)).toEqual({ value: 12.5 });
  },
);

test.each([
  ['.5', 0.5],
  ['0,125', 0.125],
  ['¾', 0.75],
  ['1/3', 0.3333],
])('parseDecimal reads %p as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test('parseDecimal names both readings of "1,000"', () => {
  expect(parseDecimal('1,000')).toEqual({ error: '“1,000” could mean 1000 or 1. Type one of those' });
});

test.each(['', 'abc', '1/0', '1e3', '0x10', '1.2.3', 'Infinity'])('parseDecimal rejects %p', (text) => {
  expect(parseDecimal(text)).toHaveProperty('error');
});

test.each(['1000', ' 1000 ', '1,000', '1.000', '1 000'])('parseInteger reads %p as 1000', (text) => {
  expect(parseInteger(text)).toEqual({ value: 1000 });
});

test.each(['', '2.5', '2,5', 'ten', '1e3'])('parseInteger rejects %p', (text) => {
  expect(parseInteger(text)).toEqual({ error: 'Enter a whole number' });
});

test('formatInteger groups thousands', () => {
  expect([999, 5000, 1234567].map(formatInteger)).toEqual(['999', '5,000', '1,234,567']);
});
