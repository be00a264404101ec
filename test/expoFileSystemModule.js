// A stand-in for expo-file-system's native module on Node's file system, so that
// tests run the library's own JavaScript. It refuses what the native code refuses.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'seamline-files-'));
const toPath = uri => decodeURIComponent(uri.replace('file://', ''));

class NativeEntry {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  delete() {
    fs.rmSync(toPath(this.uri), { recursive: true });
  }
}

const readStats = ({ uri }) =>
  fs.statSync(toPath(uri), { throwIfNoEntry: false });

class FileSystemDirectory extends NativeEntry {
  constructor(uri) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists() {
    return readStats(this)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    if (!this.exists) {
      fs.mkdirSync(toPath(this.uri), { recursive: intermediates });
    }
  }

  listAsRecords() {
    return fs
      .readdirSync(toPath(this.uri), { withFileTypes: true })
      .map(entry => ({
        isDirectory: entry.isDirectory(),
        uri: this.uri + encodeURIComponent(entry.name),
      }));
  }
}

function openHandle(filePath, mode) {
  // Neither platform truncates on opening, and iOS needs the file to exist.
  const descriptor = fs.openSync(filePath, mode === 'r' ? 'r' : 'r+');
  return {
    offset: 0,
    get size() {
      return fs.fstatSync(descriptor).size;
    },
    readBytes(length) {
      const bytes = new Uint8Array(Math.min(length, this.size - this.offset));
      this.offset += fs.readSync(descriptor, bytes, { position: this.offset });
      return bytes;
    },
    writeBytes(bytes) {
      const { offset } = this;
      this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
    },
    close: () => fs.closeSync(descriptor),
  };
}

class FileSystemFile extends NativeEntry {
  get exists() {
    return readStats(this)?.isFile() ?? false;
  }

  get size() {
    return readStats(this)?.size ?? null;
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(toPath(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(bytes) {
    fs.writeFileSync(toPath(this.uri), bytes);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(toPath(this.uri)));
  }

  async base64() {
    return fs.readFileSync(toPath(this.uri), 'base64');
  }

  async copy(destination, { overwrite = false } = {}) {
    const mode = overwrite ? 0 : fs.constants.COPYFILE_EXCL;
    fs.copyFileSync(toPath(this.uri), toPath(destination.uri), mode);
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }

  open(mode) {
    return openHandle(toPath(this.uri), mode);
  }
}

export const nativeModule = {
  FileSystemDirectory,
  FileSystemFile,
  availableDiskSpace: 2 ** 35,
  cacheDirectory: `file://${rootPath}/cache/`,
  documentDirectory: `file://${rootPath}/documents/`,
};

export function deleteAllFiles() {
  fs.rmSync(rootPath, { recursive: true, force: true });
}
