// The pile frame is the plan rotated so that x runs along the roll and y runs
// across it. An edge list is a flat array of points, two for each edge.
import { computeBounds } from '../geometry/bounds';
import { rotateVector } from '../geometry/vector';

// Keeps a wall that lies exactly on a seam out of the region beyond that seam.
const CLIP_INSET_MM = 0.05;

export function convertToPileFrame(points, pileAngleRad) {
  return points.map(point => rotateVector(point, -pileAngleRad));
}

export function convertToPlanFrame(points, pileAngleRad) {
  return points.map(point => rotateVector(point, pileAngleRad));
}

/** Returns the room's edge list and bounds in the pile frame. */
export function orientRoom(room, pileAngleRad) {
  const vertices = convertToPileFrame(room.vertices, pileAngleRad);
  const edgePoints = vertices.flatMap((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
  return { room, pileAngleRad, edgePoints, bounds: computeBounds(vertices) };
}

/** Returns the point on the line `start`-`end` whose `axis` is `position`. */
export function interpolatePoint(start, end, axis, position) {
  const ratio = (position - start[axis]) / (end[axis] - start[axis]);
  return {
    x: axis === 'x' ? position : start.x + ratio * (end.x - start.x),
    y: axis === 'y' ? position : start.y + ratio * (end.y - start.y),
  };
}

/** Returns the parts of the edges strictly between `min` and `max`. */
export function clipEdges(edgePoints, axis, min, max) {
  const innerMin = min + CLIP_INSET_MM;
  const innerMax = max - CLIP_INSET_MM;
  const clipped = [];
  for (let index = 0; index < edgePoints.length; index += 2) {
    const isAscending = edgePoints[index][axis] <= edgePoints[index + 1][axis];
    const low = edgePoints[isAscending ? index : index + 1];
    const high = edgePoints[isAscending ? index + 1 : index];
    if (high[axis] > innerMin && low[axis] < innerMax) {
      clipped.push(
        low[axis] < min ? interpolatePoint(low, high, axis, min) : low,
        high[axis] > max ? interpolatePoint(low, high, axis, max) : high,
      );
    }
  }
  return clipped;
}
