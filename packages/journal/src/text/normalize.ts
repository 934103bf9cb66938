const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Characters that Unicode does not decompose, and the quotes that iOS substitutes while typing.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Removes letter case and accents: `Grün` becomes `grun`. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(SEARCH_EQUIVALENT_PATTERN, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}

/** Returns the key under which two names are equal: case and spacing are ignored, accents are not. */
export function getNameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toUpperCase().normalize('NFC');
}

/** Counts code points, so that an emoji is one character and not two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
