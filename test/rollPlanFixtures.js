import { createRoom } from '../src/domain/plan/createRoom';
import { createProduct } from '../src/domain/products/createProduct';
import { createProject } from '../src/domain/project/createProject';
import { setFirstCut } from '../src/domain/rollPlan/firstCut';
import { createRectanglePoints } from './planFixtures';

/**
 * Returns a project whose rectangular rooms stand in a row and share a 4 m
 * carpet with the id 'carpet'. A room's id is its key in `sizesByName`.
 */
export function createCarpetProject(sizesByName, productFields) {
  const project = createProject(
    { name: 'Carpet job' },
    { currency: 'USD', taxPct: 0 },
  );
  const product = createProduct({
    id: 'carpet',
    name: 'Loop carpet',
    type: 'carpet',
    rollWidthMm: 4000,
    ...productFields,
  });
  let leftMm = 0;
  const rooms = Object.entries(sizesByName).map(
    ([name, [widthMm, depthMm]]) => {
      const room = createRoom({
        name,
        levelId: project.plan.levels[0].id,
        vertices: createRectanglePoints(widthMm, depthMm, leftMm),
        source: 'typed',
      });
      leftMm += widthMm + 100;
      return { ...room, id: name, productId: product.id };
    },
  );
  return { ...project, plan: { ...project.plan, rooms, products: [product] } };
}

/** Stars the cut `cutId` of the carpet of `createCarpetProject`. */
export const starCut = (plan, cutId) =>
  setFirstCut(plan, { productId: 'carpet', cutId }).plan;
