import { createOffsetRectangle } from '../geometry/createOffsetRectangle';
import { listWallDoorways } from '../plan/doorGeometry';
import { listWallSegments } from '../plan/walls';

/**
 * Returns a clockwise `{ door, polygon }` for each of the room's doorways.
 * `getDepthRange(door)` gives its extent outward from the wall's inside face.
 */
export function listDoorwayPolygons(plan, room, getDepthRange) {
  return listWallSegments(room).flatMap(segment =>
    listWallDoorways(plan, segment).map(doorway => ({
      door: doorway.door,
      polygon: createOffsetRectangle(
        doorway,
        segment.outwardNormal,
        getDepthRange(doorway.door),
      ),
    })),
  );
}
