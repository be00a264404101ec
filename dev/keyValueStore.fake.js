const MAX_VALUE_BYTES = 2 * 2 ** 20;

/** Android refuses to read a row that is larger than its cursor window. */
function assertReadableSize(text) {
  if (
    text?.length > MAX_VALUE_BYTES / 3 &&
    new Blob([text]).size > MAX_VALUE_BYTES
  ) {
    throw new Error('Row too big to fit into CursorWindow');
  }
}

function createMemoryStore() {
  const textsByKey = new Map();
  return {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, textsByKey.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, text]) =>
        textsByKey.set(key, text),
      ),
    removeMany: async keys => keys.forEach(key => textsByKey.delete(key)),
    getAllKeys: async () => [...textsByKey.keys()],
  };
}

/** Adds Android's value limit and write failures to `store`, which is in memory by default. */
export function createFakeKeyValueStore(store = createMemoryStore()) {
  let remainingWriteCount = Infinity;

  async function runWrite(write) {
    if (remainingWriteCount <= 0) {
      throw new Error('Injected write failure: database or disk is full');
    }
    remainingWriteCount -= 1;
    await write();
  }

  return {
    async getMany(keys) {
      const textsByKey = await store.getMany(keys);
      Object.values(textsByKey).forEach(assertReadableSize);
      return textsByKey;
    },
    getAllKeys: () => store.getAllKeys(),
    getItem: async key => (await store.getMany([key]))[key],
    setMany: entries => runWrite(() => store.setMany(entries)),
    setItem: (key, text) => runWrite(() => store.setMany({ [key]: text })),
    removeMany: keys => runWrite(() => store.removeMany(keys)),
    removeItem: key => runWrite(() => store.removeMany([key])),
    controls: {
      setWritesFailing(isFailing) {
        remainingWriteCount = isFailing ? 0 : Infinity;
      },
      failWritesAfter(writeCount) {
        remainingWriteCount = writeCount;
      },
    },
  };
}
