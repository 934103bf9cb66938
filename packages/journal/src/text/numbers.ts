export type NumberParseResult = { value: number } | { error: string };

const PLAIN_INTEGER = /^-?\d+$/;
const GROUPED_INTEGER = /^-?[1-9]\d{0,2}(?:[,.\s]\d{3})+$/;
const DECIMAL = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/\u2044]\s*([1-9]\d*)$/;
const VULGAR_FRACTION = /[\u00bc-\u00be\u2150-\u215e]/;

/** Parses a count. A separator before three digits can only be a thousands separator here. */
export function parseInteger(input: string): NumberParseResult {
  const text = input.normalize('NFKC').trim();
  if (PLAIN_INTEGER.test(text)) return { value: Number(text) };
  if (GROUPED_INTEGER.test(text)) return { value: Number(text.replace(/[,.\s]/g, '')) };
  return { error: 'Enter a whole number' };
}

/** Parses every decimal field. `12.5`, `12,5`, `12 1/2` and `12½` give the same value. */
export function parseDecimal(input: string): NumberParseResult {
  // NFKC expands `½` to `1⁄2`, so it is separated from the whole part first.
  const text = input.replace(VULGAR_FRACTION, ' $&').normalize('NFKC').trim();

  if (AMBIGUOUS_DECIMAL.test(text)) {
    const asInteger = text.replace(',', '');
    const asDecimal = Number(text.replace(',', '.'));
    return { error: `“${text}” could mean ${asInteger} or ${asDecimal}. Type one of those` };
  }
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };

  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    // Rounded so that a third reads 0.3333 when the field is edited again.
    return { value: roundTo(Number(whole) + Number(numerator) / Number(denominator), 4) };
  }
  return { error: 'Enter a number, such as 12.5' };
}

export function roundTo(value: number, decimalPlaces: number): number {
  return Number(value.toFixed(decimalPlaces));
}

/** Formats a whole number with thousands separators: `10,000`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
