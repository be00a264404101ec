import { createSafeFileName } from './createSafeFileName';

test('replaces reserved characters and keeps letters of any script', () => {
  expect(createSafeFileName('<b>Küche & "Bad"</b> / 1', 'pdf')).toBe(
    'b Küche & Bad b 1.pdf',
  );
});

test('leaves no path segment or leading dot', () => {
  expect(createSafeFileName('../../notes', 'pdf')).toBe('notes.pdf');
});

test('falls back when nothing is left', () => {
  expect(createSafeFileName('???', 'png')).toBe('Seamline.png');
});

test('fits 255 bytes without splitting a character', () => {
  expect(createSafeFileName('🏠'.repeat(80), 'pdf')).toBe(
    `${'🏠'.repeat(60)}.pdf`,
  );
});
