import { paginateBlocks } from './paginateBlocks';

const createBlock = (content, heightPx, options) => ({
  content,
  heightPx,
  ...options,
});
const listContents = blocks =>
  paginateBlocks(blocks, 100).map(page => page.map(block => block.content));

test('a block that does not fit moves whole to the next page', () => {
  expect(listContents([createBlock('a', 60), createBlock('b', 41)])).toEqual([
    ['a'],
    ['b'],
  ]);
});

test('a heading moves with the block that follows it', () => {
  const heading = createBlock('heading', 10, { isKeptWithNext: true });
  expect(
    listContents([createBlock('a', 80), heading, createBlock('b', 20)]),
  ).toEqual([['a'], ['heading', 'b']]);
});

test('kept blocks that exceed a page continue on the next', () => {
  const kept = createBlock('a', 60, { isKeptWithNext: true });
  expect(listContents([kept, createBlock('b', 60)])).toEqual([['a'], ['b']]);
});

test('a row that starts a page gets its table header', () => {
  const options = { createRepeatedHeader: () => createBlock('header', 10) };
  expect(
    listContents([
      createBlock('a', 90, options),
      createBlock('b', 20, options),
    ])[1],
  ).toEqual(['header', 'b']);
});

test('a gap is dropped at the top of a page', () => {
  const blocks = [createBlock('a', 90), createBlock('b', 10, { gapPx: 5 })];
  expect(paginateBlocks(blocks, 100)[1][0].gapPx).toBe(0);
});

test('a growable block gets the height that the rest of its page leaves', () => {
  const diagram = { heightPx: 30, render: maxHeightPx => maxHeightPx };
  expect(listContents([diagram, createBlock('terms', 25)])).toEqual([
    [75, 'terms'],
  ]);
});
