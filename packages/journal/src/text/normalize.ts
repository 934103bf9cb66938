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
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

// Cached per character, because Unicode normalisation is a slow native call on Hermes.
const searchTextByCharacter = new Map(Object.entries(SEARCH_EQUIVALENTS));

function normalizeCharacter(character: string): string {
  let searchText = searchTextByCharacter.get(character);
  if (searchText === undefined) {
    const baseLetter = character.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
    searchText = SEARCH_EQUIVALENTS[baseLetter] ?? baseLetter;
    searchTextByCharacter.set(character, searchText);
  }
  return searchText;
}

/** Removes letter case and accents: `Grün` becomes `grun`. */
export function normalizeForSearch(text: string): string {
  return text.replace(NON_ASCII_CHARACTERS, normalizeCharacter).toLowerCase();
}

/** Returns the key under which two names are equal: case and spacing are ignored, accents are not. */
export function getNameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toUpperCase().normalize('NFC');
}

/** Counts code points, so that an emoji is one character and not two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
