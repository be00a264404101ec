import { createLengthSchema, validateLengthText } from './lengthSchema';

const OPTIONS = { units: 'metric', lengthKind: 'detail' };

test.each([
  ['', {}, 'Enter a length'],
  ['', { isOptional: true }, null],
  ['0', {}, 'Must be more than zero'],
  ['0', { minMm: 0 }, null],
  ['99', { minMm: 100 }, 'Must be at least 100 mm'],
  ['601', { maxMm: 600 }, 'Must be at most 600 mm'],
  ['3 7/8"', { units: 'imperial', minMm: 99 }, null],
])('validates %j with %j as %j', (text, limits, expected) => {
  expect(validateLengthText(text, { ...OPTIONS, ...limits })).toBe(expected);
});

test('the yup rule rejects with the field message', () => {
  expect(() => createLengthSchema(OPTIONS).validateSync('3..2')).toThrow(
    "Can't read this length",
  );
});
