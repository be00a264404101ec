import { createTestStores } from '../../../test/createTestStores';
import { addSampleHome, listProjectNames } from '../../../test/projectData';

let stores;
let project;
const restart = () => createTestStores({ services: stores.services });
const waitForBackgroundWork = () => new Promise(setImmediate);

/** Applies `damage` to the stored value of `key`, and restarts. */
async function restartAfterDamage(key, damage) {
  const value = await stores.storage.read(key);
  const damagedValue = JSON.parse(JSON.stringify(value));
  damage(damagedValue);
  await stores.storage.commit({ [key]: damagedValue });
  return restart();
}

beforeEach(async () => {
  stores = await createTestStores({ settings: { taxPct: 8, currency: 'CAD' } });
  project = await addSampleHome(stores, { photoCount: 1 });
  stores.catalog.getState().replaceProducts(project.plan.products);
  ['Retail', 'Trade'].forEach(stores.tags.getState().addTag);
  await stores.services.billing.controls.grantPro();
  await stores.entitlement.getState().refresh();
});

test.each(['settings', 'catalog', 'tags', 'entitlement'])(
  'truncated %s leave the projects listed',
  async key => {
    await stores.storage.flush();
    await stores.services.keyValueStore.setItem(`account-1/${key}`, '{"sche');
    expect(listProjectNames(await restart())).toEqual([project.name]);
  },
);

test('one damaged product leaves the rest of the catalog', async () => {
  const { catalog } = await restartAfterDamage('catalog', ({ products }) => {
    products[0].color = 7;
  });
  expect(catalog.getState().products).toEqual(project.plan.products.slice(1));
});

test('one damaged tag leaves the other', async () => {
  const { tags } = await restartAfterDamage('tags', record => {
    record.tags[0].tone = null;
  });
  expect(tags.getState().tags).toMatchObject([{ label: 'Trade' }]);
});

test('one damaged setting leaves the others', async () => {
  const { settings } = await restartAfterDamage('settings', record => {
    record.paperSize = 'scroll';
  });
  expect(settings.getState()).toMatchObject({
    paperSize: 'a4',
    taxPct: 8,
    currency: 'CAD',
  });
});

test('a stored tax rate above 100% does not make new projects unreadable', async () => {
  const { projects, storage } = await restartAfterDamage('settings', record => {
    record.taxPct = 800;
  });
  const { id } = projects.getState().createProject({ name: 'New' });
  await storage.flush();

  const result = await (await restart()).projects.getState().loadProject(id);

  expect(result.errorCode).toBeUndefined();
});

test('a damaged record is flagged at the first start only', async () => {
  await stores.storage.commit({ tags: 'garbage' });
  const starts = [await restart(), await restart()];
  expect(
    starts.map(({ storage }) => storage.status.getState().hasDamagedRecord),
  ).toEqual([true, false]);
});

test('a damaged entitlement is replaced from the server', async () => {
  await stores.storage.commit({ entitlement: { proActive: 'yes' } });
  const { entitlement } = await restart();
  await entitlement.getState().refresh();
  expect(entitlement.getState().checkAccess('report')).toBe(true);
});

describe('a project whose summary key is gone', () => {
  beforeEach(() => stores.storage.remove([`summary/${project.id}`]));

  test('is listed', async () => {
    expect(listProjectNames(await restart())).toEqual([project.name]);
  });

  test('keeps its photos', async () => {
    await restart();
    await waitForBackgroundWork();
    expect(stores.services.files.hasFile(project.photos[0].path)).toBe(true);
  });
});
