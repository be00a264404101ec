import { createCopyName } from './createCopyName';

test('marks the name as a copy', () => {
  expect(createCopyName('Hall', ['Hall'])).toBe('Hall (copy)');
});

test('numbers a copy whose name is taken', () => {
  expect(createCopyName('Hall', ['Hall', 'hall (Copy)'])).toBe('Hall (copy 2)');
});

test('does not stack suffixes on a copy of a copy', () => {
  expect(createCopyName('Hall (copy)', ['Hall (copy)'])).toBe('Hall (copy 2)');
});

test('shortens an 80-character name to fit', () => {
  expect(createCopyName('a'.repeat(80), [])).toBe(`${'a'.repeat(73)} (copy)`);
});

test('does not split a surrogate pair when shortening', () => {
  expect(createCopyName('🏠'.repeat(40), [])).toBe(`${'🏠'.repeat(36)} (copy)`);
});
