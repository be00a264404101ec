import { computeBounds, getBoundsCenter } from '../geometry/bounds';
import { getRoomOutline } from '../plan/roomGeometry';
import { getStairsFootprint } from '../stairs/getStairsFootprint';

const LEVEL_GAP_MM = 3500;

function selectContents(plan, levelId, scope) {
  const isOnLevel = item =>
    item.levelId === levelId &&
    (scope.kind !== 'level' || scope.id === levelId);
  const isInScope = item =>
    isOnLevel(item) && (scope.kind !== 'room' || scope.id === item.id);
  return {
    id: levelId,
    rooms: plan.rooms.filter(isInScope),
    stairs: plan.stairs.filter(isInScope),
  };
}

/**
 * Selects what `scope` shows and sets the levels one behind the other, the
 * lowest in front, since a stack would hide the lower floors. Returns `{ levels,
 * size }`: each level is `{ id, rooms, stairs, offset }`, and the offsets center
 * the scene of `size` `{ widthMm, heightMm, depthMm }` on the origin.
 *
 * @param {{kind: 'project' | 'level' | 'room', id}} scope
 */
export function arrangeLevels(plan, scope) {
  const size = { widthMm: 0, heightMm: 0, depthMm: -LEVEL_GAP_MM };
  const levels = plan.levels
    .map(({ id }) => selectContents(plan, id, scope))
    .filter(({ rooms, stairs }) => rooms.length + stairs.length > 0)
    .map(level => {
      const { rooms, stairs } = level;
      const bounds = computeBounds([
        ...rooms.flatMap(getRoomOutline),
        ...stairs.flatMap(getStairsFootprint),
      ]);
      const frontMm = size.depthMm + LEVEL_GAP_MM;
      size.depthMm = frontMm + bounds.maxY - bounds.minY;
      size.widthMm = Math.max(size.widthMm, bounds.maxX - bounds.minX);
      size.heightMm = Math.max(
        size.heightMm,
        ...rooms.map(room => room.wallHeightMm),
        ...stairs.map(({ steps, riserMm }) => steps * riserMm),
      );
      return {
        ...level,
        offset: { x: -getBoundsCenter(bounds).x, y: -frontMm - bounds.maxY },
      };
    });
  return {
    size,
    levels: levels.map(({ offset, ...level }) => ({
      ...level,
      offset: { x: offset.x, y: offset.y + size.depthMm / 2 },
    })),
  };
}
