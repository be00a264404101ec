import fc from 'fast-check';
import {
  createSampleDoor,
  listRectangleCorners,
} from '../../../dev/samples/planParts';
import {
  createScenePlan,
  createSceneRoom,
} from '../../../test/createScenePlan';
import { computeMeshArea } from '../../../test/measureMesh';
import { computePolygonArea } from '../geometry/polygon';
import { createProduct } from '../products/createProduct';
import { buildFloorMesh } from './buildFloorMesh';
import { BONDS, MATERIALS } from './finishes';

const RECTANGLE = listRectangleCorners(0, 0, 4000, 3000);
const PLANK = createProduct({
  name: 'Oak',
  type: 'wood',
  unitLenMm: 1200,
  unitWidMm: 150,
});

const measureFloor = (room, planFields, options) =>
  computeMeshArea(
    buildFloorMesh(createScenePlan([room], planFields), [room], options),
  );
const createCutout = (kind, x, y) => ({
  kind,
  center: { x, y },
  widthMm: 1000,
  depthMm: 600,
  angleRad: 0,
});

function buildCoveredFloor(product, roomFields, options) {
  const room = createSceneRoom(RECTANGLE, {
    id: 'room',
    productId: product.id,
    ...roomFields,
  });
  return buildFloorMesh(
    createScenePlan([room], { products: [product] }),
    [room],
    options,
  ).attributes;
}

/** Returns how far the pattern's frame moves along the 4 m top wall. */
function measureTopWall({ surfacePoint: { array } }) {
  return [array[2] - array[0], array[3] - array[1]].map(value =>
    Math.round(Math.abs(value)),
  );
}

describe('floor area', () => {
  it('matches a U-shaped room', () => {
    const room = createSceneRoom([
      [0, 0],
      [1000, 0],
      [1000, 2000],
      [3000, 2000],
      [3000, 0],
      [4000, 0],
      [4000, 3000],
      [0, 3000],
    ]);
    expect(measureFloor(room)).toBe(8e6);
  });

  it.each([1, -1])('matches a room with a curved wall of sign %i', sign => {
    const room = createSceneRoom(RECTANGLE);
    const walls = room.walls.map((wall, index) => ({
      ...wall,
      arcRiseMm: index === 1 ? sign * 1400 : 0,
    }));
    // The circular segment of a 3000 mm chord and a 1400 mm rise.
    const radiusMm = (1500 ** 2 + 1400 ** 2) / 2800;
    const segmentMm2 =
      radiusMm ** 2 * Math.acos(1 - 1400 / radiusMm) - (radiusMm - 1400) * 1500;
    const ratio = measureFloor({ ...room, walls }) / (12e6 + sign * segmentMm2);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.0011);
  });

  it.each([
    ['an island', createCutout('rectangle', 2000, 1500), 600000],
    ['a hearth against a wall', createCutout('rectangle', 2000, 300), 600000],
    ['a column', createCutout('circle', 2000, 1500), Math.PI * 500 ** 2],
  ])('leaves out %s', (name, cutout, cutoutMm2) => {
    const areaMm2 = measureFloor(
      createSceneRoom(RECTANGLE, { cutouts: [cutout] }),
    );
    expect(areaMm2 / (12e6 - cutoutMm2)).toBeCloseTo(1, 3);
  });

  it('includes half of a doorway', () => {
    const room = createSceneRoom(RECTANGLE);
    const door = createSampleDoor({
      wallId: room.walls[0].id,
      offsetMm: 500,
      widthMm: 800,
      depthMm: 100,
    });
    expect(measureFloor(room, { doors: [door] })).toBe(12e6 + 800 * 50);
  });

  it('matches any star-shaped room, with or without its underlayer showing', () => {
    const radii = fc.array(fc.integer({ min: 500, max: 6000 }), {
      minLength: 3,
      maxLength: 30,
    });
    fc.assert(
      fc.property(radii, fc.boolean(), (radiiMm, isUnderlayerVisible) => {
        const room = createSceneRoom(
          radiiMm.map((radiusMm, index) => {
            const angleRad = (2 * Math.PI * index) / radiiMm.length;
            return [
              radiusMm * Math.cos(angleRad),
              radiusMm * Math.sin(angleRad),
            ];
          }),
        );
        const areaMm2 = measureFloor(room, {}, { isUnderlayerVisible });
        expect(areaMm2 / computePolygonArea(room.vertices)).toBeCloseTo(1, 3);
      }),
      { seed: 9 },
    );
  });
});

describe('floor pattern', () => {
  it('has the true plank size, staggered by thirds', () => {
    expect([...buildCoveredFloor(PLANK).pattern.array.subarray(0, 4)]).toEqual([
      MATERIALS.plank,
      BONDS.thirdOffset,
      1200,
      150,
    ]);
  });

  it('runs along the longest wall by default', () => {
    expect(measureTopWall(buildCoveredFloor(PLANK))).toEqual([4000, 0]);
  });

  it('turns by 45° for a diagonal layout', () => {
    const floor = buildCoveredFloor(PLANK, {
      layout: { pattern: 'diagonal', angleRad: 0 },
    });
    expect(measureTopWall(floor)).toEqual([2828, 2828]);
  });

  it('follows the pile direction of the roll plan', () => {
    const carpet = createProduct({
      name: 'Plush',
      type: 'carpet',
      rollWidthMm: 4000,
    });
    const rollLayoutsByRoomId = new Map([
      ['room', { pileAngleRad: Math.PI / 2 }],
    ]);
    expect(
      measureTopWall(buildCoveredFloor(carpet, {}, { rollLayoutsByRoomId })),
    ).toEqual([0, 4000]);
  });
});
