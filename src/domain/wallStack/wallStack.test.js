import { createRoom } from '../plan/createRoom';
import { computeRoomArea } from '../plan/roomGeometry';
import { findWall } from '../plan/walls';
import { createProduct } from '../products/createProduct';
import { listWallTileAreas } from './listWallTileAreas';
import {
  applyStackToRoom,
  isStackOnAllWalls,
  moveBand,
  removeBand,
  saveBand,
} from './wallStackEdits';

const FIELD_TILE = createProduct({ name: 'Field', type: 'tile' });
const ACCENT_TILE = createProduct({ name: 'Accent', type: 'tile' });
const ROOM = createRoom({
  name: 'Bath',
  levelId: 'level',
  wallHeightMm: 2400,
  vertices: [
    { x: 0, y: 0 },
    { x: 3000, y: 0 },
    { x: 3000, y: 2000 },
    { x: 0, y: 2000 },
  ],
});
const wallId = ROOM.walls[0].id;
const DOOR = {
  id: 'door',
  wallId,
  adjoiningWallId: null,
  offsetMm: 500,
  widthMm: 800,
  heightMm: 2000,
  depthMm: 100,
  hinge: 'start',
  swing: 'in',
};

function createTiledPlan(bands, { doors = [], room = ROOM } = {}) {
  return bands.reduce(
    (plan, [product, heightMm]) =>
      saveBand(plan, { wallId, product, heightMm }).plan,
    { rooms: [room], doors, products: [] },
  );
}
const listAreas = (plan, room = plan.rooms[0]) =>
  listWallTileAreas(plan, room).map(({ areaMm2 }) => areaMm2);
const getBands = plan => findWall(plan, wallId).wall.wallStack;

describe('listWallTileAreas', () => {
  it('counts 2.64 m² for 1.2 m of tile on a 3 m wall with a 0.8 m door', () => {
    expect(
      listAreas(createTiledPlan([[FIELD_TILE, 1200]], { doors: [DOOR] })),
    ).toEqual([2640000]);
  });

  it('deducts a door only up to its head', () => {
    const plan = createTiledPlan(
      [
        [FIELD_TILE, 1800],
        [ACCENT_TILE, 600],
      ],
      { doors: [DOOR] },
    );
    expect(listAreas(plan)).toEqual([2200 * 1800, 3000 * 600 - 800 * 200]);
  });

  it('deducts a door that belongs to the adjoining room', () => {
    const hall = createRoom({
      name: 'Hall',
      levelId: 'level',
      vertices: ROOM.vertices.map(({ x, y }) => ({ x, y: y - 2100 })),
    });
    const door = { ...DOOR, wallId: hall.walls[2].id, adjoiningWallId: wallId };
    const plan = createTiledPlan([[FIELD_TILE, 1200]], { doors: [door] });
    expect(listAreas({ ...plan, rooms: [...plan.rooms, hall] })).toEqual([
      2640000,
    ]);
  });

  it('adds up the bands of one product', () => {
    const plan = createTiledPlan([
      [FIELD_TILE, 1000],
      [ACCENT_TILE, 100],
      [FIELD_TILE, 200],
    ]);
    expect(listWallTileAreas(plan, plan.rooms[0])).toEqual([
      { productId: FIELD_TILE.id, areaMm2: 3000 * 1200 },
      { productId: ACCENT_TILE.id, areaMm2: 3000 * 100 },
    ]);
  });

  it('measures a curved wall along its arc', () => {
    const [wall, ...otherWalls] = ROOM.walls;
    const room = {
      ...ROOM,
      walls: [{ ...wall, arcRiseMm: 1500 }, ...otherWalls],
    };
    const [areaMm2] = listAreas(
      createTiledPlan([[FIELD_TILE, 1000]], { room }),
    );
    expect(areaMm2).toBeCloseTo(Math.PI * 1500 * 1000);
  });

  it('stops at a ceiling that was lowered afterwards', () => {
    const plan = createTiledPlan([
      [FIELD_TILE, 2200],
      [ACCENT_TILE, 200],
    ]);
    expect(listAreas(plan, { ...plan.rooms[0], wallHeightMm: 2100 })).toEqual([
      3000 * 2100,
    ]);
  });
});

describe('saveBand', () => {
  it('copies the tile into the project', () => {
    expect(createTiledPlan([[FIELD_TILE, 1200]]).products).toEqual([
      FIELD_TILE,
    ]);
  });

  it('leaves the floor area unchanged', () => {
    const plan = createTiledPlan([[FIELD_TILE, 1200]]);
    expect(computeRoomArea(plan, plan.rooms[0])).toBe(6000000);
  });

  it('lets a band grow into the height that it already takes', () => {
    const plan = createTiledPlan([[FIELD_TILE, 2000]]);
    const bandId = getBands(plan)[0].id;
    const result = saveBand(plan, {
      wallId,
      bandId,
      product: FIELD_TILE,
      heightMm: 2400,
    });
    expect(getBands(result.plan)).toEqual([
      { id: bandId, productId: FIELD_TILE.id, heightMm: 2400 },
    ]);
  });

  it.each([
    ['tallerThanWall', FIELD_TILE, 410],
    ['noHeight', FIELD_TILE, 0],
    ['notTile', createProduct({ name: 'Plush', type: 'carpet' }), 100],
  ])('refuses with %s', (errorCode, product, heightMm) => {
    const plan = createTiledPlan([[FIELD_TILE, 2000]]);
    expect(saveBand(plan, { wallId, product, heightMm })).toMatchObject({
      errorCode,
    });
  });

  it('refuses a ninth band', () => {
    const plan = createTiledPlan(Array(8).fill([FIELD_TILE, 100]));
    expect(
      saveBand(plan, { wallId, product: FIELD_TILE, heightMm: 100 }).errorCode,
    ).toBe('tooManyBands');
  });
});

describe('a stack of two bands', () => {
  const plan = createTiledPlan([
    [FIELD_TILE, 1000],
    [ACCENT_TILE, 100],
  ]);
  const [lowerBand, upperBand] = getBands(plan);

  it('loses only the removed band', () => {
    expect(
      getBands(removeBand(plan, { wallId, bandId: lowerBand.id }).plan),
    ).toEqual([upperBand]);
  });

  it('swaps them when the lower one moves up', () => {
    const result = moveBand(plan, { wallId, bandId: lowerBand.id, offset: 1 });
    expect(getBands(result.plan)).toEqual([upperBand, lowerBand]);
  });

  it('is unchanged when the lower one moves down', () => {
    expect(
      moveBand(plan, { wallId, bandId: lowerBand.id, offset: -1 }).plan,
    ).toBe(plan);
  });

  it('covers the perimeter when applied to the room', () => {
    expect(listAreas(applyStackToRoom(plan, { wallId }).plan)).toEqual([
      10000 * 1000,
      10000 * 100,
    ]);
  });

  it('is on all walls only after it is applied to the room', () => {
    const plans = [plan, applyStackToRoom(plan, { wallId }).plan];
    expect(
      plans.map(item => isStackOnAllWalls(findWall(item, wallId))),
    ).toEqual([false, true]);
  });
});
