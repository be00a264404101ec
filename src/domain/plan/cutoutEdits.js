import { createId } from '../../utils/createId';
import { upsertById } from '../../utils/replaceById';
import { computeBounds } from '../geometry/bounds';
import { addVectors } from '../geometry/vector';
import { getCutoutOutline } from './cutoutGeometry';
import { replaceRoom } from './finalizeEdit';
import { createRefusal } from './refusals';
import { defineRoomEdit } from './roomEdits';
import { getRoomBounds, getRoomLabelPoint } from './roomGeometry';

const DEFAULT_SIZE_MM = { metric: 600, imperial: 609.6 };

export function findCutout(room, cutoutId) {
  return room.cutouts.find(cutout => cutout.id === cutoutId) ?? null;
}

/** Returns a small square cut-out in the most open part of the room. */
export function createCutout(room, units = 'metric') {
  const { x, y } = getRoomLabelPoint(room);
  return {
    id: createId(),
    kind: 'rectangle',
    center: { x, y },
    widthMm: DEFAULT_SIZE_MM[units],
    depthMm: DEFAULT_SIZE_MM[units],
    angleRad: 0,
  };
}

/** Adds `cutout` to the room, or replaces the cut-out with its id. */
export const saveCutout = defineRoomEdit((plan, room, { cutout }) => {
  if (!(cutout.widthMm >= 1 && cutout.depthMm >= 1)) {
    return createRefusal('invalidLength');
  }
  const cutouts = upsertById(room.cutouts, cutout);
  return replaceRoom(plan, { ...room, cutouts }, { cutoutId: cutout.id });
});

export const moveCutout = defineRoomEdit((plan, room, { cutoutId, offset }) => {
  const cutout = findCutout(room, cutoutId);
  if (!cutout) {
    return createRefusal('notFound');
  }
  const center = addVectors(cutout.center, offset);
  return saveCutout(plan, { roomId: room.id, cutout: { ...cutout, center } });
});

export const deleteCutout = defineRoomEdit((plan, room, { cutoutId }) => {
  const cutouts = room.cutouts.filter(cutout => cutout.id !== cutoutId);
  return replaceRoom(plan, { ...room, cutouts });
});

/** Returns the distances from the room's left and top to the cut-out's. */
export function measureCutoutPosition(room, cutout) {
  const { minX, minY } = computeBounds(getCutoutOutline(cutout));
  const roomBounds = getRoomBounds(room);
  return { leftMm: minX - roomBounds.minX, topMm: minY - roomBounds.minY };
}

/** Returns the cut-out at the given distances; null keeps that coordinate. */
export function positionCutout(room, cutout, { leftMm, topMm }) {
  const current = measureCutoutPosition(room, cutout);
  const offset = {
    x: leftMm === null ? 0 : leftMm - current.leftMm,
    y: topMm === null ? 0 : topMm - current.topMm,
  };
  return { ...cutout, center: addVectors(cutout.center, offset) };
}
