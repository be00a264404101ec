const DOCUMENTS_URI = 'file:///documents/';
const TEMPORARY_URI = 'file:///cache/';
const FREE_SPACE_BYTES = 32 * 2 ** 30;

const resolveKey = path => path.replace(DOCUMENTS_URI, '');
const isRelativePath = path => !path.includes(':');

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * An in-memory file system. `bytesByPath` is its backing map, and `onChange`
 * receives each changed path and may return a promise for its persistence.
 */
export function createFakeFiles({
  bytesByPath = new Map(),
  onChange = () => {},
} = {}) {
  let temporaryPathCount = 0;
  let writeCount = 0;
  let failingWriteNumber = null;
  let isFailing = false;
  let isFull = false;

  function checkWrite() {
    writeCount += 1;
    if (isFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    if (isFailing || writeCount === failingWriteNumber) {
      throw new Error('write failed: EIO (I/O error)');
    }
  }

  function getBytes(path) {
    const bytes = bytesByPath.get(resolveKey(path));
    if (!bytes) {
      throw new Error(`open failed: ENOENT (No such file) for path ${path}`);
    }
    return bytes;
  }

  function setBytes(path, bytes) {
    bytesByPath.set(resolveKey(path), bytes);
    return onChange(resolveKey(path));
  }

  async function deleteFile(path) {
    bytesByPath.delete(resolveKey(path));
    await onChange(resolveKey(path));
  }

  async function deleteByPrefix(prefix) {
    const paths = [...bytesByPath.keys()].filter(key => key.startsWith(prefix));
    await Promise.all(paths.map(deleteFile));
  }

  function createTemporaryPath(fileName) {
    temporaryPathCount += 1;
    return `${TEMPORARY_URI}outgoing/${temporaryPathCount}/${fileName}`;
  }

  async function writeBytes(path, bytes) {
    checkWrite();
    await setBytes(path, bytes);
  }

  return {
    getUri: path => (isRelativePath(path) ? DOCUMENTS_URI + path : path),
    createTemporaryPath,
    getFreeSpaceBytes: () => (isFull ? 0 : FREE_SPACE_BYTES),
    hasFile: path => bytesByPath.has(resolveKey(path)),
    getSizeBytes: path => bytesByPath.get(resolveKey(path))?.length ?? 0,
    readBytes: async path => getBytes(path),
    readBase64: async path =>
      btoa(
        Array.from(getBytes(path), byte => String.fromCharCode(byte)).join(''),
      ),
    writeBytes,
    copyFile: async (source, destination) =>
      writeBytes(destination, getBytes(source)),
    async moveFile(source, destination) {
      await writeBytes(destination, getBytes(source));
      await deleteFile(source);
    },
    deleteFile,
    async deleteDirectory(path) {
      if (isFailing) {
        throw new Error('delete failed: EIO (I/O error)');
      }
      await deleteByPrefix(`${path}/`);
    },
    async listDirectoryNames(path) {
      const names = [...bytesByPath.keys()]
        .filter(key => key.startsWith(`${path}/`))
        .map(key => key.slice(path.length + 1).split('/'))
        .filter(segments => segments.length > 1)
        .map(([name]) => name);
      return [...new Set(names)];
    },
    deleteTemporaryFiles: () => deleteByPrefix(`${TEMPORARY_URI}outgoing/`),

    openReader(path) {
      const bytes = getBytes(path);
      return {
        sizeBytes: bytes.length,
        read: (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },

    openWriter(path) {
      checkWrite();
      const chunks = [];
      setBytes(path, new Uint8Array(0));
      return {
        write(bytes) {
          checkWrite();
          chunks.push(bytes.slice());
        },
        close: () => setBytes(path, concatenateChunks(chunks)),
      };
    },

    controls: {
      /** Adds a file as a camera or picker would, and returns its URI. */
      addCacheFile(fileName, bytes) {
        temporaryPathCount += 1;
        const uri = `${TEMPORARY_URI}${temporaryPathCount}/${fileName}`;
        setBytes(uri, bytes);
        return uri;
      },
      listPaths: () => [...bytesByPath.keys()].sort(),
      listDocumentPaths: () =>
        [...bytesByPath.keys()].filter(isRelativePath).sort(),
      /** Fails one write: the next one for `writeIndex` 0, the one after for 1. */
      failWriteAt(writeIndex) {
        failingWriteNumber = writeCount + writeIndex + 1;
      },
      setFailing(value) {
        isFailing = value;
      },
      setFull(value) {
        isFull = value;
      },
    },
  };
}
