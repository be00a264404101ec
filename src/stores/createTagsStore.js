import { createStore } from 'zustand/vanilla';
import { cleanTagLabel } from '../domain/tags/tagLabels';
import { createTag, sortTags } from '../domain/tags/tags';
import { readTags, toTagValues } from '../storage/tagRepository';

/** Labels passed to its actions have passed `validateTagLabel`. */
export function createTagsStore({ storage, projects }) {
  return createStore((set, get) => ({
    /** Sorted by label. */
    tags: [],

    async load() {
      set({ tags: await readTags(storage) });
    },

    saveTags(tags) {
      set({ tags: sortTags(tags) });
      storage.save(toTagValues(get().tags));
    },

    addTag(label) {
      const tag = createTag(label, get().tags);
      get().saveTags([...get().tags, tag]);
      return tag;
    },

    updateTag(tagId, { label, tone }) {
      get().saveTags(
        get().tags.map(tag =>
          tag.id === tagId
            ? { ...tag, label: cleanTagLabel(label), tone }
            : tag,
        ),
      );
    },

    /** Removes the tag from the list and from every project in one write, or rejects. */
    async deleteTag(tagId) {
      const { summaries, commitUpdate } = projects.getState();
      const tags = get().tags.filter(tag => tag.id !== tagId);
      await commitUpdate(
        summaries
          .filter(summary => summary.tagIds.includes(tagId))
          .map(summary => summary.id),
        project => ({
          ...project,
          tagIds: project.tagIds.filter(id => id !== tagId),
        }),
        toTagValues(tags),
      );
      set({ tags });
    },
  }));
}
