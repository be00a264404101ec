import {
  createCarpet,
  createFlight,
  createJob,
  createRectangle,
  createTile,
} from '../../../test/estimateFixtures';
import {
  assignProduct,
  removeProductFromPlan,
  updatePlanProduct,
} from './productEdits';

const carpet = createCarpet();

describe('assignProduct', () => {
  const rooms = [createRectangle(null), createRectangle(null)];
  const stairs = [createFlight(null)];
  const { plan } = assignProduct(createJob({ rooms, stairs }).plan, {
    product: carpet,
    roomIds: [rooms[0].id],
    stairsIds: [stairs[0].id],
  });

  test('sets the product of the given rooms and stairs', () => {
    expect(
      [...plan.rooms, ...plan.stairs].map(({ productId }) => productId),
    ).toEqual([carpet.id, null, carpet.id]);
  });

  test('keeps the identity of other rooms', () => {
    expect(plan.rooms[1]).toBe(rooms[1]);
  });

  test("keeps the project's copy when the catalog product has changed", () => {
    const product = { ...carpet, rollWidthMm: 5000 };
    expect(
      assignProduct(plan, { product, roomIds: [rooms[1].id] }).plan.products,
    ).toEqual([carpet]);
  });
});

test('updating a copy keeps its roll options', () => {
  const rollOptions = { planningMethod: 'leastWaste' };
  const { plan } = createJob({ products: [{ ...carpet, rollOptions }] });
  expect(
    updatePlanProduct(plan, { ...carpet, name: 'Twist' }).plan.products[0],
  ).toMatchObject({ name: 'Twist', rollOptions });
});

test('a wall tile cannot become a carpet', () => {
  const tile = createTile();
  const room = createRectangle(null);
  room.walls[0].wallStack = [
    { id: 'band', productId: tile.id, heightMm: 1200 },
  ];
  const { plan } = createJob({ products: [tile], rooms: [room] });
  expect(updatePlanProduct(plan, { ...carpet, id: tile.id }).errorCode).toBe(
    'productOnWall',
  );
});

test('a product in use cannot be removed', () => {
  const { plan } = createJob({
    products: [carpet],
    stairs: [createFlight(carpet)],
  });
  expect(removeProductFromPlan(plan, carpet.id).errorCode).toBe('productInUse');
});
