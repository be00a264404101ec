import { createTestImage } from '../../../test/createTestImage';
import { runToEnd } from '../../utils/runInSlices';
import { cropToModel, encodeBmp } from './snapshotImage';

it.each([
  ['black', () => 0],
  ['a smooth backdrop', x => 217 + x / 4],
])('treats %s as blank', (name, getValue) => {
  expect(cropToModel(createTestImage(100, 100, getValue))).toBeNull();
});

it('keeps the model and a margin of 8% of the width', () => {
  const image = createTestImage(100, 300, (x, y) =>
    x > 50 && y >= 140 && y <= 210 ? 40 : 240,
  );
  expect(cropToModel(image).heightPx).toBe(71 + 2 * 8);
});

it('encodes BMP rows as blue, green and red, padded to four bytes', () => {
  const bytes = runToEnd(
    encodeBmp({
      widthPx: 1,
      heightPx: 2,
      pixels: [1, 2, 3, 255, 4, 5, 6, 255],
    }),
  );
  expect([...bytes.subarray(54)]).toEqual([3, 2, 1, 0, 6, 5, 4, 0]);
});
