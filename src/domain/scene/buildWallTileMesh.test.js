import {
  createSampleDoor,
  listRectangleCorners,
} from '../../../dev/samples/planParts';
import {
  createScenePlan,
  createSceneRoom,
} from '../../../test/createScenePlan';
import {
  computeMeshArea,
  computeNormal,
  listTriangles,
} from '../../../test/measureMesh';
import { createProduct } from '../products/createProduct';
import { saveBand } from '../wallStack/wallStackEdits';
import { buildWallTileMesh } from './buildWallTileMesh';
import { MATERIALS } from './finishes';

const ROOM = createSceneRoom(listRectangleCorners(0, 0, 3000, 2000));
const wallId = ROOM.walls[0].id;
const BOARD = { name: 'Backer board', coverageMm2: 1e6 };

function buildMesh(options, { doors = [], underlayer = BOARD } = {}) {
  const product = createProduct({
    name: 'Subway',
    type: 'tile',
    unitLenMm: 200,
    unitWidMm: 100,
    underlayer,
  });
  const { plan } = saveBand(createScenePlan([ROOM], { doors }), {
    wallId,
    product,
    heightMm: 1200,
  });
  return buildWallTileMesh(plan, plan.rooms, {
    areTilesVisible: true,
    ...options,
  });
}
const listMaterials = ({ attributes }) => [
  ...new Set(attributes.pattern.array.filter((_, index) => index % 4 === 0)),
];

it('leaves the door out of the tile', () => {
  const doors = [createSampleDoor({ wallId, offsetMm: 500, widthMm: 800 })];
  expect(
    computeMeshArea(buildMesh({})) - computeMeshArea(buildMesh({}, { doors })),
  ).toBeCloseTo(800 * 1200);
});

it('faces into the room', () => {
  expect(
    listTriangles(buildMesh({})).every(
      triangle => computeNormal(triangle)[2] > 0,
    ),
  ).toBe(true);
});

it.each([
  [true, false, [MATERIALS.tile]],
  [true, true, [MATERIALS.underlayer, MATERIALS.tile]],
  [false, true, [MATERIALS.underlayer]],
  [false, false, []],
])(
  'draws the right layers with tiles %s and underlayer %s',
  (areTilesVisible, isUnderlayerVisible, expected) => {
    expect(
      listMaterials(buildMesh({ areTilesVisible, isUnderlayerVisible })),
    ).toEqual(expected);
  },
);

it('keeps tile that has no underlayer to reveal', () => {
  expect(
    listMaterials(
      buildMesh({ isUnderlayerVisible: true }, { underlayer: null }),
    ),
  ).toEqual([MATERIALS.tile]);
});
