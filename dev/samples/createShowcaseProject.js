import { productColors } from '../../src/constants/theme';
import { createRoom } from '../../src/domain/plan/createRoom';
import { createProject } from '../../src/domain/project/createProject';
import { createStairs } from '../../src/domain/stairs/createStairs';
import { createId } from '../../src/utils/createId';
import { SAMPLE_SETTINGS, createSampleProducts } from './createSampleProducts';
import { addWallTile, listRectangleCorners } from './planParts';

const createCutout = (kind, x, y, widthMm, depthMm) => ({
  id: createId(),
  kind,
  center: { x, y },
  widthMm,
  depthMm,
  angleRad: 0,
});

function curveWall(room, wallIndex, arcRiseMm) {
  const walls = room.walls.map((wall, index) =>
    index === wallIndex ? { ...wall, arcRiseMm } : wall,
  );
  return { ...room, walls };
}

/** Returns two levels with curved walls, cut-outs, lay patterns and a landing. */
export function createShowcaseProject() {
  const project = createProject({ name: 'Harbor View' }, SAMPLE_SETTINGS);
  const levels = [...project.plan.levels, { id: createId(), name: 'Upstairs' }];
  const products = createSampleProducts();
  products.carpet = {
    ...products.carpet,
    name: 'Plush carpet',
    color: productColors.sand,
    repeatMm: null,
  };
  const create = (name, level, product, corners) => ({
    ...createRoom({
      name,
      levelId: level.id,
      source: 'typed',
      vertices: corners.map(([x, y]) => ({ x, y })),
    }),
    productId: product.id,
  });

  const rooms = [
    {
      ...curveWall(
        create(
          'Lounge',
          levels[0],
          products.wood,
          listRectangleCorners(0, 0, 5000, 4500),
        ),
        0,
        900,
      ),
      layout: { pattern: 'herringbone', angleRad: 0 },
      cutouts: [createCutout('circle', 3800, 1500, 400, 400)],
    },
    {
      ...create(
        'Kitchen',
        levels[0],
        products.floorTile,
        listRectangleCorners(5100, 0, 9000, 4500),
      ),
      layout: { pattern: 'diagonal', angleRad: 0 },
      cutouts: [createCutout('rectangle', 7050, 1800, 1800, 900)],
    },
    create(
      'Bedroom',
      levels[1],
      products.carpet,
      listRectangleCorners(0, 0, 6000, 5000),
    ),
    addWallTile(
      curveWall(
        create(
          'Shower room',
          levels[1],
          products.floorTile,
          listRectangleCorners(6100, 0, 9000, 3000),
        ),
        0,
        600,
      ),
      products,
    ),
  ];
  const stairs = createStairs({
    levelId: levels[0].id,
    kind: 'landing',
    landingLengthMm: 900,
    landingWidthMm: 1400,
    position: { x: 9200, y: 0 },
    productId: products.wood.id,
  });
  return {
    ...project,
    plan: {
      ...project.plan,
      levels,
      rooms,
      stairs: [stairs],
      products: Object.values(products),
    },
  };
}
