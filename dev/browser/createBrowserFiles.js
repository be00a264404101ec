import { createFakeFiles } from '../files.fake';

const STORE_NAME = 'files';
const MIME_TYPE_BY_EXTENSION = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
};

const awaitRequest = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

function openDatabase() {
  const request = indexedDB.open('seamline-files');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return awaitRequest(request);
}

async function loadFiles(database) {
  const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
  const [paths, contents] = await Promise.all([
    awaitRequest(store.getAllKeys()),
    awaitRequest(store.getAll()),
  ]);
  return new Map(paths.map((path, index) => [path, contents[index]]));
}

/**
 * The fake file system with its documents kept in IndexedDB. `getUri` returns
 * object URLs, and `blob:` and `data:` URLs can be read, copied and moved.
 */
export async function createBrowserFiles() {
  const database = await openDatabase();
  const bytesByPath = await loadFiles(database);
  const urlByPath = new Map();

  function persistFile(path) {
    urlByPath.delete(path);
    if (path.includes(':')) {
      return null;
    }
    const store = database
      .transaction(STORE_NAME, 'readwrite')
      .objectStore(STORE_NAME);
    const bytes = bytesByPath.get(path);
    return awaitRequest(bytes ? store.put(bytes, path) : store.delete(path));
  }

  const files = createFakeFiles({ bytesByPath, onChange: persistFile });

  function getUri(path) {
    if (!bytesByPath.has(path)) {
      return path.includes(':') ? path : 'data:,';
    }
    if (!urlByPath.has(path)) {
      const type = MIME_TYPE_BY_EXTENSION[path.split('.').pop()];
      const blob = new Blob([bytesByPath.get(path)], { type });
      urlByPath.set(path, URL.createObjectURL(blob));
    }
    return urlByPath.get(path);
  }

  async function resolveSource(path) {
    if (!/^(blob|data):/.test(path)) {
      return path;
    }
    const buffer = await (await fetch(path)).arrayBuffer();
    return files.controls.addCacheFile('fetched', new Uint8Array(buffer));
  }

  const acceptUrls =
    operation =>
    async (source, ...rest) =>
      operation(await resolveSource(source), ...rest);

  return {
    ...files,
    getUri,
    readBytes: acceptUrls(files.readBytes),
    readBase64: acceptUrls(files.readBase64),
    copyFile: acceptUrls(files.copyFile),
    moveFile: acceptUrls(files.moveFile),
  };
}
