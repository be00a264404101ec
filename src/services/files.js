// expo-file-system joins paths by assigning `URL.pathname`. React Native's URL
// ignores the assignment, so every path would resolve to its base directory.
import 'react-native-url-polyfill/auto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createId } from '../utils/createId';

// A `path` is relative to the documents directory, or an absolute file URI.
// Records store only relative paths: the iOS container moves on every update.

const TEMPORARY_DIRECTORY_NAME = 'outgoing';

function resolveFile(path) {
  return path.includes('://') ? new File(path) : new File(Paths.document, path);
}

function prepareDestination(path) {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

export const files = {
  getUri: path => resolveFile(path).uri,

  /** Returns an unused cache URI ending in `fileName`. Android shares only cache files. */
  createTemporaryPath: fileName =>
    new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, createId(), fileName).uri,

  getFreeSpaceBytes: () => Paths.availableDiskSpace,

  hasFile: path => resolveFile(path).exists,

  getSizeBytes: path => resolveFile(path).size ?? 0,

  async readBytes(path) {
    return resolveFile(path).bytes();
  },

  async readBase64(path) {
    return resolveFile(path).base64();
  },

  async writeBytes(path, bytes) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    file.write(bytes);
  },

  async copyFile(sourcePath, destinationPath) {
    await resolveFile(sourcePath).copy(prepareDestination(destinationPath), {
      overwrite: true,
    });
  },

  async moveFile(sourcePath, destinationPath) {
    await resolveFile(sourcePath).move(prepareDestination(destinationPath), {
      overwrite: true,
    });
  },

  async deleteFile(path) {
    deleteEntry(resolveFile(path));
  },

  async deleteDirectory(relativePath) {
    deleteEntry(new Directory(Paths.document, relativePath));
  },

  async listDirectoryNames(relativePath) {
    const directory = new Directory(Paths.document, relativePath);
    return (directory.exists ? directory.list() : [])
      .filter(entry => entry instanceof Directory)
      .map(entry => entry.name);
  },

  async deleteTemporaryFiles() {
    deleteEntry(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
  },

  /** Opens `path` for synchronous random access. The caller must call `close`. */
  openReader(path) {
    const handle = resolveFile(path).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size,
      read(offsetBytes, lengthBytes) {
        handle.offset = offsetBytes;
        return handle.readBytes(lengthBytes);
      },
      close: () => handle.close(),
    };
  },

  /** Creates `path` for synchronous appending. The caller must call `close`. */
  openWriter(path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: bytes => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },
};
