import { parseColor } from './finishes';

it.each(['#FF3300', '#ff330080', '#f30', '#F308'])('parses %s', hexColor => {
  expect(parseColor(hexColor)).toEqual([1, 0.2, 0]);
});
