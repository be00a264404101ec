import { cleanTagLabel, validateTagLabel } from './tagLabels';

const tags = [
  { id: 'cafe', label: 'Café' },
  { id: 'street', label: 'Straße' },
  { id: 'quote', label: 'Quote sent' },
];

test.each([
  ['letter case', 'CAFÉ'],
  ['surrounding spaces', '  Café '],
  ['Unicode form', 'Cafe\u0301'],
  ['full-width letters', 'Ｃafé'],
])('refuses a label that differs only in %s', (_, label) => {
  expect(validateTagLabel(label, { tags })).toBe(
    'You already have a tag named “Café”',
  );
});

test('treats ß and SS as the same letters', () => {
  expect(validateTagLabel('STRASSE', { tags })).toMatch('Straße');
});

test('accepts a label that differs by an accent', () => {
  expect(validateTagLabel('Cafe', { tags })).toBeNull();
});

test('lets a tag change the case of its own label', () => {
  expect(validateTagLabel('CAFÉ', { tags, tagId: 'cafe' })).toBeNull();
});

test('refuses a blank label', () => {
  expect(validateTagLabel('   ', { tags })).toBe('Enter a tag name');
});

test('accepts 30 characters', () => {
  expect(validateTagLabel('a'.repeat(30), { tags })).toBeNull();
});

test('refuses 31 characters', () => {
  expect(validateTagLabel('a'.repeat(31), { tags })).toBe(
    'Use 30 characters or fewer',
  );
});

test('stores a label trimmed and with single spaces', () => {
  expect(cleanTagLabel('  Quote   sent ')).toBe('Quote sent');
});
