import {
  DEFAULT_WALL_HEIGHT_MM,
  createRoom,
} from '../../src/domain/plan/createRoom';
import { createProject } from '../../src/domain/project/createProject';
import {
  DEFAULT_STAIRS_SIZES,
  createStairs,
} from '../../src/domain/stairs/createStairs';
import { MM_PER_FOOT } from '../../src/domain/units/conversions';
import { SAMPLE_SETTINGS, createSampleProducts } from './createSampleProducts';
import {
  WALL_THICKNESS_MM,
  addWallTile,
  createSampleDoor,
  listRectangleCorners,
} from './planParts';

export const SAMPLE_TAGS = [
  { id: 'sample-tag-retail', label: 'Retail', tone: 'blue' },
  { id: 'sample-tag-quoted', label: 'Quoted', tone: 'amber' },
];

// The plan's wall lines, in feet.
const WALL = WALL_THICKNESS_MM / MM_PER_FOOT;
const HALL_TOP = 14 + WALL;
const HALL_BOTTOM = HALL_TOP + 4.5;
const BEDROOM_TOP = HALL_BOTTOM + WALL;
const BATH_TOP = BEDROOM_TOP + 5.5;
const BOTTOM = BATH_TOP + 8;
const BATH_LEFT = 13.5 + WALL;
const BATH_RIGHT = BATH_LEFT + 6;
const RIGHT = BATH_RIGHT + WALL + 9.5;
const STAIRS_LEFT = RIGHT + WALL;
const HALL_RIGHT = STAIRS_LEFT + 3;

function createRooms(levelId, products) {
  const create = (name, product, corners) => ({
    ...createRoom({
      name,
      levelId,
      vertices: corners.map(([x, y]) => ({
        x: x * MM_PER_FOOT,
        y: y * MM_PER_FOOT,
      })),
      source: 'typed',
      wallHeightMm: DEFAULT_WALL_HEIGHT_MM.imperial,
    }),
    productId: product.id,
  });
  const { carpet, floorTile, wood } = products;
  return {
    living: create('Living room', carpet, listRectangleCorners(0, 0, 18.5, 14)),
    kitchen: create('Kitchen', floorTile, [
      [18.5 + WALL, 0],
      [RIGHT - 3, 0],
      [RIGHT, 3],
      [RIGHT, 14],
      [18.5 + WALL, 14],
    ]),
    hall: create('Hall', wood, [
      [0, HALL_TOP],
      [HALL_RIGHT, HALL_TOP],
      [HALL_RIGHT, HALL_BOTTOM],
      [BATH_RIGHT, HALL_BOTTOM],
      [BATH_RIGHT, BATH_TOP - WALL],
      [BATH_LEFT, BATH_TOP - WALL],
      [BATH_LEFT, HALL_BOTTOM],
      [0, HALL_BOTTOM],
    ]),
    firstBedroom: create('Bedroom 1', carpet, [
      [0, BEDROOM_TOP],
      [13.5, BEDROOM_TOP],
      [13.5, BOTTOM],
      [10.5, BOTTOM],
      [9, BOTTOM + 2],
      [4.5, BOTTOM + 2],
      [3, BOTTOM],
      [0, BOTTOM],
    ]),
    bath: addWallTile(
      create(
        'Bath',
        floorTile,
        listRectangleCorners(BATH_LEFT, BATH_TOP, BATH_RIGHT, BOTTOM),
      ),
      products,
    ),
    secondBedroom: create(
      'Bedroom 2',
      carpet,
      listRectangleCorners(
        BATH_RIGHT + WALL,
        BEDROOM_TOP,
        RIGHT,
        BEDROOM_TOP + 11.5,
      ),
    ),
  };
}

function createDoors({ hall, ...rooms }) {
  const connectToHall = (wall, offsetFeet, hallWallIndex) =>
    createSampleDoor({
      wallId: wall.id,
      adjoiningWallId: hall.walls[hallWallIndex].id,
      offsetMm: offsetFeet * MM_PER_FOOT,
    });
  return [
    connectToHall(rooms.living.walls[2], 3.5, 0),
    connectToHall(rooms.kitchen.walls[3], 5, 0),
    connectToHall(rooms.firstBedroom.walls[0], 9.5, 6),
    connectToHall(rooms.bath.walls[0], 1, 4),
    connectToHall(rooms.secondBedroom.walls[0], 1.5, 2),
    createSampleDoor({
      kind: 'opening',
      wallId: hall.walls[0].id,
      offsetMm: (STAIRS_LEFT + 0.125) * MM_PER_FOOT,
      widthMm: 2.75 * MM_PER_FOOT,
    }),
  ];
}

/** Returns a six-room imperial home with doors, stairs, wall tile and prices. */
export function createSampleHome(details) {
  const project = createProject(
    {
      name: 'Maple Street',
      customerName: 'Sample customer',
      siteAddress: '12 Maple Street',
      ...details,
    },
    SAMPLE_SETTINGS,
  );
  const levelId = project.plan.levels[0].id;
  const products = createSampleProducts();
  const rooms = createRooms(levelId, products);
  const { steps, treadMm } = DEFAULT_STAIRS_SIZES.imperial;
  const stairs = createStairs({
    ...DEFAULT_STAIRS_SIZES.imperial,
    levelId,
    position: {
      x: STAIRS_LEFT * MM_PER_FOOT,
      y: 14 * MM_PER_FOOT - steps * treadMm,
    },
    productId: products.carpet.id,
  });
  return {
    ...project,
    plan: {
      ...project.plan,
      rooms: Object.values(rooms),
      doors: createDoors(rooms),
      stairs: [stairs],
      products: Object.values(products),
    },
  };
}
