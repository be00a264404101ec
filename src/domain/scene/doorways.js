import { offsetPoint } from '../geometry/vector';
import { listWallDoorways } from '../plan/doorGeometry';
import { listWallSegments } from '../plan/walls';

/**
 * Returns a clockwise `{ door, polygon }` for each of the room's doorways.
 * `getDepthRange(door)` gives its extent outward from the wall's inside face.
 */
export function listDoorwayPolygons(plan, room, getDepthRange) {
  return listWallSegments(room).flatMap(segment =>
    listWallDoorways(plan, segment).map(({ door, start, end }) => {
      const [innerMm, outerMm] = getDepthRange(door);
      const corners = [
        [start, innerMm],
        [start, outerMm],
        [end, outerMm],
        [end, innerMm],
      ];
      return {
        door,
        polygon: corners.map(([point, depthMm]) =>
          offsetPoint(point, segment.outwardNormal, depthMm),
        ),
      };
    }),
  );
}
