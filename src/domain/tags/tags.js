import { createId } from '../../utils/createId';
import { cleanTagLabel, findTagByLabel, getTagLabelKey } from './tagLabels';

/** Keys of `tones` in the theme. A tag keeps the one it is created with. */
export const TAG_TONES = [
  'blue',
  'amber',
  'green',
  'purple',
  'pink',
  'teal',
  'orange',
];

function findLeastUsedTone(tags) {
  const counts = TAG_TONES.map(
    tone => tags.filter(tag => tag.tone === tone).length,
  );
  return TAG_TONES[counts.indexOf(Math.min(...counts))];
}

export function createTag(label, existingTags = []) {
  return {
    id: createId(),
    label: cleanTagLabel(label),
    tone: findLeastUsedTone(existingTags),
  };
}

export function sortTags(tags) {
  return tags
    .map(tag => ({ tag, labelKey: getTagLabelKey(tag.label) }))
    .sort((first, second) => first.labelKey.localeCompare(second.labelKey))
    .map(({ tag }) => tag);
}

/** Returns the tags that `tagIds` name, in that order, skipping unknown ids. */
export function selectTags(tags, tagIds) {
  return tagIds
    .map(tagId => tags.find(tag => tag.id === tagId))
    .filter(Boolean);
}

export function setTagIncluded(tagIds, tagId, isIncluded) {
  const otherIds = tagIds.filter(id => id !== tagId);
  return isIncluded ? [...otherIds, tagId] : otherIds;
}

/** Returns a Map from tag id to the number of `summaries` that carry it. */
export function countProjectsByTagId(summaries) {
  const counts = new Map();
  for (const { tagIds } of summaries) {
    for (const tagId of tagIds) {
      counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
    }
  }
  return counts;
}

/**
 * Adds the `incomingTags` whose labels are new to `tags`. `localIdByIncomingId`
 * maps each incoming id to the id of the tag with that label in the result.
 */
export function mergeTags(tags, incomingTags) {
  const mergedTags = [...tags];
  const localIdByIncomingId = new Map();
  for (const incomingTag of incomingTags) {
    let localTag = findTagByLabel(mergedTags, incomingTag.label);
    if (!localTag) {
      localTag = { ...createTag(incomingTag.label), tone: incomingTag.tone };
      mergedTags.push(localTag);
    }
    localIdByIncomingId.set(incomingTag.id, localTag.id);
  }
  return { tags: sortTags(mergedTags), localIdByIncomingId };
}
