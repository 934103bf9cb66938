/** Orders by code unit, which suits ISO dates. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

// One shared collator: on Hermes, `localeCompare` creates a new one for every comparison.
const nameCollator = new Intl.Collator('en-GB', { numeric: true });

export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return [...records].sort((left, right) => nameCollator.compare(left.name, right.name));
}
