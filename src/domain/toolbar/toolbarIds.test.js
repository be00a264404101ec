import { insertToolId, listValidToolIds, moveToolId } from './toolbarIds';

const EIGHT_IDS = [...'abcdefgh'];

test('an unknown stored id is ignored', () => {
  expect(listValidToolIds(['b', 'retired', 'a'], EIGHT_IDS)).toEqual([
    'b',
    'a',
  ]);
});

test('a repeated stored id is ignored', () => {
  expect(listValidToolIds(['b', 'a', 'b'], EIGHT_IDS)).toEqual(['b', 'a']);
});

test('a ninth tool is not added', () => {
  expect(insertToolId(EIGHT_IDS, 'i')).toEqual(EIGHT_IDS);
});

test('a tool is not added twice', () => {
  expect(insertToolId(['a'], 'a')).toEqual(['a']);
});

test('a tool of a full toolbar moves to the given index', () => {
  expect(moveToolId(EIGHT_IDS, 'a', 2)).toEqual([...'bcadefgh']);
});
