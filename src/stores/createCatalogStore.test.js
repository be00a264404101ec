import { createTestStores } from '../../test/createTestStores';
import { createTile } from '../../test/estimateFixtures';

const getProducts = stores => stores.catalog.getState().products;

async function restart({ services, storage }, options) {
  await storage.flush();
  return createTestStores({ services, ...options });
}

test('a new account has a starter product of every type', async () => {
  const types = getProducts(await createTestStores()).map(
    product => product.type,
  );
  expect(new Set(types)).toEqual(
    new Set(['carpet', 'vinyl', 'tile', 'wood', 'laminate']),
  );
});

test.each([
  ['imperial', 3657.6],
  ['metric', 4000],
])('the %s starter carpet is %d mm wide', async (units, expectedMm) => {
  const stores = await createTestStores({ settings: { units } });
  expect(getProducts(stores)[0].rollWidthMm).toBe(expectedMm);
});

test('an edited catalog no longer follows the units', async () => {
  const stores = await createTestStores({ settings: { units: 'metric' } });
  stores.catalog.getState().saveProduct(createTile());
  stores.settings.getState().updateSettings({ units: 'imperial' });
  expect(getProducts(stores)[0].rollWidthMm).toBe(4000);
});

test('a saved product survives a restart', async () => {
  const stores = await createTestStores();
  const tile = createTile();
  stores.catalog.getState().saveProduct(tile);
  expect(getProducts(await restart(stores))).toContainEqual(tile);
});

test('deleted starter products stay deleted after a restart', async () => {
  const stores = await createTestStores();
  getProducts(stores).forEach(({ id }) =>
    stores.catalog.getState().deleteProduct(id),
  );
  expect(getProducts(await restart(stores))).toEqual([]);
});

test('another account does not see the product', async () => {
  const stores = await createTestStores();
  const tile = createTile();
  stores.catalog.getState().saveProduct(tile);
  expect(
    getProducts(await restart(stores, { accountId: 'account-2' })),
  ).not.toContainEqual(tile);
});
