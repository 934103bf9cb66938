import { formatInteger, roundTo } from '@print-studio/journal';

const MAX_LISTED_NAMES = 5;

/** `noun` must form its plural with "s". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a fraction from 0 to 1, and `undefined` as a dash. */
export function formatPercent(fraction: number | undefined, maxDecimalPlaces: number = 0): string {
  return fraction === undefined ? '—' : `${roundTo(fraction * 100, maxDecimalPlaces)}%`;
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAMES;
  return omittedCount > 0 ? `${listedNames} and ${formatInteger(omittedCount)} more` : listedNames;
}
