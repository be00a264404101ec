import { getProjectDirectory } from '../domain/project/filePaths';

const MIN_FREE_SPACE_BYTES = 20 * 2 ** 20;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Names the cause of a failed write: 'diskFull' or 'writeFailed'. */
export function getWriteErrorCode(files) {
  return hasFreeSpace(files) ? 'writeFailed' : 'diskFull';
}

export function hasFreeSpace(files, requiredBytes = 0) {
  return files.getFreeSpaceBytes() >= requiredBytes + MIN_FREE_SPACE_BYTES;
}

/** Deletes files that no record refers to. A failure costs only space, so it never rejects. */
export async function discardFiles(files, paths) {
  await Promise.allSettled(paths.map(path => files.deleteFile(path)));
}

/** Never rejects: `discardOrphanedFiles` retries at the next start. */
export async function discardProjectFiles(files, accountId, projectId) {
  await Promise.allSettled([
    files.deleteDirectory(getProjectDirectory(accountId, projectId)),
  ]);
}

/**
 * Deletes what an interrupted duplicate, import or deletion left behind: the
 * project directories that are not among `projectIds`, and earlier shared files.
 */
export async function discardOrphanedFiles(files, accountId, projectIds) {
  const knownIds = new Set(projectIds);
  const orphanIds = (await files.listDirectoryNames(accountId)).filter(
    name => UUID.test(name) && !knownIds.has(name),
  );
  for (const projectId of orphanIds) {
    await discardProjectFiles(files, accountId, projectId);
  }
  await files.deleteTemporaryFiles();
}
