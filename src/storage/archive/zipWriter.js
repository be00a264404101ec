import { Zip, ZipDeflate, ZipPassThrough, strToU8 } from 'fflate';

import { ARCHIVE_LIMITS } from '../../constants/archive';
import { ArchiveError } from './ArchiveError';

const CHUNK_BYTES = 262144;

/**
 * Streams a zip archive to `path`, one entry at a time. `onChunk(byteCount)` is
 * awaited after each chunk of a file and may throw to abort.
 */
export function createZipWriter({ files, path, onChunk }) {
  const output = files.openWriter(path);
  let totalJsonBytes = 0;
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.write(bytes);
  });

  return {
    /** Refuses what the reader would refuse, so that every written file can be opened. */
    addJson(entryName, value) {
      const bytes = strToU8(JSON.stringify(value));
      totalJsonBytes += bytes.length;
      if (
        bytes.length > ARCHIVE_LIMITS.jsonEntryBytes ||
        totalJsonBytes > ARCHIVE_LIMITS.totalJsonBytes
      ) {
        throw new ArchiveError(
          'tooLarge',
          `totalJsonBytes is ${totalJsonBytes}`,
        );
      }
      const entry = new ZipDeflate(entryName, { level: 1, mem: 2 });
      zip.add(entry);
      entry.push(bytes, true);
    },

    /** Stores the file uncompressed: images do not deflate. */
    async addFile(entryName, sourcePath) {
      const source = files.openReader(sourcePath);
      try {
        const entry = new ZipPassThrough(entryName);
        zip.add(entry);
        for (let offset = 0; offset < source.sizeBytes; offset += CHUNK_BYTES) {
          const byteCount = Math.min(CHUNK_BYTES, source.sizeBytes - offset);
          entry.push(source.read(offset, byteCount));
          await onChunk(byteCount);
        }
        entry.push(new Uint8Array(0), true);
      } finally {
        source.close();
      }
    },

    writeDirectory: () => zip.end(),
    close: () => output.close(),
  };
}
