import { createId } from '../../utils/createId';
import { addVectors } from '../geometry/vector';
import { replaceById, replaceRoom } from './finalizeEdit';
import { createRefusal } from './refusals';
import { defineRoomEdit } from './roomEdits';
import { getRoomLabelPoint } from './roomGeometry';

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
  const cutouts = findCutout(room, cutout.id)
    ? replaceById(room.cutouts, cutout)
    : [...room.cutouts, cutout];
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
