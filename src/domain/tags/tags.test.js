import { countProjectsByTagId, createTag, mergeTags, sortTags } from './tags';

const retail = { id: 'retail', label: 'Retail', tone: 'blue' };

test('a new tag takes a color that no other tag has', () => {
  expect(createTag('Booked', [retail]).tone).toBe('amber');
});

test('tags sort by label regardless of case', () => {
  const tags = [retail, { label: 'booked' }, { label: 'Quote' }];

  expect(sortTags(tags).map(tag => tag.label)).toEqual([
    'booked',
    'Quote',
    'Retail',
  ]);
});

test('counts the projects that carry each tag', () => {
  const counts = countProjectsByTagId([
    { tagIds: ['a', 'b'] },
    { tagIds: ['a'] },
  ]);

  expect(Object.fromEntries(counts)).toEqual({ a: 2, b: 1 });
});

test('merging maps an incoming tag to the local tag with its label', () => {
  const merged = mergeTags(
    [retail],
    [{ id: 'x', label: 'RETAIL', tone: 'pink' }],
  );

  expect(merged.tags).toEqual([retail]);
  expect(merged.localIdByIncomingId.get('x')).toBe('retail');
});

test('merging adds a tag with a new label even when its id is taken', () => {
  const merged = mergeTags([retail], [{ ...retail, label: 'Trade' }]);

  expect(new Set(merged.tags.map(tag => tag.id)).size).toBe(2);
});
