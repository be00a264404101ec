import { getRoomOutline } from '../plan/roomGeometry';
import { listStandingWallPolygons } from './cutaway';
import { listDoorwayPolygons } from './doorways';
import {
  inflatePolygons,
  intersectPolygons,
  listRegionPolygons,
  subtractPolygons,
} from './regions';

// The plan holds inside faces only. Walls grow outward by this much, so the gap
// between two rooms closes into one wall.
const WALL_OUTSET_MM = 140;
/** Walls also grow inward, so that rooms which touch have a wall between them. */
export const WALL_INSET_MM = 8;
const CUTAWAY_HEIGHT_MM = 160;

const listDistinct = values => [...new Set(values)];
const toPolygons = items => items.map(({ polygon }) => polygon);

/** Returns a depth range that reaches a little beyond both faces of a wall. */
function getCutRange(depthMm = 0) {
  return [
    -2 * WALL_INSET_MM,
    Math.max(depthMm, WALL_OUTSET_MM) + WALL_INSET_MM,
  ];
}

function listFootprints(rooms) {
  const interiors = rooms.flatMap(room =>
    inflatePolygons([getRoomOutline(room)], -WALL_INSET_MM),
  );
  return listDistinct(rooms.map(room => room.wallHeightMm)).map(heightMm => {
    const outlines = rooms
      .filter(room => room.wallHeightMm === heightMm)
      .map(getRoomOutline);
    return {
      heightMm,
      footprint: subtractPolygons(
        inflatePolygons(outlines, WALL_OUTSET_MM),
        interiors,
      ),
    };
  });
}

function listCutawayFootprints(room, standingWallMask) {
  const [{ heightMm, footprint }] = listFootprints([room]);
  const polygons = listRegionPolygons(footprint);
  const standingWalls = listStandingWallPolygons(
    room,
    standingWallMask,
    getCutRange(),
  );
  return [
    { heightMm, footprint: intersectPolygons(polygons, standingWalls) },
    {
      heightMm: CUTAWAY_HEIGHT_MM,
      footprint: subtractPolygons(polygons, standingWalls),
    },
  ];
}

function cutDoorways({ heightMm, footprint }, doorways) {
  const polygons = listRegionPolygons(footprint);
  const lintels = listDistinct(doorways.map(({ door }) => door.heightMm))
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
}

/**
 * Returns `{ heightMm, footprint, piers, lintels }` for each wall height.
 * `footprint` and `piers` are regions without and with the doorways cut out, and
 * each lintel is `{ region, bottomMm }`. `standingWallMask` needs a single room.
 */
export function listWallSolids(plan, rooms, standingWallMask = null) {
  const doorways = rooms.flatMap(room =>
    listDoorwayPolygons(plan, room, door => getCutRange(door.depthMm)),
  );
  const footprints = standingWallMask
    ? listCutawayFootprints(rooms[0], standingWallMask)
    : listFootprints(rooms);
  return footprints.map(footprint => cutDoorways(footprint, doorways));
}
