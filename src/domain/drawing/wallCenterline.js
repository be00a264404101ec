// Rooms store their inside faces, but each wall is drawn on its centerline, half
// a wall's thickness further out. Two rooms a wall's thickness apart therefore
// share one line at any zoom.
import { memoizeByIdentity } from '../../utils/memoize';
import { getCyclicItem } from '../geometry/polygon';
import {
  addVectors,
  computeDirection,
  computeDotProduct,
  computeOutwardNormal,
  offsetPoint,
} from '../geometry/vector';
import { getRoomOutline } from '../plan/roomGeometry';
import { listWallPoints, listWallSegments } from '../plan/walls';
import { DEFAULT_WALL_THICKNESS_MM } from '../plan/wallThickness';

export const CENTERLINE_OFFSET_MM = DEFAULT_WALL_THICKNESS_MM.metric / 2;

// Limits how far the miter of an acute corner extends.
const MIN_MITER_DIVISOR = 0.3;

function offsetVertex(vertex, index, outline) {
  const normalBefore = computeOutwardNormal(
    computeDirection(getCyclicItem(outline, index - 1), vertex),
  );
  const normalAfter = computeOutwardNormal(
    computeDirection(vertex, getCyclicItem(outline, index + 1)),
  );
  const divisor = Math.max(
    MIN_MITER_DIVISOR,
    1 + computeDotProduct(normalBefore, normalAfter),
  );
  return offsetPoint(
    vertex,
    addVectors(normalBefore, normalAfter),
    CENTERLINE_OFFSET_MM / divisor,
  );
}

/** Returns the polygon along the centerlines of the room's walls. */
export const getRoomCenterline = memoizeByIdentity(room =>
  getRoomOutline(room).map(offsetVertex),
);

/** Returns the centerline of each wall as a polyline, in wall order. */
export const listWallCenterlines = memoizeByIdentity(room => {
  const centerline = getRoomCenterline(room);
  const closedCenterline = [...centerline, centerline[0]];
  let endIndex = 0;
  return listWallSegments(room).map(segment => {
    const startIndex = endIndex;
    endIndex += listWallPoints(segment).length - 1;
    return closedCenterline.slice(startIndex, endIndex + 1);
  });
});
