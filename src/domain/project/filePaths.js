import { createId } from '../../utils/createId';

/** Returns the directory, relative to the documents directory, of a project's files. */
export function getProjectDirectory(accountId, projectId) {
  return `${accountId}/${projectId}`;
}

/** Returns an unused relative path for a photo or snapshot, such as `<directory>/<id>.jpg`. */
export function createProjectFilePath(accountId, projectId, extension) {
  return `${getProjectDirectory(accountId, projectId)}/${createId()}.${extension}`;
}

export function getFileExtension(path) {
  return path.slice(path.lastIndexOf('.') + 1);
}

export function listProjectFilePaths(project) {
  return [...project.photos, ...project.snapshots].map(image => image.path);
}
