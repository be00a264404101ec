import { sceneColors } from '../../constants/theme';
import { addVectors, rotateVector } from '../geometry/vector';
import { getCutoutOutline } from '../plan/cutoutGeometry';
import { findProduct } from '../products/productEdits';
import { createFinish, getFloorFinish } from './finishes';

const COUNTER_HEIGHT_MM = 900;
const MAX_COLUMN_SIZE_MM = 600;
const TREAD_THICKNESS_MM = 35;
const RISER_THICKNESS_MM = 12;
const RISER_BRIGHTNESS = 0.7;
const FIXTURE_FINISH = createFinish(sceneColors.fixture);
const SECTION_FINISH = createFinish(sceneColors.wallSection);

/** A small cut-out is shown as a column and a large one as a counter. */
function createCutoutBlock(cutout, room) {
  const isColumn =
    Math.max(cutout.widthMm, cutout.depthMm) <= MAX_COLUMN_SIZE_MM;
  return {
    outline: getCutoutOutline(cutout),
    topMm: isColumn ? room.wallHeightMm : COUNTER_HEIGHT_MM,
    sideFinish: FIXTURE_FINISH,
    topFinish: isColumn ? SECTION_FINISH : FIXTURE_FINISH,
  };
}

/** Before rotation, a flight climbs toward smaller y and ends at its landing. */
function listStairsBlocks(stairs, product) {
  const { steps, treadMm, riserMm, nosingMm, widthMm } = stairs;
  const covering = getFloorFinish(product);
  const shadedCovering = {
    ...covering,
    color: covering.color.map(channel => channel * RISER_BRIGHTNESS),
  };
  const landingLengthMm =
    stairs.kind === 'landing' ? stairs.landingLengthMm : 0;
  const createBlock = (
    blockWidthMm,
    [back, front],
    [bottomMm, topMm],
    finish,
  ) => ({
    outline: [
      [0, back],
      [blockWidthMm, back],
      [blockWidthMm, front],
      [0, front],
    ].map(([x, y]) =>
      addVectors(stairs.position, rotateVector({ x, y }, stairs.angleRad)),
    ),
    bottomMm,
    topMm,
    sideFinish: finish === covering ? shadedCovering : finish,
    topFinish: finish,
  });
  const createPlatform = (blockWidthMm, [back, front], topMm, overhangMm) => {
    const undersideMm = topMm - Math.min(TREAD_THICKNESS_MM, riserMm / 2);
    return [
      createBlock(
        blockWidthMm,
        [back, front],
        [0, undersideMm],
        FIXTURE_FINISH,
      ),
      createBlock(
        blockWidthMm,
        [back, front + overhangMm],
        [undersideMm, topMm],
        covering,
      ),
    ];
  };

  const stepBlocks = Array.from({ length: steps }, (_, index) => {
    const front = landingLengthMm + (steps - index) * treadMm;
    const topMm = (index + 1) * riserMm;
    return [
      ...createPlatform(widthMm, [front - treadMm, front], topMm, nosingMm),
      createBlock(
        widthMm,
        [front, front + RISER_THICKNESS_MM],
        [topMm - riserMm, topMm],
        covering,
      ),
    ];
  }).flat();
  return landingLengthMm > 0
    ? [
        ...stepBlocks,
        ...createPlatform(
          stairs.landingWidthMm,
          [0, landingLengthMm],
          steps * riserMm,
          0,
        ),
      ]
    : stepBlocks;
}

/** Returns the cut-outs and stairs as `{ outline, bottomMm, topMm, sideFinish, topFinish }`. */
export function listFixtureBlocks(plan, { rooms, stairs }) {
  return [
    ...rooms.flatMap(room =>
      room.cutouts.map(cutout => createCutoutBlock(cutout, room)),
    ),
    ...stairs.flatMap(flight =>
      listStairsBlocks(flight, findProduct(plan, flight.productId)),
    ),
  ];
}
