import { sumBy } from '../../utils/sumBy';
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
  const totalBytes = sumBy(relocations, ({ sourcePath }) =>
    archive.imageBytesByName.get(sourcePath),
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
