import { computeBoxCount } from './computeBoxCount';

test.each([
  [25000000, 500, 500, 10, 10, 11],
  [7432243.2, 304.8, 304.8, 12, 10, 8],
  [25810000, 1380, 195, 8, 5, 13],
])(
  '%d mm² of %d × %d mm, %d a box, with %d%% waste is %d boxes',
  (areaMm2, unitLenMm, unitWidMm, unitsPerBox, wastePct, expected) => {
    expect(
      computeBoxCount(areaMm2, { unitLenMm, unitWidMm, unitsPerBox, wastePct }),
    ).toBe(expected);
  },
);
