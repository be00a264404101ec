import { createTestImage } from '../../test/createTestImage';
import { createTestStores } from '../../test/createTestStores';

const IMAGE = createTestImage(40, 40, x => (x > 20 ? 40 : 240));

async function setUpProject() {
  const stores = await createTestStores();
  const { id } = stores.projects.getState().createProject({ name: 'Bath' });
  await stores.storage.flush();
  const { addSnapshot, deleteSnapshot } = stores.snapshots.getState();
  return {
    stores,
    projectId: id,
    files: stores.services.files.controls,
    add: (image = IMAGE) => addSnapshot(id, image),
    remove: snapshot => deleteSnapshot(id, snapshot),
    listSnapshots: () => stores.projects.getState().projectsById[id].snapshots,
  };
}

it('keeps a snapshot after a restart', async () => {
  const { stores, projectId, add } = await setUpProject();
  const { snapshot } = await add();
  await stores.dispose();
  const restarted = await createTestStores({ services: stores.services });
  const { project } = await restarted.projects
    .getState()
    .loadProject(projectId);
  expect(project.snapshots).toEqual([snapshot]);
});

it('leaves one file and no temporary ones', async () => {
  const { files, add } = await setUpProject();
  const { snapshot } = await add();
  expect(files.listPaths()).toEqual([snapshot.path]);
});

it('refuses a blank image and saves nothing', async () => {
  const { files, add, listSnapshots } = await setUpProject();
  expect(await add(createTestImage(40, 40, () => 0))).toEqual({
    errorCode: 'blankImage',
  });
  expect([...listSnapshots(), ...files.listPaths()]).toEqual([]);
});

it.each([0, 1])('saves nothing when file write %i fails', async writeIndex => {
  const { files, add, listSnapshots } = await setUpProject();
  files.failWriteAt(writeIndex);
  expect(await add()).toEqual({ errorCode: 'writeFailed' });
  expect([...listSnapshots(), ...files.listPaths()]).toEqual([]);
});

it('refuses a 21st snapshot', async () => {
  const { add } = await setUpProject();
  for (let count = 0; count < 20; count += 1) {
    await add();
  }
  expect(await add()).toEqual({ errorCode: 'tooManySnapshots' });
});

it('deletes a snapshot with its file', async () => {
  const { files, add, remove, listSnapshots } = await setUpProject();
  await remove((await add()).snapshot);
  expect([...listSnapshots(), ...files.listPaths()]).toEqual([]);
});

it('keeps the file when the deletion cannot be saved', async () => {
  const { stores, files, add, remove } = await setUpProject();
  const { snapshot } = await add();
  await stores.storage.flush();
  stores.services.keyValueStore.controls.setWritesFailing(true);
  await expect(remove(snapshot)).rejects.toThrow();
  expect(files.listPaths()).toEqual([snapshot.path]);
});
