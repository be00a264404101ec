import { filterSummaries } from './filterSummaries';

const summaries = [
  { name: 'Café Zürich', customerName: null, tagIds: ['retail'] },
  {
    name: 'Maple Street',
    customerName: 'Søren’s shop',
    tagIds: ['retail', 'booked'],
  },
  { name: 'Unit (12)', customerName: 'Property manager', tagIds: [] },
];

const listNames = ({ query = '', tagIds = [] }) =>
  filterSummaries(summaries, { query, tagIds }).map(summary => summary.name);

test.each([
  ['ignores case and accents', 'CAFE zurich', ['Café Zürich']],
  ['ignores accents in the query', 'Máple', ['Maple Street']],
  ['matches the customer', 'manager', ['Unit (12)']],
  ['folds letters that have no decomposition', "soren's", ['Maple Street']],
  ['matches words across name and customer', 'shop maple', ['Maple Street']],
  ['treats punctuation as text', '(1', ['Unit (12)']],
  ['does not match a missing customer', 'null', []],
])('search %s', (_, query, expected) => {
  expect(listNames({ query })).toEqual(expected);
});

test('a blank query keeps every project', () => {
  expect(listNames({ query: '  ' })).toHaveLength(3);
});

test('a project must carry all selected tags', () => {
  expect(listNames({ tagIds: ['retail', 'booked'] })).toEqual(['Maple Street']);
});

test('search combines with the tag filter', () => {
  expect(listNames({ query: 'u', tagIds: ['retail'] })).toEqual([
    'Café Zürich',
  ]);
});
