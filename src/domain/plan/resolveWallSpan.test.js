import { resolveWallSpan } from './resolveWallSpan';

const createSegment = (lengthMm, chordMm = lengthMm) => ({
  wall: { lengthMm },
  chordMm,
});

test('an offset from the end is converted to one from the start', () => {
  expect(
    resolveWallSpan(createSegment(4000), {
      offsetMm: 500,
      widthMm: 800,
      isFromEnd: true,
    }),
  ).toEqual({ offsetMm: 2700, widthMm: 800 });
});

test('a span without an offset is centered', () => {
  expect(
    resolveWallSpan(createSegment(4000), { offsetMm: null, widthMm: 800 })
      .offsetMm,
  ).toBe(1600);
});

test('an opening as wide as a shortened wall was measured fills that wall', () => {
  expect(
    resolveWallSpan(createSegment(4000, 3990), { offsetMm: 0, widthMm: 4000 }),
  ).toEqual({ offsetMm: 0, widthMm: 3990 });
});

test('a span that passes the measured length is not trimmed', () => {
  expect(
    resolveWallSpan(createSegment(4000, 3990), { offsetMm: 0, widthMm: 4020 })
      .widthMm,
  ).toBe(4020);
});

test('a door in the far corner of a shortened wall keeps its width', () => {
  expect(
    resolveWallSpan(createSegment(4000, 3990), {
      offsetMm: 3200,
      widthMm: 800,
    }),
  ).toEqual({ offsetMm: 3190, widthMm: 800 });
});
