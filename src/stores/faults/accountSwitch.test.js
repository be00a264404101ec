import { createTestStores } from '../../../test/createTestStores';
import { openArchive, shareProject } from '../../../test/archiveData';
import {
  addPhotos,
  addSampleHome,
  createImageBytes,
  listProjectNames,
  readDeviceState,
  setPlanningMethod,
} from '../../../test/projectData';

const OTHER_ACCOUNT = { id: 'account-2', email: 'other@seamline.test' };

let stores;
let services;
let project;

async function signInAgain() {
  await stores.dispose();
  return createTestStores({ services });
}

function switchAccount() {
  stores.dispose();
  services.auth.controls.setCurrentAccount(OTHER_ACCOUNT);
  return createTestStores({ services, accountId: OTHER_ACCOUNT.id });
}

function renameProject({ projects }, name) {
  projects.getState().updateProject(project.id, old => ({ ...old, name }));
}

/** Makes `object[methodName]` wait, and returns the function that resumes it. */
function suspendMethod(object, methodName) {
  const method = object[methodName];
  let resume;
  const resumption = new Promise(resolve => {
    resume = resolve;
  });
  object[methodName] = (...args) => resumption.then(() => method(...args));
  return resume;
}

beforeEach(async () => {
  stores = await createTestStores();
  ({ services } = stores);
  project = await addSampleHome(stores, { photoCount: 2 });
});
afterEach(() => jest.useRealTimers());

describe('an edit made just before signing out', () => {
  beforeEach(() => renameProject(stores, 'Edited'));

  test('is there at the next sign-in', async () => {
    expect(listProjectNames(await signInAgain())).toEqual(['Edited']);
  });

  test('is not shown to the next account', async () => {
    expect(listProjectNames(await switchAccount())).toEqual([]);
  });
});

describe('a photo import that outlives its session', () => {
  beforeEach(async () => {
    const resume = suspendMethod(services.images, 'resizeImage');
    const photoImport = addPhotos(stores, project.id, [createImageBytes(9)]);
    await new Promise(setImmediate);
    const nextStores = await signInAgain();
    await nextStores.projects.getState().loadProject(project.id);
    renameProject(nextStores, 'Edited later');
    await nextStores.storage.flush();
    resume();
    await photoImport;
    await stores.storage.flush();
  });

  test('does not overwrite an edit of the next session', async () => {
    const restarted = await createTestStores({ services });
    expect(listProjectNames(restarted)).toEqual(['Edited later']);
  });

  test('leaves no file without a record', () => {
    expect(services.files.controls.listDocumentPaths()).toHaveLength(2);
  });
});

test('a duplicate that outlives its session changes nothing', async () => {
  const expectedState = await readDeviceState(stores);
  const resume = suspendMethod(services.files, 'copyFile');
  const duplication = stores.projects.getState().duplicateProject(project.id);

  await switchAccount();
  resume();
  await duplication;

  expect(await readDeviceState(stores)).toEqual(expectedState);
});

test('switching accounts during an import changes nothing', async () => {
  const bytes = await shareProject(stores, project.id);
  const { archive } = await openArchive(stores, bytes);
  const expectedState = await readDeviceState(stores);
  const fileImport = stores.transfer.getState().importArchive(archive, {});

  await switchAccount();
  await fileImport;

  expect(await readDeviceState(stores)).toEqual(expectedState);
});

test('switching accounts during a search stores no result', async () => {
  stores.editor.getState().applyEdit(project.id, plan => ({
    plan: setPlanningMethod(plan, 'leastWaste'),
  }));
  const expectedState = await readDeviceState(stores);
  const search = stores.rollPlans.getState().requestSearches(project.id);

  await switchAccount();
  await search;

  expect(await readDeviceState(stores)).toEqual(expectedState);
});

describe('a purchase that ends under another account', () => {
  let result;
  let nextStores;

  beforeEach(async () => {
    jest.useFakeTimers();
    services.billing.controls.setBehavior('slow');
    const purchase = stores.entitlement.getState().purchase('monthly');
    nextStores = await switchAccount();
    await jest.runOnlyPendingTimersAsync();
    result = await purchase;
  });

  test('does not make that account Pro', async () => {
    await nextStores.entitlement.getState().refresh();
    expect(nextStores.entitlement.getState().checkAccess('report')).toBe(false);
  });

  test('shows that account no message', () => {
    expect(result.message).toBeNull();
  });
});
