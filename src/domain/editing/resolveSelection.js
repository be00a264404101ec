import { findCutout } from '../plan/cutoutEdits';
import { findDoor } from '../plan/doorGeometry';
import { findRoom, findWall } from '../plan/walls';
import { findStairs } from '../stairs/stairsEdits';

const RESOLVERS = {
  room(plan, { roomId }) {
    const room = findRoom(plan, roomId);
    return room && { room };
  },
  wall(plan, { wallId }) {
    const segment = findWall(plan, wallId);
    return segment && { room: segment.room, segment };
  },
  corner(plan, { roomId, vertexIndex }) {
    const room = findRoom(plan, roomId);
    return room?.vertices[vertexIndex] && { room };
  },
  door(plan, { doorId }) {
    const door = findDoor(plan, doorId);
    return door && { room: findWall(plan, door.wallId).room, door };
  },
  cutout(plan, { roomId, cutoutId }) {
    const room = findRoom(plan, roomId);
    const cutout = room && findCutout(room, cutoutId);
    return cutout && { room, cutout };
  },
  stairs(plan, { stairsId }) {
    const stairs = findStairs(plan, stairsId);
    return stairs && { stairs };
  },
};

/**
 * Returns a selection of `hitTestPlan` with its records (`room`, `segment`,
 * `door`, `cutout`, `stairs`), `roomId` and `levelId`. Returns null if the
 * selection is null or no longer on the plan.
 */
export function resolveSelection(plan, selection) {
  const records = selection && RESOLVERS[selection.kind](plan, selection);
  if (!records) {
    return null;
  }
  const { room, stairs } = records;
  return {
    ...selection,
    ...records,
    roomId: room?.id ?? null,
    levelId: (room ?? stairs).levelId,
  };
}
