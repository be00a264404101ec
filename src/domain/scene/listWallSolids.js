import { getRoomOutline } from '../plan/roomGeometry';
import { listDoorwayPolygons } from './doorways';
import {
  inflatePolygons,
  intersectPolygons,
  listRegionPolygons,
  subtractPolygons,
} from './regions';

// The plan holds inside faces only. Walls grow outward by this much, so the gap
// between two rooms closes into one wall.
const WALL_THICKNESS_MM = 140;
/** Walls also grow inward, so that rooms which touch have a wall between them. */
export const WALL_INSET_MM = 8;

const listDistinct = values => [...new Set(values)];

function getDoorCutRange(door) {
  return [
    -2 * WALL_INSET_MM,
    Math.max(door.depthMm, WALL_THICKNESS_MM) + WALL_INSET_MM,
  ];
}

/**
 * Returns `{ heightMm, footprint, piers, lintels }` for each wall height among
 * `rooms`. `footprint` and `piers` are regions without and with the doorways
 * cut out. Each lintel is `{ region, bottomMm }`.
 */
export function listWallSolids(plan, rooms) {
  const interiors = rooms.flatMap(room =>
    inflatePolygons([getRoomOutline(room)], -WALL_INSET_MM),
  );
  const doorways = rooms.flatMap(room =>
    listDoorwayPolygons(plan, room, getDoorCutRange),
  );
  const doorHeightsMm = listDistinct(doorways.map(({ door }) => door.heightMm));
  const toPolygons = items => items.map(({ polygon }) => polygon);

  return listDistinct(rooms.map(room => room.wallHeightMm)).map(heightMm => {
    const outlines = rooms
      .filter(room => room.wallHeightMm === heightMm)
      .map(getRoomOutline);
    const footprint = subtractPolygons(
      inflatePolygons(outlines, WALL_THICKNESS_MM),
      interiors,
    );
    const polygons = listRegionPolygons(footprint);
    const lintels = doorHeightsMm
      .filter(bottomMm => bottomMm < heightMm)
      .flatMap(bottomMm =>
        intersectPolygons(
          polygons,
          toPolygons(doorways.filter(({ door }) => door.heightMm === bottomMm)),
        ).map(region => ({ region, bottomMm })),
      );
    return {
      heightMm,
      footprint,
      piers: subtractPolygons(polygons, toPolygons(doorways)),
      lintels,
    };
  });
}
