import { findWall } from '../plan/walls';

/** Returns the wall whose length was entered between two plans, or null. */
export function findRemeasuredWallId(earlierPlan, laterPlan) {
  const earlierRooms = new Set(earlierPlan.rooms);
  const remeasuredWall = laterPlan.rooms
    .filter(room => !earlierRooms.has(room))
    .flatMap(room => room.walls)
    .find(({ id, source, lengthMm }) => {
      const earlierWall = findWall(earlierPlan, id)?.wall;
      return (
        earlierWall !== undefined &&
        source !== null &&
        (source !== earlierWall.source || lengthMm !== earlierWall.lengthMm)
      );
    });
  return remeasuredWall?.id ?? null;
}
