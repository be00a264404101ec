import { parseNumber } from '../units/parseNumber';

const MAX_AMOUNT_MINOR = 1e11;
const THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;
// Includes Arabic-Indic digits, their decimal separator and direction marks.
const DIGITS_AND_SEPARATORS = /[\d\s.,\u0660-\u066b\u06f0-\u06f9\u200e\u200f]/g;
const formatsByCurrency = new Map();

/** Creating a formatter and resolving its options both call into the platform. */
function getFormat(currency) {
  if (!formatsByCurrency.has(currency)) {
    const formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
    });
    const decimalCount = formatter.resolvedOptions().maximumFractionDigits ?? 2;
    formatsByCurrency.set(currency, { formatter, decimalCount });
  }
  return formatsByCurrency.get(currency);
}

/** Returns the digits of the currency's minor unit: 0 (JPY), 2 or 3 (KWD). */
export function getCurrencyDecimalCount(currency) {
  return getFormat(currency).decimalCount;
}

function toMajorUnits(amountMinor, currency) {
  return amountMinor / 10 ** getCurrencyDecimalCount(currency);
}

/** Formats integer minor units in the device's locale: `$1,234.50`. */
export function formatMoney(amountMinor, currency) {
  return getFormat(currency).formatter.format(
    toMajorUnits(amountMinor, currency),
  );
}

export function getCurrencySymbol(currency) {
  return (
    formatMoney(0, currency).replace(DIGITS_AND_SEPARATORS, '') || currency
  );
}

/** Returns the initial text of a price field; empty for a null amount. */
export function toMoneyText(amountMinor, currency) {
  if (amountMinor === null) {
    return '';
  }
  const decimalCount = getCurrencyDecimalCount(currency);
  return toMajorUnits(amountMinor, currency).toFixed(decimalCount);
}

/**
 * Parses a typed price, with or without the currency's symbol or code.
 *
 * @returns {{amountMinor: number} | {errorCode: string}}
 */
export function parseMoney(text, currency) {
  const decimalCount = getCurrencyDecimalCount(currency);
  const numberText = (text ?? '')
    .replace(getCurrencySymbol(currency), '')
    .replace(currency, '')
    .trim();
  const separator = decimalCount < 3 && THOUSANDS.exec(numberText)?.[1];
  // "1.200" is 1200 in Germany and 1.20 elsewhere, so neither is assumed.
  if (separator === '.' && decimalCount > 0) {
    return { errorCode: 'tooManyDecimals' };
  }
  const { value, errorCode } = parseNumber(
    separator ? numberText.replace(separator, '') : numberText,
  );
  if (errorCode) {
    return { errorCode };
  }
  const exactMinor = value * 10 ** decimalCount;
  const amountMinor = Math.round(exactMinor);
  if (amountMinor >= MAX_AMOUNT_MINOR) {
    return { errorCode: 'tooLarge' };
  }
  return Math.abs(exactMinor - amountMinor) < 1e-4
    ? { amountMinor }
    : { errorCode: 'tooManyDecimals' };
}

/** Multiplies minor units and rounds half up, ignoring floating-point error. */
export function multiplyMoney(amountMinor, factor) {
  return Math.round(amountMinor * factor + 1e-6);
}
