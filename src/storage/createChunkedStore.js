// Android cannot read a value above about 2 MB. A UTF-16 code unit takes at most
// 3 bytes of UTF-8, so a chunk takes at most 1.5 MB.
export const MAX_CHUNK_LENGTH = 500000;
// JSON text never starts with '#', and no other key contains one.
const HEADER = /^#chunks:(\d{1,3})$/;
const CHUNK_KEY_SUFFIX = /#\d+$/;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

const getChunkKey = (key, index) => `${key}#${index}`;

/** Never splits a surrogate pair, whose halves UTF-8 cannot encode. */
function splitText(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    if (HIGH_SURROGATE.test(text.charAt(endIndex - 1))) {
      endIndex -= 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function listChunkedEntries([key, text]) {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [[key, text]];
  }
  const chunks = splitText(text);
  return [
    [key, `#chunks:${chunks.length}`],
    ...chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
  ];
}

/**
 * Wraps `keyValueStore` so that a text of any length can be read back. A long
 * text is written as a header and its chunks in one transaction. Chunks that a
 * shorter text no longer uses stay until their key is removed.
 */
export function createChunkedStore(keyValueStore) {
  async function joinChunks(key, chunkCount) {
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) =>
      getChunkKey(key, index),
    );
    const chunksByKey = await keyValueStore.getMany(chunkKeys);
    const chunks = chunkKeys.map(chunkKey => chunksByKey[chunkKey]);
    return chunks.every(Boolean) ? chunks.join('') : null;
  }

  return {
    /** A text with a missing chunk reads as its header, which no schema accepts. */
    async getMany(keys) {
      const textsByKey = await keyValueStore.getMany(keys);
      for (const key of keys) {
        const header = HEADER.exec(textsByKey[key]);
        if (header) {
          textsByKey[key] =
            (await joinChunks(key, Number(header[1]))) ?? textsByKey[key];
        }
      }
      return textsByKey;
    },

    setMany: textsByKey =>
      keyValueStore.setMany(
        Object.fromEntries(
          Object.entries(textsByKey).flatMap(listChunkedEntries),
        ),
      ),

    async removeMany(keys) {
      const removedKeys = new Set(keys);
      const storedKeys = await keyValueStore.getAllKeys();
      await keyValueStore.removeMany(
        storedKeys.filter(key =>
          removedKeys.has(key.replace(CHUNK_KEY_SUFFIX, '')),
        ),
      );
    },

    async getAllKeys() {
      const storedKeys = await keyValueStore.getAllKeys();
      return storedKeys.filter(key => !CHUNK_KEY_SUFFIX.test(key));
    },
  };
}
