const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function toDecimalNotation(text) {
  if (PLAIN_NUMBER.test(text)) {
    return text.replace(',', '.');
  }
  const match = GROUPED_NUMBER.exec(text);
  return match && `${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`;
}

/**
 * Parses a non-negative number with a decimal point or comma and optional
 * digit grouping. A single separator is the decimal separator: "8,875" is 8.875.
 *
 * @returns {{value: number} | {errorCode: 'empty' | 'negative' | 'unreadable'}}
 */
export function parseNumber(text) {
  const normalizedText = (text ?? '').replace(/\s+/g, ' ').trim();
  if (normalizedText === '') {
    return { errorCode: 'empty' };
  }
  if (/^[-−–] ?[\d.,]/.test(normalizedText)) {
    return { errorCode: 'negative' };
  }
  const value = Number(toDecimalNotation(normalizedText) ?? NaN);
  return Number.isFinite(value) ? { value } : { errorCode: 'unreadable' };
}
