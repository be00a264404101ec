import {
  appendDigit,
  appendFraction,
  appendUnit,
  removeLastKey,
} from './keypadText';

test('a digit after feet starts the inches', () => {
  expect(appendDigit("12'", '6')).toBe("12' 6");
});

test('a unit needs a number before it', () => {
  expect(appendUnit('', 'cm')).toBe('');
});

test.each([
  ['510 m', 'cm', '510 cm'],
  ["150'", '"', '150"'],
])('a second unit after %s replaces the first', (text, unit, expected) => {
  expect(appendUnit(text, unit)).toBe(expected);
});

test.each([
  ["12' 6", `12' 6 1/2"`],
  [`12' 6"`, `12' 6 1/2"`],
  [`12' 6 1/4"`, `12' 6 1/2"`],
  ["5'", `5' 1/2"`],
  ['', '1/2"'],
])('a half after "%s" is half an inch', (text, expected) => {
  expect(appendFraction(text, '1/2')).toBe(expected);
});

test.each([
  [`12' 6 1/2"`, "12' 6"],
  ["12' 6", "12'"],
  ['510 cm', '510'],
  ['', ''],
])('backspace removes the last key of "%s"', (text, expected) => {
  expect(removeLastKey(text)).toBe(expected);
});
