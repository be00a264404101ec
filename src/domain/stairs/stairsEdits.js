import { MAX_STAIRS_COUNT } from '../../constants/limits';
import { computeBounds, getBoundsCenter } from '../geometry/bounds';
import { addVectors, rotatePoint } from '../geometry/vector';
import { getRoomOutline } from '../plan/roomGeometry';
import { findProduct } from '../products/productEdits';
import { createStairs } from './createStairs';
import { getStairsFootprint } from './getStairsFootprint';

const PLACEMENT_GAP_MM = 1200;

export function findStairs(plan, stairsId) {
  return plan.stairs.find(stairs => stairs.id === stairsId) ?? null;
}

/** Returns "Stairs", then "Stairs 2" and so on: the first unused name. */
export function suggestStairsName(plan) {
  const usedNames = new Set(plan.stairs.map(stairs => stairs.name));
  let name = 'Stairs';
  for (let number = 2; usedNames.has(name); number += 1) {
    name = `Stairs ${number}`;
  }
  return name;
}

function findFreePosition(plan, levelId) {
  const isOnLevel = item => item.levelId === levelId;
  const points = [
    ...plan.rooms.filter(isOnLevel).flatMap(room => getRoomOutline(room)),
    ...plan.stairs
      .filter(isOnLevel)
      .flatMap(stairs => getStairsFootprint(stairs)),
  ];
  if (points.length === 0) {
    return { x: 0, y: 0 };
  }
  const { maxX, minY } = computeBounds(points);
  return { x: maxX + PLACEMENT_GAP_MM, y: minY };
}

/** Adds a flight beside everything on its level, and returns its `stairsId`. */
export function addStairs(plan, { levelId = plan.levels[0].id, ...fields }) {
  if (plan.stairs.length >= MAX_STAIRS_COUNT) {
    return {
      errorCode: 'tooManyStairs',
      message: `A project holds up to ${MAX_STAIRS_COUNT} flights of stairs.`,
    };
  }
  const stairs = createStairs({
    levelId,
    name: suggestStairsName(plan),
    position: findFreePosition(plan, levelId),
    ...fields,
  });
  return {
    plan: { ...plan, stairs: [...plan.stairs, stairs] },
    stairsId: stairs.id,
  };
}

export function updateStairs(plan, { stairsId, changes }) {
  const stairs = plan.stairs.map(flight =>
    flight.id === stairsId ? { ...flight, ...changes } : flight,
  );
  return { plan: { ...plan, stairs }, stairsId };
}

/** Moves a flight by the vector `offset`. */
export function moveStairs(plan, { stairsId, offset }) {
  const position = addVectors(findStairs(plan, stairsId).position, offset);
  return updateStairs(plan, { stairsId, changes: { position } });
}

/** Turns a flight about its center by `angleRad`. */
export function rotateStairs(plan, { stairsId, angleRad = Math.PI / 2 }) {
  const stairs = findStairs(plan, stairsId);
  const center = getBoundsCenter(computeBounds(getStairsFootprint(stairs)));
  const changes = {
    position: rotatePoint(stairs.position, center, angleRad),
    angleRad: (stairs.angleRad + angleRad) % (2 * Math.PI),
  };
  return updateStairs(plan, { stairsId, changes });
}

export function deleteStairs(plan, { stairsId }) {
  const stairs = plan.stairs.filter(flight => flight.id !== stairsId);
  return { plan: { ...plan, stairs } };
}

/** Puts a deleted flight back, unless it is there or its level is gone. */
export function restoreStairs(plan, stairs) {
  const canRestore =
    !findStairs(plan, stairs.id) &&
    plan.levels.some(level => level.id === stairs.levelId);
  // Its product can have been removed from the project in the meantime.
  const productId = findProduct(plan, stairs.productId)?.id ?? null;
  return canRestore ? addStairs(plan, { ...stairs, productId }) : { plan };
}
