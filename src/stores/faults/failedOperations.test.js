// Each operation runs once for every storage or file call that it makes, with
// that one call failing. It has to end as if it had succeeded or never begun.
import { backUp, importArchive, shareProject } from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import {
  addPhotos,
  addSampleHome,
  createImageBytes,
} from '../../../test/projectData';
import { createStores } from '../createStores';
import { saveBusinessDetails } from '../report/saveBusinessDetails';
import { toBusinessFormValues } from '../../domain/report/reportForms';

const FAILING_METHOD_NAMES = {
  keyValueStore: ['getMany', 'getAllKeys', 'setMany', 'removeMany'],
  files: [
    'writeBytes',
    'copyFile',
    'moveFile',
    'deleteFile',
    'deleteDirectory',
  ],
};
const waitForBackgroundWork = () => new Promise(setImmediate);

let sharedBytes;
let backupBytes;

const OPERATIONS = {
  'starting the app': ({ services, accountId }) =>
    createStores({ services, accountId }).load(),
  'creating a project': ({ projects }) =>
    projects.getState().createProject({ name: 'New' }),
  'renaming a project': ({ projects }, { id }) =>
    projects.getState().updateProject(id, old => ({ ...old, name: 'Renamed' })),
  'duplicating a project': ({ projects }, { id }) =>
    projects.getState().duplicateProject(id),
  'deleting a project': ({ projects }, { id }) =>
    projects.getState().deleteProject(id),
  'adding a photo': (stores, { id }) =>
    addPhotos(stores, id, [createImageBytes(9)]),
  'deleting a photo': ({ photos }, project) =>
    photos.getState().deletePhoto(project.id, project.photos[0]),
  'deleting a tag': ({ tags }, project) =>
    tags.getState().deleteTag(project.tagIds[0]),
  'deleting a product': ({ catalog }) =>
    catalog.getState().deleteProduct('starter-oak-plank'),
  'saving a logo': stores => {
    const { files } = stores.services;
    const values = {
      ...toBusinessFormValues(stores.settings.getState()),
      logoPath: files.controls.addCacheFile('logo.png', createImageBytes(1)),
    };
    return saveBusinessDetails({ files, stores, values });
  },
  'backing up': ({ transfer }) =>
    transfer.getState().backUp({ hasPhotos: true }),
  'importing a project': stores => importArchive(stores, sharedBytes),
  'restoring a backup': stores =>
    importArchive(stores, backupBytes, { shouldRestoreSettings: true }),
};

async function createAccount(tagLabel) {
  const stores = await createTestStores();
  const tagIds = [stores.tags.getState().addTag(tagLabel).id];
  const project = await addSampleHome(stores, { photoCount: 2, tagIds });
  return { stores, project };
}

/** Fails the call at `failingIndex`. Returns a function that ends the injection and counts the calls. */
function injectFailure(services, failingIndex) {
  let callCount = 0;
  const spies = Object.entries(FAILING_METHOD_NAMES).flatMap(
    ([serviceName, methodNames]) =>
      methodNames.map(methodName => {
        const method = services[serviceName][methodName];
        return jest
          .spyOn(services[serviceName], methodName)
          .mockImplementation((...args) => {
            callCount += 1;
            return callCount - 1 === failingIndex
              ? Promise.reject(new Error(`Injected ${methodName} failure`))
              : method(...args);
          });
      }),
  );
  return () => {
    spies.forEach(spy => spy.mockRestore());
    return callCount;
  };
}

/** Describes what the user sees, without the generated ids. */
async function describeAccount({
  projects,
  tags,
  catalog,
  settings,
  services,
}) {
  const { summaries, readProject } = projects.getState();
  const { logoPath } = settings.getState().business;
  const projectStates = [];
  for (const { id, name } of summaries) {
    const { project } = await readProject(id);
    projectStates.push({
      name,
      tagCount: project.tagIds.length,
      photoFiles: project.photos.map(({ path }) =>
        services.files.hasFile(path),
      ),
    });
  }
  return {
    projectStates: projectStates.sort((a, b) => a.name.localeCompare(b.name)),
    tagLabels: tags.getState().tags.map(tag => tag.label),
    productCount: catalog.getState().products.length,
    hasLogoFile: logoPath && services.files.hasFile(logoPath),
  };
}

async function runOperation(operation, failingIndex) {
  const { stores, project } = await createAccount('Retail');
  const initialState = await describeAccount(stores);
  const endInjection = injectFailure(stores.services, failingIndex);
  await Promise.allSettled([operation(stores, project)]);
  await waitForBackgroundWork();
  const callCount = endInjection();
  await stores.storage.flush();
  const shownState = await describeAccount(stores);
  const restarted = await createTestStores({ services: stores.services });
  await waitForBackgroundWork();
  const storedState = await describeAccount(restarted);
  return { callCount, initialState, shownState, storedState };
}

beforeAll(async () => {
  const { stores, project } = await createAccount('Trade');
  stores.catalog.getState().replaceProducts(project.plan.products);
  sharedBytes = await shareProject(stores, project.id);
  backupBytes = await backUp(stores);
});

test.each(Object.keys(OPERATIONS))(
  '%s is all or nothing whichever call fails',
  async name => {
    const success = await runOperation(OPERATIONS[name], null);
    expect(success.callCount).toBeGreaterThan(0);

    for (let index = 0; index < success.callCount; index += 1) {
      const failure = await runOperation(OPERATIONS[name], index);
      expect(failure.storedState).toEqual(failure.shownState);
      expect([failure.initialState, success.storedState]).toContainEqual(
        failure.storedState,
      );
    }
  },
);
