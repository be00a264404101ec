import { computeBounds, doBoundsOverlap } from '../geometry/bounds';
import {
  computeDistanceToOutline,
  getCyclicItem,
  isPointInPolygon,
} from '../geometry/polygon';
import { computeDistanceToSegment } from '../geometry/segment';
import { computeDistance } from '../geometry/vector';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { getCutoutOutline } from './cutoutGeometry';
import {
  getDoorGeometry,
  listRoomDoors,
  projectOntoWall,
} from './doorGeometry';
import {
  getRoomBounds,
  getRoomLabelPoint,
  getRoomOutline,
} from './roomGeometry';
import { listWallPoints, listWallSegments } from './walls';

// Each list function returns `{ selection, distanceMm }` hits.

function computeDistanceToArea(point, vertices) {
  return isPointInPolygon(point, vertices)
    ? 0
    : computeDistanceToOutline(point, vertices);
}

/** Corners give way to short walls, so that the middle of any wall is a hit. */
function listCornerHits(room, point) {
  const segments = listWallSegments(room);
  return segments
    .map(({ start, chordMm }, vertexIndex) => ({
      selection: { kind: 'corner', roomId: room.id, vertexIndex },
      distanceMm: computeDistance(point, start),
      reachMm:
        Math.min(chordMm, getCyclicItem(segments, vertexIndex - 1).chordMm) / 3,
    }))
    .filter(hit => hit.distanceMm <= hit.reachMm);
}

function listDoorHits(plan, room, point) {
  return listRoomDoors(plan, room).flatMap(door => {
    const geometry = getDoorGeometry(plan, door);
    const alongMm = projectOntoWall(point, geometry);
    return alongMm >= 0 && alongMm <= door.widthMm
      ? {
          selection: { kind: 'door', doorId: door.id },
          distanceMm: computeDistanceToArea(point, geometry.corners),
        }
      : [];
  });
}

function listWallHits(room, point) {
  return listWallSegments(room).map(segment => {
    const points = listWallPoints(segment);
    const distancesMm = points
      .slice(1)
      .map((end, index) => computeDistanceToSegment(point, points[index], end));
    return {
      selection: { kind: 'wall', roomId: room.id, wallId: segment.wall.id },
      distanceMm: Math.min(...distancesMm),
    };
  });
}

function listCutoutHits(room, point) {
  return room.cutouts.map(cutout => ({
    selection: { kind: 'cutout', roomId: room.id, cutoutId: cutout.id },
    distanceMm: computeDistanceToArea(point, getCutoutOutline(cutout)),
  }));
}

function listStairsHits(plan, levelId, point) {
  return plan.stairs
    .filter(stairs => stairs.levelId === levelId)
    .map(stairs => ({
      selection: { kind: 'stairs', stairsId: stairs.id },
      distanceMm: computeDistanceToArea(point, getStairsFootprint(stairs)),
    }));
}

function findNearest(hits, maxDistanceMm) {
  return hits
    .filter(hit => hit.distanceMm <= maxDistanceMm)
    .sort((a, b) => a.distanceMm - b.distanceMm)[0]?.selection;
}

/** Returns how far walls reach into `room`, leaving its middle selectable. */
function computeWallReach(room, toleranceMm) {
  const { widthMm, heightMm } = getRoomLabelPoint(room);
  return Math.min(toleranceMm, widthMm / 4, heightMm / 4);
}

/**
 * Returns the selection for a tap at `point`, or null: `{ kind: 'corner',
 * roomId, vertexIndex }` (in the selected room only), `{ kind: 'door', doorId }`,
 * `{ kind: 'wall', roomId, wallId }`, `{ kind: 'cutout', roomId, cutoutId }`,
 * `{ kind: 'stairs', stairsId }` or `{ kind: 'room', roomId }`.
 */
export function hitTestPlan(
  plan,
  { levelId, point, toleranceMm, selectedRoomId = null },
) {
  const pointBounds = computeBounds([point]);
  const rooms = plan.rooms.filter(
    room =>
      room.levelId === levelId &&
      doBoundsOverlap(getRoomBounds(room), pointBounds, toleranceMm),
  );
  const selected = rooms.filter(room => room.id === selectedRoomId);
  // Later rooms are drawn on top.
  const container = [...rooms, ...selected]
    .filter(room => isPointInPolygon(point, getRoomOutline(room)))
    .pop();
  const reachMm = container
    ? computeWallReach(container, toleranceMm)
    : toleranceMm;
  const findIn = (candidates, listHits, maxDistanceMm) =>
    findNearest(
      candidates.flatMap(room => listHits(room, point)),
      maxDistanceMm,
    );
  const stairsHits = listStairsHits(plan, levelId, point);
  return (
    findIn(selected, listCornerHits, reachMm) ??
    findIn(rooms, room => listDoorHits(plan, room, point), reachMm) ??
    findIn(rooms, listCutoutHits, 0) ??
    findNearest(stairsHits, 0) ??
    findIn(selected, listWallHits, reachMm) ??
    findIn(rooms, listWallHits, reachMm) ??
    findIn(rooms, listCutoutHits, reachMm / 2) ??
    (container && { kind: 'room', roomId: container.id }) ??
    findNearest(stairsHits, toleranceMm) ??
    null
  );
}
