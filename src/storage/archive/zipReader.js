import { Inflate, ZipPassThrough, strFromU8 } from 'fflate';

import { ArchiveError } from './ArchiveError';
import { ARCHIVE_LIMITS, MANIFEST_ENTRY_NAME } from '../../constants/archive';
import { findEntryDataOffset, readZipDirectory } from './readZipDirectory';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands at most 1,032-fold, so one chunk inflates to at most 17 MB.
const CHUNK_BYTES_BY_METHOD = {
  [STORE_METHOD]: 262144,
  [DEFLATE_METHOD]: 16384,
};
const UNSAFE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
const BYTE_ORDER_MARK = /^\ufeff/;

/**
 * Indexes `entries` by their names relative to the manifest. A file that was
 * unpacked and zipped again has everything under one more directory.
 */
function indexEntries(entries) {
  const names = entries.map(entry => entry.name.replace(/\\/g, '/'));
  const unsafeName = names.find(name => UNSAFE_PATH.test(name));
  if (unsafeName) {
    throw new ArchiveError('unsafePath', `Entry name is ${unsafeName}`);
  }
  const manifestName = names.find(name =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (!manifestName) {
    throw new ArchiveError('foreign', `${MANIFEST_ENTRY_NAME} is missing`);
  }
  const root = manifestName.slice(0, -MANIFEST_ENTRY_NAME.length);
  return new Map(
    names.flatMap((name, index) =>
      name.startsWith(root) ? [[name.slice(root.length), entries[index]]] : [],
    ),
  );
}

/** Returns a function that takes the compressed chunks of `entry` and verifies the output. */
function createDecoder(entry, onBytes) {
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = (_, bytes, isFinal) => {
    const isIntact = isFinal
      ? checksum.size === entry.sizeBytes && checksum.crc >>> 0 === entry.crc
      : checksum.size <= entry.sizeBytes;
    if (!isIntact) {
      throw new ArchiveError('damaged', `${entry.name} fails its size or CRC`);
    }
    onBytes(bytes);
  };
  if (entry.method === STORE_METHOD) {
    return (bytes, isFinal) => checksum.push(bytes, isFinal);
  }
  const inflate = new Inflate((bytes, isFinal) =>
    checksum.push(bytes, isFinal),
  );
  return (bytes, isFinal) => {
    try {
      inflate.push(bytes, isFinal);
    } catch (error) {
      const isInflateError = typeof error.code === 'number';
      throw isInflateError ? new ArchiveError('damaged', error.message) : error;
    }
  };
}

/**
 * Calls `operation(zip)` with the archive at `path` open. `onChunk(byteCount)`
 * is awaited after each chunk of output and may throw to abort.
 */
export async function withZipReader({ files, path, onChunk }, operation) {
  const reader = files.openReader(path);
  let entryByName;
  let totalJsonBytes = 0;

  function getEntry(entryName, maxBytes) {
    const entry = entryByName.get(entryName);
    if (!entry) {
      throw new ArchiveError('damaged', `Entry ${entryName} is missing`);
    }
    if (entry.isEncrypted || !(entry.method in CHUNK_BYTES_BY_METHOD)) {
      throw new ArchiveError('unsupportedZip', `method is ${entry.method}`);
    }
    if (entry.sizeBytes > maxBytes) {
      throw new ArchiveError('tooLarge', `sizeBytes is ${entry.sizeBytes}`);
    }
    return entry;
  }

  async function streamEntry(entry, onBytes) {
    let outputByteCount = 0;
    const decode = createDecoder(entry, bytes => {
      outputByteCount += bytes.length;
      onBytes(bytes);
    });
    const chunkBytes = CHUNK_BYTES_BY_METHOD[entry.method];
    const startOffset = findEntryDataOffset(reader, entry);
    const endOffset = startOffset + entry.compressedBytes;
    for (let offset = startOffset; offset < endOffset; offset += chunkBytes) {
      const byteCount = Math.min(chunkBytes, endOffset - offset);
      decode(reader.read(offset, byteCount), offset + byteCount === endOffset);
      await onChunk(outputByteCount);
      outputByteCount = 0;
    }
  }

  async function readJson(entryName) {
    const entry = getEntry(entryName, ARCHIVE_LIMITS.jsonEntryBytes);
    totalJsonBytes += entry.sizeBytes;
    if (totalJsonBytes > ARCHIVE_LIMITS.totalJsonBytes) {
      throw new ArchiveError('tooLarge', `totalJsonBytes is ${totalJsonBytes}`);
    }
    const content = new Uint8Array(entry.sizeBytes);
    let offset = 0;
    await streamEntry(entry, bytes => {
      content.set(bytes, offset);
      offset += bytes.length;
    });
    try {
      return JSON.parse(strFromU8(content).replace(BYTE_ORDER_MARK, ''));
    } catch (error) {
      throw new ArchiveError('invalid', `${entryName}: ${error.message}`);
    }
  }

  const getImageEntry = entryName =>
    getEntry(entryName, ARCHIVE_LIMITS.imageBytes);

  async function extractImage(entryName, destinationPath) {
    const entry = getImageEntry(entryName);
    const output = files.openWriter(destinationPath);
    try {
      await streamEntry(entry, output.write);
    } finally {
      output.close();
    }
  }

  try {
    entryByName = indexEntries(readZipDirectory(reader));
    return await operation({
      readJson,
      extractImage,
      getImageSizeBytes: entryName => getImageEntry(entryName).sizeBytes,
    });
  } finally {
    reader.close();
  }
}
