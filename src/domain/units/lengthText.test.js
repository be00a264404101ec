import { resolveLengthText, toLengthText } from './lengthText';

const OPTIONS = { units: 'metric', lengthKind: 'room' };

test('keeps the stored length when its rounded text is unchanged', () => {
  const text = toLengthText(3657.6, OPTIONS);
  expect(resolveLengthText(text, 3657.6, OPTIONS)).toBe(3657.6);
});

test('parses changed text', () => {
  expect(resolveLengthText('4', 3657.6, OPTIONS)).toBe(4000);
});

test('resolves an empty field to null', () => {
  expect(resolveLengthText('', 3657.6, OPTIONS)).toBeNull();
});
