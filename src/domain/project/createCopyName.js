import { MAX_NAME_LENGTH } from '../../constants/limits';

const COPY_SUFFIX = / \(copy(?: \d+)?\)$/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns "Name (copy)", "Name (copy 2)" and so on: the first that is not in `existingNames`. */
export function createCopyName(name, existingNames) {
  const takenNames = new Set(existingNames.map(text => text.toLowerCase()));
  const baseName = name.replace(COPY_SUFFIX, '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const prefix = baseName
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE, '')
      .trimEnd();
    if (!takenNames.has((prefix + suffix).toLowerCase())) {
      return prefix + suffix;
    }
  }
}
