// Each operation runs once for every file read that it makes, with that one read
// failing. It has to report the failure and leave the device as it was.
import { backUp, importArchive } from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import {
  addSampleHome,
  readDeviceState,
  readPhotoBytes,
} from '../../../test/projectData';

let backupBytes;

const OPERATIONS = {
  'sharing a project': ({ transfer }, { id }) =>
    transfer.getState().shareProject(id, { hasPhotos: true }),
  'backing up': ({ transfer }) =>
    transfer.getState().backUp({ hasPhotos: true }),
  'duplicating a project': ({ projects }, { id }) =>
    projects.getState().duplicateProject(id),
  'restoring over a project': stores =>
    importArchive(stores, backupBytes, {
      shouldUpdate: true,
      shouldRestoreSettings: true,
    }),
};

async function createAccount() {
  const stores = await createTestStores();
  const project = await addSampleHome(stores, { id: 'home', photoCount: 2 });
  return { stores, project };
}

/** Fails the read at `failingIndex`. Returns a function that counts the reads. */
function injectReadFailure(files, failingIndex) {
  const { copyFile, openReader } = files;
  let readCount = 0;

  function runRead(read) {
    readCount += 1;
    if (readCount - 1 === failingIndex) {
      throw new Error('read failed: EIO (I/O error)');
    }
    return read();
  }

  files.copyFile = async (...paths) => runRead(() => copyFile(...paths));
  files.openReader = path => {
    const reader = runRead(() => openReader(path));
    return {
      ...reader,
      read: (...range) => runRead(() => reader.read(...range)),
    };
  };
  return () => readCount;
}

const readState = async (stores, project) => ({
  ...(await readDeviceState(stores)),
  photoBytes: await readPhotoBytes(stores, project),
  sharedFiles: [...stores.services.share.controls.listSharedFiles()],
});

async function countReads(operation) {
  const { stores, project } = await createAccount();
  const getReadCount = injectReadFailure(stores.services.files, null);
  await operation(stores, project);
  return getReadCount();
}

beforeAll(async () => {
  backupBytes = await backUp((await createAccount()).stores);
});

test.each(Object.keys(OPERATIONS))(
  '%s changes nothing whichever read fails',
  async name => {
    const readCount = await countReads(OPERATIONS[name]);
    expect(readCount).toBeGreaterThan(0);

    for (let index = 0; index < readCount; index += 1) {
      const { stores, project } = await createAccount();
      const expectedState = await readState(stores, project);
      injectReadFailure(stores.services.files, index);

      const { errorCode } = await OPERATIONS[name](stores, project);

      expect(errorCode).toBeDefined();
      expect(await readState(stores, project)).toEqual(expectedState);
    }
  },
);
