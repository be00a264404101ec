import { MAX_TAG_LABEL_LENGTH } from '../../constants/limits';

/** Returns `label` as it is stored: composed, trimmed, with single spaces. */
export function cleanTagLabel(label) {
  return label.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Labels with equal keys differ only in letter case, spacing or Unicode form. */
export function getTagLabelKey(label) {
  // The round trip through upper case folds ß to ss and ς to σ.
  return cleanTagLabel(label.normalize('NFKC')).toUpperCase().toLowerCase();
}

export function findTagByLabel(tags, label) {
  const labelKey = getTagLabelKey(label);
  return tags.find(tag => getTagLabelKey(tag.label) === labelKey) ?? null;
}

/** Returns the message for an unusable `label`, or null. `tagId` is the tag being renamed. */
export function validateTagLabel(label, { tags, tagId = null }) {
  const { length } = cleanTagLabel(label);
  if (length === 0) {
    return 'Enter a tag name';
  }
  if (length > MAX_TAG_LABEL_LENGTH) {
    return `Use ${MAX_TAG_LABEL_LENGTH} characters or fewer`;
  }
  const existingTag = findTagByLabel(tags, label);
  return existingTag && existingTag.id !== tagId
    ? `You already have a tag named “${existingTag.label}”`
    : null;
}
