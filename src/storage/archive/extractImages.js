import { hasFreeSpace } from '../projectFiles';
import { ArchiveError } from './ArchiveError';
import { createProgressTracker } from './createProgressTracker';
import { withZipReader } from './zipReader';

/**
 * Streams the entry `sourcePath` of each relocation to its `destinationPath`.
 * Destinations are chosen by the app, never taken from the archive.
 */
export async function extractImages(
  archive,
  relocations,
  { files, onProgress, signal },
) {
  const totalBytes = relocations.reduce(
    (sumBytes, { sourcePath }) =>
      sumBytes + archive.imageBytesByName.get(sourcePath),
    0,
  );
  if (!hasFreeSpace(files, totalBytes)) {
    throw new ArchiveError('diskFull', `totalBytes is ${totalBytes}`);
  }
  const onChunk = createProgressTracker({ totalBytes, onProgress, signal });
  await withZipReader({ files, path: archive.path, onChunk }, async zip => {
    for (const { sourcePath, destinationPath } of relocations) {
      await zip.extractImage(sourcePath, destinationPath);
    }
  });
}
