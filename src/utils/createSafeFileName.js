// Reserved by Windows, iOS or Android file systems, or special in a file URI.
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#[\]^`{}\x00-\x1f\x7f]/g;
// 60 characters of 4 UTF-8 bytes and an extension fit the 255-byte limit.
const MAX_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Seamline';

/** Returns `name` as a file name that is valid on any phone or computer. */
export function createSafeFileName(name, extension) {
  const cleaned = name.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...cleaned]
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_NAME}.${extension}`;
}
