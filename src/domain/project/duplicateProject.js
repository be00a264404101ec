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
  // A quote number belongs to one job, so the copy gets its own when it is quoted.
  const pricing = { ...original.pricing, quote: null };
  const copy = {
    ...renewIds({ ...original, pricing }),
    name: createCopyName(original.name, existingNames),
    createdAt,
    updatedAt: createdAt,
  };
  return relocateProjectFiles(copy, path =>
    createProjectFilePath(accountId, copy.id, getImageExtension(path)),
  );
}
