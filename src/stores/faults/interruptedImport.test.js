// A call that never settles stands for the app being killed at that call.
import { importArchive, shareProject } from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import { addSampleHome, readDeviceState } from '../../../test/projectData';

let stores;
let projectId;
let sharedBytes;

const listPaths = () => stores.services.files.controls.listDocumentPaths();
const restart = () => createTestStores({ services: stores.services });

/** Imports two more photos into the project, up to the first call of `methodName`. */
function importUntilCall(target, methodName) {
  return new Promise(resolve => {
    jest.spyOn(target, methodName).mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    importArchive(stores, sharedBytes, { shouldUpdate: true });
  });
}

const importUntilCommit = () =>
  importUntilCall(stores.projects.getState(), 'commitProjects');

beforeEach(async () => {
  const sender = await createTestStores({ accountId: 'sender' });
  projectId = (await addSampleHome(sender, { photoCount: 2 })).id;
  sharedBytes = await shareProject(sender, projectId);
  stores = await createTestStores();
  await addSampleHome(stores, { id: projectId, photoCount: 1 });
});

test('the next start undoes an import that was killed before its commit', async () => {
  const expectedState = await readDeviceState(stores);
  await importUntilCommit();
  expect(listPaths()).toHaveLength(3);

  expect(await readDeviceState(await restart())).toEqual(expectedState);
});

test('the next start keeps the images of an import that was killed after its commit', async () => {
  await importUntilCall(stores.storage, 'remove');
  await restart();
  expect(listPaths()).toHaveLength(3);
});

test('the next start deletes no image of an unreadable project', async () => {
  await importUntilCommit();
  await stores.storage.commit({ [`project/${projectId}/record`]: 'damaged' });
  await restart();
  expect(listPaths()).toHaveLength(3);
});
