import { fitImageSize } from './fitImageSize';

test('scales the longer side down to the limit', () => {
  expect(fitImageSize({ widthPx: 3000, heightPx: 4000 }, 2000)).toEqual({
    widthPx: 1500,
    heightPx: 2000,
  });
});

test('never enlarges an image', () => {
  const size = { widthPx: 300, heightPx: 400 };

  expect(fitImageSize(size, 2000)).toEqual(size);
});
