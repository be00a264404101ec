import { createRoom } from '../../src/domain/plan/createRoom';
import { createProject } from '../../src/domain/project/createProject';
import { SAMPLE_SETTINGS, createSampleProducts } from './createSampleProducts';
import {
  WALL_THICKNESS_MM,
  addWallTile,
  createSampleDoor,
  listRectangleCorners,
} from './planParts';

const NOTCH_MM = 900;
const DOOR_OFFSET_MM = 400;

// Steps by a prime, so that sizes vary and are the same on every run.
const getSideMm = index => 2800 + ((index * 937) % 2600);

function getStartMm(index, firstSideIndex) {
  return Array.from({ length: index }).reduce(
    (startMm, _, step) =>
      startMm + getSideMm(firstSideIndex + step) + WALL_THICKNESS_MM,
    0,
  );
}

function listCorners(index, columnCount) {
  const row = Math.floor(index / columnCount);
  const left = getStartMm(index % columnCount, row * columnCount);
  const top = getStartMm(row, 1);
  const right = left + getSideMm(index);
  const bottom = top + getSideMm(row + 1);
  const corners = listRectangleCorners(left, top, right, bottom);
  if (index % 3 === 1) {
    corners.splice(
      2,
      1,
      [right, bottom - NOTCH_MM],
      [right - NOTCH_MM, bottom - NOTCH_MM],
      [right - NOTCH_MM, bottom],
    );
  }
  return corners;
}

/** Returns a grid of rectangular and L-shaped rooms with doors and products. */
export function createLargeProject(roomCount, details) {
  const project = createProject(
    { name: `${roomCount}-room building`, ...details },
    SAMPLE_SETTINGS,
  );
  const products = createSampleProducts();
  const { carpet, wood, floorTile } = products;
  const floorProducts = [carpet, wood, carpet, carpet, floorTile];
  const columnCount = Math.ceil(Math.sqrt(roomCount));
  const rooms = Array.from({ length: roomCount }, (_, index) => {
    const product = floorProducts[index % floorProducts.length];
    const room = {
      ...createRoom({
        name: `Room ${index + 1}`,
        levelId: project.plan.levels[0].id,
        vertices: listCorners(index, columnCount).map(([x, y]) => ({ x, y })),
        source: 'typed',
      }),
      productId: product.id,
    };
    return product === floorTile ? addWallTile(room, products) : room;
  });
  const doors = rooms.flatMap((room, index) =>
    index % columnCount === 0
      ? []
      : createSampleDoor({
          wallId: rooms[index - 1].walls[1].id,
          adjoiningWallId: room.walls[room.walls.length - 1].id,
          offsetMm: DOOR_OFFSET_MM,
        }),
  );
  return {
    ...project,
    plan: { ...project.plan, rooms, doors, products: Object.values(products) },
  };
}
