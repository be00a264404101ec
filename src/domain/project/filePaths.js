import { createId } from '../../utils/createId';

/** Returns the directory, relative to the documents directory, of a project's files. */
export function getProjectDirectory(accountId, projectId) {
  return `${accountId}/${projectId}`;
}

/** Returns an unused relative path for a photo or snapshot, such as `<directory>/<id>.jpg`. */
export function createProjectFilePath(accountId, projectId, extension) {
  return `${getProjectDirectory(accountId, projectId)}/${createId()}.${extension}`;
}

/** The app stores only PNG and JPEG images. */
export function getImageExtension(path) {
  return path.endsWith('.png') ? 'png' : 'jpg';
}

export function listProjectFilePaths(project) {
  return [...project.photos, ...project.snapshots].map(image => image.path);
}

/**
 * Gives each photo and snapshot of `project` the path `createPath(oldPath)`.
 * Returns the new project and the `{ sourcePath, destinationPath }` of each file.
 */
export function relocateProjectFiles(project, createPath) {
  const relocations = [];
  function relocate(image) {
    const path = createPath(image.path);
    relocations.push({ sourcePath: image.path, destinationPath: path });
    return { ...image, path };
  }
  return {
    project: {
      ...project,
      photos: project.photos.map(relocate),
      snapshots: project.snapshots.map(relocate),
    },
    relocations,
  };
}
