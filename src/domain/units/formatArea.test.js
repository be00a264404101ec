import { formatArea } from './formatArea';

test.each([
  [12000000, 'metric', '12.00 m²'],
  [4914000, 'metric', '4.92 m²'],
  [11148364.8, 'imperial', '120.00 ft²'],
  [0, 'metric', '0.00 m²'],
])('formats %d mm² in %s as %s', (areaMm2, units, expected) => {
  expect(formatArea(areaMm2, units)).toBe(expected);
});
