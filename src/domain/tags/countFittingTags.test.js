import { countFittingTags } from './countFittingTags';

const tags = ['Retail', 'Booked', 'Quote sent'].map(label => ({ label }));

test.each([
  ['all tags in a wide row', 400, 3],
  ['room for the overflow chip', 190, 2],
  ['the first tag in any row', 10, 1],
])('keeps %s', (_, widthPx, expectedCount) => {
  expect(countFittingTags(tags, { widthPx, fontScale: 1 })).toBe(expectedCount);
});
