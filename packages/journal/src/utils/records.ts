import { getNameKey } from '../text/normalize';

interface Identified {
  id: string;
}

export function findById<T extends Identified>(records: readonly T[], id: string | undefined): T | undefined {
  return records.find((record) => record.id === id);
}

/** Ignores letter case and spacing. */
export function findByName<T extends { name: string }>(records: readonly T[], name: string): T | undefined {
  const nameKey = getNameKey(name);
  return records.find((record) => getNameKey(record.name) === nameKey);
}

/** Replaces the record with `id`. Every other record keeps its object identity. */
export function updateById<T extends Identified>(
  records: readonly T[],
  id: string,
  update: (record: T) => T,
): T[] {
  return records.map((record) => (record.id === id ? update(record) : record));
}

export function removeById<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
