import { createId } from '../../utils/createId';

/** The size of a typical flight in each unit system. */
export const DEFAULT_STAIRS_SIZES = {
  imperial: {
    steps: 13,
    treadMm: 254,
    riserMm: 190.5,
    nosingMm: 25.4,
    widthMm: 914.4,
  },
  metric: { steps: 13, treadMm: 250, riserMm: 190, nosingMm: 25, widthMm: 900 },
};

/** Creates a stairs record. `fields` needs at least `levelId`. */
export function createStairs(fields) {
  return {
    id: createId(),
    name: 'Stairs',
    position: { x: 0, y: 0 },
    angleRad: 0,
    kind: 'straight',
    ...DEFAULT_STAIRS_SIZES.metric,
    landingLengthMm: null,
    landingWidthMm: null,
    winderCount: 0,
    openSideCount: 0,
    productId: null,
    ...fields,
  };
}
