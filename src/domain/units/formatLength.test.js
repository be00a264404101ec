import {
  formatCutLength,
  formatDetailLength,
  formatLength,
  formatRollLength,
  formatRollWidth,
} from './formatLength';

test.each([
  [3215, 'metric', '3215 mm'],
  [914.3746, 'imperial', `3' 0"`],
  [3822.7, 'imperial', `12' 6 1/2"`],
  [190.5, 'imperial', '7 1/2"'],
  [19.05, 'imperial', '3/4"'],
  [0, 'imperial', '0"'],
  [-12.7, 'imperial', '-1/2"'],
])('formats %d mm in %s as %s', (lengthMm, units, expected) => {
  expect(formatLength(lengthMm, units)).toBe(expected);
});

test('rounds a cut length up', () => {
  expect(formatCutLength(4075.1, 'metric')).toBe('4076 mm');
  expect(formatCutLength(3658, 'imperial')).toBe(`12' 0 1/8"`);
});

test('leaves an exact cut length unchanged', () => {
  expect(formatCutLength(457.2 * 10, 'imperial')).toBe(`15' 0"`);
});

test('formats an imperial detail without feet', () => {
  expect(formatDetailLength(1219.2, 'imperial')).toBe('48"');
});

test.each([
  [3657.6, 'imperial', `12'`],
  [4013.2, 'imperial', `13' 2"`],
  [4000, 'metric', '4 m'],
])('names a roll of %d mm in %s as %s', (widthMm, units, expected) => {
  expect(formatRollWidth(widthMm, units)).toBe(expected);
});

test.each([
  [647391, 'metric', '647.40 m'],
  [16150, 'metric', '16.15 m'],
  [3658, 'imperial', `12' 0 1/8"`],
])(
  'a roll length of %d mm rounds up in %s to %s',
  (lengthMm, units, expected) => {
    expect(formatRollLength(lengthMm, units)).toBe(expected);
  },
);
