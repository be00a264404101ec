import { importArchive, backUp } from '../../../test/archiveData';
import { createTestStores } from '../../../test/createTestStores';
import * as limits from '../../constants/limits';
import { createRoom } from '../../domain/plan/createRoom';
import { createStarterProducts } from '../../domain/products/createStarterProducts';
import { createProject } from '../../domain/project/createProject';
import { createPhoto } from '../../domain/photos/photoEdits';
import { createStairs } from '../../domain/stairs/createStairs';
import { createId } from '../../utils/createId';

const CORNER_COUNT = limits.MAX_WALL_COUNT / limits.MAX_ROOM_COUNT;
// Each of these characters takes 3 bytes of UTF-8.
const NAME = '床'.repeat(limits.MAX_NAME_LENGTH);
const NOTE = '床'.repeat(limits.MAX_NOTE_LENGTH);

const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

function createTiledRoom(index, levelId, productId) {
  const vertices = createList(CORNER_COUNT, cornerIndex => {
    const angleRad = (2 * Math.PI * cornerIndex) / CORNER_COUNT;
    return {
      x: 9000 * index + 4000 * Math.cos(angleRad),
      y: 4000 * Math.sin(angleRad),
    };
  });
  const room = createRoom({ name: NAME, levelId, vertices, source: 'meter' });
  const walls = room.walls.map(wall => ({
    ...wall,
    wallStack: createList(limits.MAX_WALL_BAND_COUNT, () => ({
      id: createId(),
      productId,
      heightMm: 152.39999999999998,
    })),
  }));
  return { ...room, walls, note: NOTE, productId };
}

/** Returns a project at every limit of constants/limits.js, with a door in each wall. */
function createLargestProject() {
  const project = createProject(
    { name: NAME, notes: NOTE },
    { currency: 'USD', taxPct: 0 },
  );
  const levelId = project.plan.levels[0].id;
  const tile = {
    ...createStarterProducts({ units: 'metric', defaultWastePct: 10 }).find(
      ({ type }) => type === 'tile',
    ),
    id: createId(),
  };
  const rooms = createList(limits.MAX_ROOM_COUNT, index =>
    createTiledRoom(index, levelId, tile.id),
  );
  const doors = rooms
    .flatMap(room => room.walls)
    .map(wall => ({
      id: createId(),
      kind: 'door',
      wallId: wall.id,
      adjoiningWallId: null,
      offsetMm: 100,
      widthMm: 800,
      heightMm: 2000,
      depthMm: 100,
      hinge: 'start',
      swing: 'in',
    }));
  const stairs = createList(limits.MAX_STAIRS_COUNT, () =>
    createStairs({ levelId, name: NAME, steps: limits.MAX_STEP_COUNT }),
  );
  return {
    ...project,
    plan: { ...project.plan, rooms, doors, stairs, products: [tile] },
    photos: createList(limits.MAX_PHOTO_COUNT, index => ({
      ...createPhoto(`account-1/${project.id}/${index}.jpg`),
      caption: '床'.repeat(200),
    })),
  };
}

const project = createLargestProject();
let stores;

beforeAll(async () => {
  stores = await createTestStores();
  stores.projects.getState().addProjects([project]);
  for (const { path } of project.photos) {
    await stores.services.files.writeBytes(path, Uint8Array.of(1));
  }
  await stores.storage.flush();
});

test('a project at every limit opens after a restart', async () => {
  const { projects } = await createTestStores({ services: stores.services });
  const result = await projects.getState().loadProject(project.id);
  expect(result.project.plan.rooms.at(-1)).toEqual(project.plan.rooms.at(-1));
});

test('a project at every limit is restored from a backup', async () => {
  const result = await importArchive(
    await createTestStores(),
    await backUp(stores),
  );
  expect(result.projects[0].photos).toHaveLength(limits.MAX_PHOTO_COUNT);
});
