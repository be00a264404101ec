import {
  createSampleDoor,
  listRectangleCorners,
} from '../dev/samples/planParts';
import { computeEstimate } from '../src/domain/estimate/computeEstimate';
import { createRoom } from '../src/domain/plan/createRoom';
import { createProduct } from '../src/domain/products/createProduct';
import { createProject } from '../src/domain/project/createProject';
import { getRollPlans } from '../src/domain/rollPlan/getRollPlans';
import { createStairs } from '../src/domain/stairs/createStairs';

const LEVEL_ID = 'level';

/** A plain carpet on a 4 m roll. */
export function createCarpet(fields) {
  return createProduct({
    name: 'Loop carpet',
    type: 'carpet',
    rollWidthMm: 4000,
    ...fields,
  });
}

/** A tile that covers 2.5 m² a box, with 10% waste. */
export function createTile(fields) {
  return createProduct({
    name: 'Slate tile',
    type: 'tile',
    unitLenMm: 500,
    unitWidMm: 500,
    unitsPerBox: 10,
    wastePct: 10,
    ...fields,
  });
}

export function createPrices(fields) {
  return {
    currency: 'USD',
    material: null,
    labor: null,
    stepLaborMinor: null,
    underlayerMinor: null,
    ...fields,
  };
}

/** A measured rectangle, 4 m × 3 m unless stated. */
export function createRectangle(
  product,
  {
    name = 'Den',
    leftMm = 0,
    widthMm = 4000,
    depthMm = 3000,
    source = 'typed',
    ...fields
  } = {},
) {
  const vertices = listRectangleCorners(
    leftMm,
    0,
    leftMm + widthMm,
    depthMm,
  ).map(([x, y]) => ({ x, y }));
  return {
    ...createRoom({ name, levelId: LEVEL_ID, vertices, source }),
    productId: product?.id ?? null,
    ...fields,
  };
}

/** An 800 mm door from the right wall of `leftRoom` to the left of `rightRoom`. */
export function createDoorBetween(leftRoom, rightRoom, depthMm = 0) {
  return createSampleDoor({
    wallId: leftRoom.walls[1].id,
    adjoiningWallId: rightRoom?.walls[3].id ?? null,
    offsetMm: 1000,
    widthMm: 800,
    heightMm: 2000,
    depthMm,
  });
}

/** 12 steps of 250 + 180 + 25 mm, 900 mm wide: 4.914 m². */
export function createFlight(product, fields) {
  return createStairs({
    levelId: LEVEL_ID,
    steps: 12,
    riserMm: 180,
    productId: product?.id ?? null,
    ...fields,
  });
}

export function createJob({ pricing, ...planFields } = {}) {
  const project = createProject(
    { name: 'Oak Lane' },
    { currency: 'USD', taxPct: 0 },
  );
  return {
    ...project,
    plan: {
      ...project.plan,
      levels: [{ id: LEVEL_ID, name: 'Ground floor' }],
      ...planFields,
    },
    pricing: { ...project.pricing, ...pricing },
  };
}

export function estimateJob(fields) {
  const project = createJob(fields);
  return computeEstimate(project, getRollPlans(project.plan));
}
