import { createId } from '../../utils/createId';
import { replaceById } from '../../utils/replaceById';
import { createRefusal, validateName } from './refusals';
import { findWall } from './walls';

function validateLevelName(plan, { levelId, name }) {
  const isTaken = plan.levels.some(
    level =>
      level.id !== levelId &&
      level.name.toLowerCase() === name.trim().toLowerCase(),
  );
  return validateName(name) ?? (isTaken ? 'duplicateLevelName' : null);
}

export function addLevel(plan, { name }) {
  const errorCode = validateLevelName(plan, { name });
  if (errorCode) {
    return createRefusal(errorCode);
  }
  const level = { id: createId(), name: name.trim() };
  return {
    plan: { ...plan, levels: [...plan.levels, level] },
    levelId: level.id,
  };
}

export function renameLevel(plan, { levelId, name }) {
  const errorCode = validateLevelName(plan, { levelId, name });
  if (errorCode) {
    return createRefusal(errorCode);
  }
  const levels = replaceById(plan.levels, { id: levelId, name: name.trim() });
  return { plan: { ...plan, levels } };
}

/** Deletes a level with its rooms, doors and stairs. */
export function deleteLevel(plan, { levelId }) {
  const levels = plan.levels.filter(level => level.id !== levelId);
  if (levels.length === 0) {
    return createRefusal('lastLevel');
  }
  const isKept = item => item.levelId !== levelId;
  return {
    plan: {
      ...plan,
      levels,
      rooms: plan.rooms.filter(isKept),
      doors: plan.doors.filter(door =>
        isKept(findWall(plan, door.wallId).room),
      ),
      stairs: plan.stairs.filter(isKept),
    },
  };
}
