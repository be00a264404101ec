import { SCHEMA_VERSION } from '../constants/storage';
import { readAccountRecord } from './records';
import { tagsSchema } from './schemas/tagsSchema';

const TAGS_KEY = 'tags';

export async function readTags(storage) {
  const { tags = [] } = await readAccountRecord(storage, TAGS_KEY, tagsSchema);
  return tags;
}

export const toTagsRecord = tags => ({ schemaVersion: SCHEMA_VERSION, tags });

/** Returns the values by key that store `tags`. */
export const toTagValues = tags => ({ [TAGS_KEY]: toTagsRecord(tags) });
