import fc from 'fast-check';

import { formatLength } from './formatLength';
import { parseLength } from './parseLength';

const IMPERIAL_ROOM = { units: 'imperial', lengthKind: 'room' };
const IMPERIAL_DETAIL = { units: 'imperial', lengthKind: 'detail' };
const METRIC_ROOM = { units: 'metric', lengthKind: 'room' };
const METRIC_DETAIL = { units: 'metric', lengthKind: 'detail' };

test.each([
  [`10'6"`, 3200.4],
  [`10'-6"`, 3200.4],
  ['12’6”', 3810],
  ['12′ 6″', 3810],
  [`12'6''`, 3810],
  [`12'6`, 3810],
  [`12' 6½"`, 3822.7],
  [`12' 6-1/2"`, 3822.7],
  [`6'5 1/4"`, 1962.15],
  [`5' 3/4"`, 1543.05],
  ['12 6 1/2', 3822.7],
  ['12-6', 3810],
  ['12', 3657.6],
  ['12.5', 3810],
  ['12 1/2', 3810],
  ['12 FT 6 IN', 3810],
  ['12 ft. 6 in.', 3810],
  ['12 feet, 6 inches', 3810],
  ['150"', 3810],
  ['4 yd', 3657.6],
  ['3.2m', 3200],
])('reads %s as %d mm in an imperial room', (text, lengthMm) => {
  expect(parseLength(text, IMPERIAL_ROOM)).toEqual({ lengthMm });
});

test.each([
  ['¾"', 19.05],
  ['7.5', 190.5],
  ['7 1/2', 190.5],
  ['7,125', 180.975],
  [`3'`, 914.4],
])('reads %s as %d mm in an imperial detail', (text, lengthMm) => {
  expect(parseLength(text, IMPERIAL_DETAIL)).toEqual({ lengthMm });
});

test.each([
  ['9,8', 9800],
  ['3215', 3215],
  ['3.215', 3215],
  ['3,215', 3215],
  ['3 215', 3215],
  ['3,215 mm', 3215],
  ['3,215 m', 3215],
  ['60,000', 60000],
  ['49.9', 49900],
  ['50', 50],
  ['510 cm', 5100],
  [' 4 M ', 4000],
  ['3m20', 3200],
  ['3 metres 20 cm', 3200],
  ['.9', 900],
  [`12'`, 3657.6],
])('reads %s as %d mm in a metric room', (text, lengthMm) => {
  expect(parseLength(text, METRIC_ROOM)).toEqual({ lengthMm });
});

test.each([
  ['25', 25],
  ['1,200', 1200],
  ['457,2', 457.2],
])('reads %s as %d mm in a metric detail', (text, lengthMm) => {
  expect(parseLength(text, METRIC_DETAIL)).toEqual({ lengthMm });
});

test.each([
  ['', 'empty'],
  ['-3', 'negative'],
  ['-½', 'negative'],
  ['1/0"', 'invalidFraction'],
  ['61/2"', 'invalidFraction'],
  ['3..2', 'unreadable'],
  ['12 apples', 'unreadable'],
  [`6" 12'`, 'unreadable'],
  [`12' 3'`, 'unreadable'],
  [`12' 66`, 'unreadable'],
  [`3 m 6"`, 'unreadable'],
  ['3m5', 'unreadable'],
  ['12-', 'unreadable'],
  ['1e3', 'unreadable'],
  ['1 2 3', 'unreadable'],
  ['.', 'unreadable'],
  [`'`, 'unreadable'],
])('refuses %j as %s', (text, errorCode) => {
  expect(parseLength(text, IMPERIAL_ROOM)).toEqual({ errorCode });
});

test.each([
  [IMPERIAL_ROOM, 25.4 / 16],
  [IMPERIAL_DETAIL, 25.4 / 16],
  [METRIC_ROOM, 0.5],
  [METRIC_DETAIL, 0.5],
])('reads back every formatted length with %j', (options, toleranceMm) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e6 }), tenthCount => {
      const text = formatLength(tenthCount / 10, options.units);
      const { lengthMm } = parseLength(text, options);
      return Math.abs(lengthMm - tenthCount / 10) <= toleranceMm + 1e-6;
    }),
    { seed: 1, numRuns: 500 },
  );
});
