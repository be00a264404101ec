import { findOverlappingRoomIds } from '../plan/findOverlappingRoomIds';
import {
  listGuessedWallIds,
  needsMeasurementCheck,
} from '../plan/measurementStatus';
import { findProduct } from '../products/productEdits';

const MAX_LISTED_NAME_COUNT = 3;

const DOUBT_TEXTS = {
  noProduct: {
    title: 'No product yet',
    consequence: 'Not in the order.',
    actionLabel: 'Assign',
  },
  guessedWalls: {
    title: 'Walls not measured',
    consequence: 'The size is a guess.',
    actionLabel: 'Measure',
  },
  checkMeasurements: {
    title: 'Check measurements',
    consequence: "The walls don't quite meet.",
    actionLabel: 'Check',
  },
  overlap: {
    title: 'Rooms overlap',
    consequence: 'Shared floor counts twice.',
    actionLabel: 'Show',
  },
  tightFit: {
    title: 'Tight fit on the roll',
    consequence: 'Little or nothing to trim.',
    actionLabel: 'Review',
  },
};

export function formatNames(items) {
  const names = items
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(item => item.name)
    .join(', ');
  const omittedCount = items.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${names} and ${omittedCount} more` : names;
}

/**
 * Lists what makes the estimate doubtful: at most one entry of each kind, with
 * its user-facing texts and the affected `rooms` and `stairs`.
 */
export function listEstimateDoubts(plan, rollPlansByProductId) {
  const hasNoProduct = item => !findProduct(plan, item.productId);
  const filterRoomsById = ids => {
    const idSet = new Set(ids);
    return plan.rooms.filter(room => idSet.has(room.id));
  };
  const tightFitRoomIds = Object.values(rollPlansByProductId).flatMap(
    ({ rollPlan }) => rollPlan.tightFitRoomIds,
  );
  return [
    {
      kind: 'noProduct',
      rooms: plan.rooms.filter(hasNoProduct),
      stairs: plan.stairs.filter(hasNoProduct),
    },
    {
      kind: 'guessedWalls',
      rooms: plan.rooms.filter(room => listGuessedWallIds(room).length > 0),
    },
    {
      kind: 'checkMeasurements',
      rooms: plan.rooms.filter(needsMeasurementCheck),
    },
    { kind: 'overlap', rooms: filterRoomsById(findOverlappingRoomIds(plan)) },
    { kind: 'tightFit', rooms: filterRoomsById(tightFitRoomIds) },
  ]
    .map(({ kind, rooms, stairs = [] }) => ({
      kind,
      rooms,
      stairs,
      names: formatNames([...rooms, ...stairs]),
      ...DOUBT_TEXTS[kind],
    }))
    .filter(({ rooms, stairs }) => rooms.length + stairs.length > 0);
}
