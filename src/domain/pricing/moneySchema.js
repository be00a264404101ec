import { string } from 'yup';

import { getCurrencyDecimalCount, parseMoney } from './money';

function getMoneyErrorMessage(errorCode, currency) {
  const decimalCount = getCurrencyDecimalCount(currency);
  switch (errorCode) {
    case 'negative':
      return "A price can't be negative";
    case 'tooLarge':
      return 'This price is too large';
    case 'tooManyDecimals':
      return decimalCount === 0
        ? 'Enter a whole amount'
        : `Use at most ${decimalCount} decimals`;
    default:
      return "Can't read this price";
  }
}

/** Creates the yup rule for a price field's text. An empty field is valid. */
export function createMoneySchema(currency) {
  return string().test('money', (text, context) => {
    const { errorCode } = parseMoney(text, currency);
    if (!errorCode || errorCode === 'empty') {
      return true;
    }
    return context.createError({
      message: getMoneyErrorMessage(errorCode, currency),
    });
  });
}
