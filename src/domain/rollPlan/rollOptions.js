import { DEFAULT_MAX_CROSS_SEAM_COUNT, DEFAULT_TRIM_MM } from './rollRules';

export const PLANNING_METHOD_LABELS = {
  standard: 'Standard',
  leastWaste: 'Least waste',
};

const DEFAULT_ROOM_OPTIONS = {
  pileAngleRad: null,
  seam: null,
  hasExtraFill: false,
};

export function getProductRollOptions(product) {
  return {
    planningMethod: 'standard',
    maxCrossSeamCount:
      product.type === 'vinyl' ? 0 : DEFAULT_MAX_CROSS_SEAM_COUNT,
    trimMm: DEFAULT_TRIM_MM,
    pileAngleRad: null,
    maxRollLengthMm: null,
    ...product.rollOptions,
  };
}

/**
 * `seam` is `{ pileAngleRad, offsetMm }`: the first seam's distance from the
 * room's edge, which applies only while the pile runs along that axis.
 */
export function getRoomRollOptions(room) {
  return { ...DEFAULT_ROOM_OPTIONS, ...room.rollOptions };
}

/** Returns `plan` itself when `changes` change nothing, to add no undo step. */
function updateRollOptions(plan, listName, id, getOptions, changes) {
  const record = plan[listName].find(candidate => candidate.id === id);
  const options = getOptions(record);
  const rollOptions = { ...options, ...changes };
  if (JSON.stringify(rollOptions) === JSON.stringify(options)) {
    return { plan };
  }
  const records = plan[listName].map(other =>
    other === record ? { ...record, rollOptions } : other,
  );
  return { plan: { ...plan, [listName]: records } };
}

export function setProductRollOptions(plan, { productId, changes }) {
  return updateRollOptions(
    plan,
    'products',
    productId,
    getProductRollOptions,
    changes,
  );
}

export function setRoomRollOptions(plan, { roomId, changes }) {
  return updateRollOptions(plan, 'rooms', roomId, getRoomRollOptions, changes);
}

/**
 * Returns the room's `rollOptions` with `transformPileAngle` and
 * `transformSeamAngle` applied to the directions that the user has set.
 */
export function transformRoomRollOptions(
  room,
  transformPileAngle,
  transformSeamAngle = transformPileAngle,
) {
  if (room.rollOptions === null) {
    return null;
  }
  const { pileAngleRad, seam } = getRoomRollOptions(room);
  return {
    ...room.rollOptions,
    pileAngleRad:
      pileAngleRad === null ? null : transformPileAngle(pileAngleRad),
    seam: seam && {
      ...seam,
      pileAngleRad: transformSeamAngle(seam.pileAngleRad),
    },
  };
}
