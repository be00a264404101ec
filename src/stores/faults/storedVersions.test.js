// Each fixture holds every key that a release stored for one account. Never edit
// one: add a fixture with each new SCHEMA_VERSION.
import { createFakeServices } from '../../../dev/createFakeServices';
import { createTestStores } from '../../../test/createTestStores';
import valuesByKey from '../../../test/fixtures/storage-v1.json';
import { readSearchResult } from '../../storage/rollPlanRepository';
import { readLastAccount } from '../../storage/sessionRepository';

const getStoredValue = key => valuesByKey[`account-1/${key}`];
const listStoredValues = pattern =>
  Object.keys(valuesByKey)
    .filter(key => pattern.test(key))
    .map(key => valuesByKey[key]);

const storedProjects = listStoredValues(/\/record$/);
const home = storedProjects.find(({ name }) => name === 'Maple Street');

describe('stored data of version 1', () => {
  let stores;

  beforeAll(async () => {
    const services = createFakeServices();
    services.backend.controls.setReachable(false);
    for (const [key, value] of Object.entries(valuesByKey)) {
      await services.keyValueStore.setItem(key, JSON.stringify(value));
    }
    stores = await createTestStores({ services });
  });

  test('reopens the last account', async () => {
    expect(await readLastAccount(stores.services.keyValueStore)).toEqual(
      valuesByKey['session/lastAccount'],
    );
  });

  test('lists both projects', () => {
    expect(new Set(stores.projects.getState().summaries)).toEqual(
      new Set(listStoredValues(/\/summary\//)),
    );
  });

  test.each(storedProjects)('opens $name whole', async project => {
    expect(
      await stores.projects.getState().loadProject(project.id),
    ).toMatchObject({ project });
  });

  test('keeps the settings', () => {
    expect(stores.settings.getState()).toMatchObject(
      getStoredValue('settings'),
    );
  });

  test('keeps the catalog', () => {
    expect(stores.catalog.getState().products).toMatchObject(
      getStoredValue('catalog').products,
    );
  });

  test('keeps the tags', () => {
    expect(stores.tags.getState().tags).toEqual(getStoredValue('tags').tags);
  });

  test('keeps the expiry of Pro', () => {
    expect(stores.entitlement.getState().entitlement.proExpiresAt).toBe(
      getStoredValue('entitlement').proExpiresAt,
    );
  });

  test('reads the cached cut plan', async () => {
    const productId = home.plan.products[0].id;
    expect(await readSearchResult(stores.storage, home.id, productId)).toEqual(
      getStoredValue(`project/${home.id}/rollPlan/${productId}`),
    );
  });

  test('keeps the star', async () => {
    const { loadProjectWithCuts, resolveRollPlans } =
      stores.rollPlans.getState();
    await loadProjectWithCuts(home.id);
    const [{ rollPlan }] = Object.values(await resolveRollPlans(home.id));
    expect(rollPlan.cuts[0].isFirstCut).toBe(true);
  });
});
