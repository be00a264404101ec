import { createCopyName } from './createCopyName';
import {
  createProjectFilePath,
  getImageExtension,
  relocateProjectFiles,
} from './filePaths';
import { renewIds } from './renewIds';

/** Returns an independent copy as `project`, and the files to copy as `relocations`. */
export function duplicateProject(original, { accountId, existingNames }) {
  const createdAt = new Date().toISOString();
  const copy = {
    ...renewIds(original),
    name: createCopyName(original.name, existingNames),
    createdAt,
    updatedAt: createdAt,
  };
  return relocateProjectFiles(copy, path =>
    createProjectFilePath(accountId, copy.id, getImageExtension(path)),
  );
}
