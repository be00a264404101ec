import { memoizeLatest } from './memoize';

const [FIRST, SECOND, THIRD] = [{ id: 1 }, { id: 2 }, { id: 3 }];

function listComputedRecords(records) {
  const compute = jest.fn();
  const getResult = memoizeLatest(compute);
  records.forEach(record => getResult(record));
  return compute.mock.calls.map(([record]) => record);
}

describe('memoizeLatest', () => {
  test('returns the result of the record that is passed', () => {
    const getId = memoizeLatest(record => record.id);
    expect([FIRST, SECOND, FIRST, SECOND].map(getId)).toEqual([1, 2, 1, 2]);
  });

  test('computes two alternating records once each', () => {
    expect(listComputedRecords([FIRST, SECOND, FIRST, SECOND])).toEqual([
      FIRST,
      SECOND,
    ]);
  });

  test('evicts the least recently used of three records', () => {
    expect(listComputedRecords([FIRST, SECOND, THIRD, FIRST])).toEqual([
      FIRST,
      SECOND,
      THIRD,
      FIRST,
    ]);
  });
});
