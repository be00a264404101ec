import { clamp } from '../../utils/clamp';
import { createId } from '../../utils/createId';
import { upsertById } from '../../utils/replaceById';
import { computeDotProduct } from '../geometry/vector';
import { MM_PER_INCH } from '../units/conversions';
import { findDoor, listWallDoorways } from './doorGeometry';
import { finalizeEdit } from './finalizeEdit';
import {
  computeSpanOverlap,
  doesSpanFitWall,
  measureWallThickness,
} from './linkDoors';
import { createRefusal } from './refusals';
import { FIT_TOLERANCE_MM } from './validateRoom';
import { findWall } from './walls';

const DEFAULT_SIZES = {
  metric: { widthMm: 800, heightMm: 2000 },
  imperial: { widthMm: 32 * MM_PER_INCH, heightMm: 80 * MM_PER_INCH },
};

function findLongestFreeSpan(plan, segment) {
  const doorways = listWallDoorways(plan, segment);
  const starts = [0, ...doorways.map(d => d.offsetMm + d.door.widthMm)];
  const ends = [...doorways.map(d => d.offsetMm), segment.chordMm];
  return starts
    .map((offsetMm, index) => ({ offsetMm, widthMm: ends[index] - offsetMm }))
    .sort((a, b) => b.widthMm - a.widthMm)[0];
}

/** Returns a standard door centered in the wall's longest free span. */
export function createDoor(plan, { wallId, units = 'metric' }) {
  const segment = findWall(plan, wallId);
  const span = findLongestFreeSpan(plan, segment);
  const widthMm = Math.min(DEFAULT_SIZES[units].widthMm, span.widthMm);
  const door = {
    id: createId(),
    kind: 'door',
    wallId,
    adjoiningWallId: null,
    offsetMm: span.offsetMm + (span.widthMm - widthMm) / 2,
    widthMm,
    heightMm: Math.min(
      DEFAULT_SIZES[units].heightMm,
      segment.room.wallHeightMm,
    ),
    depthMm: 0,
    hinge: 'start',
    swing: 'in',
  };
  return { ...door, depthMm: measureWallThickness(plan, door) };
}

/** Adds `door`, or replaces the door with its id. */
export function saveDoor(plan, { door }) {
  const segment = findWall(plan, door.wallId);
  if (!segment) {
    return createRefusal('notFound');
  }
  const overlapsAnother = listWallDoorways(plan, segment).some(
    ({ door: other, offsetMm }) =>
      other.id !== door.id &&
      computeSpanOverlap(door, { offsetMm, widthMm: other.widthMm }) >
        FIT_TOLERANCE_MM,
  );
  const errorCode = [
    !(door.widthMm > 0 && door.heightMm > 0 && door.depthMm >= 0) &&
      'invalidLength',
    !doesSpanFitWall(door, segment) && 'offsetOutsideWall',
    overlapsAnother && 'doorsOverlap',
  ].find(Boolean);
  if (errorCode) {
    return createRefusal(errorCode);
  }
  const doors = upsertById(plan.doors, door);
  return finalizeEdit(plan, { ...plan, doors }, { doorId: door.id });
}

/** Slides a door by the component of `offset` along its wall, up to the ends. */
export function moveDoor(plan, { doorId, offset }) {
  const door = findDoor(plan, doorId);
  if (!door) {
    return createRefusal('notFound');
  }
  const { direction, chordMm } = findWall(plan, door.wallId);
  const offsetMm = clamp(
    door.offsetMm + computeDotProduct(offset, direction),
    0,
    Math.max(0, chordMm - door.widthMm),
  );
  return saveDoor(plan, { door: { ...door, offsetMm } });
}

export function deleteDoor(plan, { doorId }) {
  const doors = plan.doors.filter(door => door.id !== doorId);
  return finalizeEdit(plan, { ...plan, doors });
}
