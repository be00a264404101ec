import { createTestStores } from '../../test/createTestStores';
import {
  addSampleHome,
  getProject,
  readDeviceState,
} from '../../test/projectData';

const UPDATED_AT = '2026-01-01T00:00:00.000Z';

let stores;
let retail;
let booked;
let projectIds;

const restart = () => createTestStores({ services: stores.services });

async function readStoredProjects() {
  const { readProject } = (await restart()).projects.getState();
  return (await Promise.all(projectIds.map(readProject))).map(
    ({ project }) => project,
  );
}

// The first project is loaded and the second is not.
beforeEach(async () => {
  stores = await createTestStores();
  retail = stores.tags.getState().addTag('Retail');
  booked = stores.tags.getState().addTag(' Booked ');
  const details = { tagIds: [retail.id, booked.id], updatedAt: UPDATED_AT };
  projectIds = [
    (await addSampleHome(stores, details)).id,
    (await addSampleHome(stores, details)).id,
  ];
  stores = await restart();
  await stores.projects.getState().loadProject(projectIds[0]);
});
afterEach(() => stores.dispose());

test('tags survive a restart, trimmed and sorted', () => {
  expect(stores.tags.getState().tags.map(tag => tag.label)).toEqual([
    'Booked',
    'Retail',
  ]);
});

test('deleting a tag does not recolor the others', async () => {
  await stores.tags.getState().deleteTag(retail.id);

  expect((await restart()).tags.getState().tags).toEqual([booked]);
});

test('deleting a tag removes it from every stored project', async () => {
  await stores.tags.getState().deleteTag(retail.id);

  expect((await readStoredProjects()).map(project => project.tagIds)).toEqual([
    [booked.id],
    [booked.id],
  ]);
});

test('deleting a tag takes one write', async () => {
  const setMany = jest.spyOn(stores.services.keyValueStore, 'setMany');

  await stores.tags.getState().deleteTag(retail.id);
  await stores.storage.flush();

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('deleting a tag keeps the updated dates', async () => {
  await stores.tags.getState().deleteTag(retail.id);

  expect(
    (await readStoredProjects()).map(project => project.updatedAt),
  ).toEqual([UPDATED_AT, UPDATED_AT]);
});

test('a failed deletion leaves the tag and every project whole', async () => {
  const expectedState = await readDeviceState(stores);
  stores.services.keyValueStore.controls.setWritesFailing(true);

  await expect(stores.tags.getState().deleteTag(retail.id)).rejects.toThrow();

  expect(await readDeviceState(stores)).toEqual(expectedState);
  expect(stores.tags.getState().tags).toEqual([booked, retail]);
  expect(getProject(stores, projectIds[0]).tagIds).toEqual([
    retail.id,
    booked.id,
  ]);
});

test('an edit made while a tag is being deleted is kept', async () => {
  const { keyValueStore } = stores.services;
  const { setMany } = keyValueStore;
  jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(entries => {
    stores.projects.getState().updateProject(projectIds[0], project => ({
      ...project,
      name: 'Edited',
    }));
    return setMany(entries);
  });

  await stores.tags.getState().deleteTag(retail.id);
  await stores.storage.flush();

  expect((await readStoredProjects())[0]).toMatchObject({
    name: 'Edited',
    tagIds: [booked.id],
  });
});
