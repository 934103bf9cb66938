import { createColorInk } from '@print-studio/journal';
import risoColors from 'riso-colors';

// The drums that most studios have, shown before the rest.
const COMMON_DRUM_NAMES = new Set([
  'Black',
  'Blue',
  'Bright Red',
  'Fluorescent Orange',
  'Fluorescent Pink',
  'Green',
  'Teal',
  'Yellow',
]);

/** Identified by name, because some drum colours share a hex value. */
export const RISO_INKS = risoColors
  .map(({ name, hex }) => ({ name, ink: createColorInk(hex.toUpperCase(), name) }))
  .sort(
    (left, right) => Number(COMMON_DRUM_NAMES.has(right.name)) - Number(COMMON_DRUM_NAMES.has(left.name)),
  );
