import { DEFAULT_MAX_CROSS_SEAM_COUNT, DEFAULT_TRIM_MM } from './rollRules';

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
 * room's edge, which applies only while the pile runs in that direction.
 */
export function getRoomRollOptions(room) {
  return { ...DEFAULT_ROOM_OPTIONS, ...room.rollOptions };
}

function updateRollOptions(records, id, getOptions, changes) {
  return records.map(record =>
    record.id === id
      ? { ...record, rollOptions: { ...getOptions(record), ...changes } }
      : record,
  );
}

export function setProductRollOptions(plan, { productId, changes }) {
  const products = updateRollOptions(
    plan.products,
    productId,
    getProductRollOptions,
    changes,
  );
  return { plan: { ...plan, products } };
}

export function setRoomRollOptions(plan, { roomId, changes }) {
  const rooms = updateRollOptions(
    plan.rooms,
    roomId,
    getRoomRollOptions,
    changes,
  );
  return { plan: { ...plan, rooms } };
}
