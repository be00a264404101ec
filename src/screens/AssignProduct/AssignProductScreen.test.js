import { screen } from '@testing-library/react-native';
import {
  createFlight,
  createJob,
  createRectangle,
  createTile,
} from '../../../test/estimateFixtures';
import { renderScreen } from '../../../test/renderApp';
import { enterText, pressButton, pressText } from '../../../test/userActions';
import { ROUTES } from '../../constants/routes';

async function openAssignment(planFields, params) {
  const project = createJob(planFields);
  const stores = await renderScreen(ROUTES.assignProduct, {
    params: { projectId: project.id, ...params },
    projects: [project],
    settings: { units: 'metric' },
  });
  return {
    getPlan: () => stores.projects.getState().projectsById[project.id].plan,
    getCatalog: () => stores.catalog.getState().products,
  };
}

async function editCopyOfStarterTile() {
  const app = await openAssignment({ rooms: [createRectangle(null)] });
  await pressText('Porcelain tile');
  await pressButton('Edit product');
  await enterText('Waste', '15');
  await pressButton('Save product');
  return app;
}

test('an empty plan offers the way to draw', async () => {
  await openAssignment({});
  expect(screen.getByText('Nothing to cover yet')).toBeOnTheScreen();
});

test('assigns one product to everything that has none', async () => {
  const tile = createTile();
  const { getPlan } = await openAssignment({
    products: [tile],
    rooms: [createRectangle(tile), createRectangle(null, { name: 'Hall' })],
    stairs: [createFlight(null)],
  });
  await pressText('Plush carpet');
  await pressButton('Assign product');
  const { rooms, stairs, products } = getPlan();
  expect([...rooms, ...stairs].map(({ productId }) => productId)).toEqual([
    tile.id,
    products[1].id,
    products[1].id,
  ]);
});

test('a product created on the way is selected', async () => {
  const { getPlan } = await openAssignment({ rooms: [createRectangle(null)] });
  await pressButton('New product');
  await enterText('Name', 'Wool twist');
  await pressButton('Save product');
  await pressButton('Assign product');
  expect(getPlan().products).toMatchObject([
    { name: 'Wool twist', rollWidthMm: 4000 },
  ]);
});

test('a waste override reaches only the selected room', async () => {
  const tile = createTile();
  const rooms = [
    createRectangle(tile),
    createRectangle(tile, { name: 'Hall' }),
  ];
  const { getPlan } = await openAssignment(
    { products: [tile], rooms },
    { roomIds: [rooms[1].id] },
  );
  await pressButton('Waste 10%');
  await enterText('Waste in this room', '20');
  await pressButton('Save');
  await pressButton('Assign product');
  expect(getPlan().rooms.map(room => room.wastePct)).toEqual([null, 20]);
});

test('"No product" removes the product', async () => {
  const tile = createTile();
  const { getPlan } = await openAssignment({
    products: [tile],
    rooms: [createRectangle(tile)],
  });
  await pressText('No product');
  await pressButton('Remove product');
  expect(getPlan().rooms[0].productId).toBeNull();
});

test("editing changes the project's copy and not the catalog", async () => {
  const { getPlan, getCatalog } = await editCopyOfStarterTile();
  const [copy] = getPlan().products;
  expect(copy.wastePct).toBe(15);
  expect(getCatalog().find(({ id }) => id === copy.id).wastePct).toBe(10);
});

test('a copy that differs can be updated from the catalog', async () => {
  const { getPlan } = await editCopyOfStarterTile();
  await pressText('Update from catalog');
  expect(getPlan().products[0].wastePct).toBe(10);
});
