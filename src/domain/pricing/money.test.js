import { formatMoney, multiplyMoney, parseMoney, toMoneyText } from './money';

test.each([
  ['3.49', 'USD', 349],
  ['3,49', 'EUR', 349],
  ['$1,200', 'USD', 120000],
  ['1.234,50 €', 'EUR', 123450],
  ['19.99 USD', 'USD', 1999],
  ['1,200', 'JPY', 1200],
  ['15.000', 'CLP', 15000],
  ['1,200', 'KWD', 1200],
  ['0', 'USD', 0],
  ['1.15', 'USD', 115],
])('reads %s in %s as %d minor units', (text, currency, amountMinor) => {
  expect(parseMoney(text, currency)).toEqual({ amountMinor });
});

test.each([
  ['', 'USD', 'empty'],
  ['-5', 'USD', 'negative'],
  ['3.495', 'USD', 'tooManyDecimals'],
  ['1.200', 'EUR', 'tooManyDecimals'],
  ['3.5', 'JPY', 'tooManyDecimals'],
  ['5 €', 'USD', 'unreadable'],
  ['99999999999', 'USD', 'tooLarge'],
])('refuses %j in %s as %s', (text, currency, errorCode) => {
  expect(parseMoney(text, currency)).toEqual({ errorCode });
});

test.each([
  ['USD', '12.34'],
  ['JPY', '1234'],
  ['KWD', '1.234'],
])('writes 1234 minor units of %s as %s', (currency, expected) => {
  expect(toMoneyText(1234, currency)).toBe(expected);
});

test('formats minor units as major units', () => {
  expect(formatMoney(1234, 'USD')).toMatch(/12[.,]34/);
});

test('rounds half a cent up despite floating-point error', () => {
  expect(multiplyMoney(50, 1.15)).toBe(58);
});
