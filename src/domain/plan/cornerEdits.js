import { replaceById } from '../../utils/replaceById';
import { computeIncludedAngle } from '../geometry/computeIncludedAngle';
import { getCyclicItem } from '../geometry/polygon';
import {
  absorbGap,
  closeByTurning,
  computeGap,
  createClosingLeg,
} from '../geometry/traverse';
import { convertToRadians, rotateVector } from '../geometry/vector';
import { replaceRoom } from './finalizeEdit';
import { createRefusal } from './refusals';
import { listRoomNodes, reshapeRoom } from './reshapeRoom';
import { defineRoomEdit } from './roomEdits';
import { applyLegs, isUnmeasuredLeg, listRoomLegs } from './roomTraverse';
import { markSketchedAngle } from './sketchedAngles';
import { computeCornerAngle, findRoom, listWallSegments } from './walls';

const MIN_ANGLE_RAD = convertToRadians(1);
const MAX_ANGLE_RAD = convertToRadians(359);
const STRAIGHT_TOLERANCE_RAD = 1e-6;

/** Like `defineRoomEdit`, and refuses an `args.vertexIndex` out of range. */
function defineCornerEdit(edit) {
  return defineRoomEdit((plan, room, args) =>
    room.vertices[args.vertexIndex]
      ? edit(plan, room, args)
      : createRefusal('notFound'),
  );
}

export const moveCorner = defineCornerEdit(
  (plan, room, { vertexIndex, point }) => {
    const nodes = listRoomNodes(room);
    nodes[vertexIndex].vertex = { x: point.x, y: point.y };
    const result = reshapeRoom(plan, room, nodes);
    if (result.errorCode) {
      return result;
    }
    const movedRoom = markSketchedAngle(findRoom(result.plan, room.id));
    const rooms = replaceById(result.plan.rooms, movedRoom);
    return { ...result, plan: { ...result.plan, rooms } };
  },
);

/** Joins the corner's two walls into one, which has the first one's id. */
export const deleteCorner = defineCornerEdit((plan, room, { vertexIndex }) => {
  const nodes = listRoomNodes(room);
  const segment = listWallSegments(room)[vertexIndex];
  const previous = getCyclicItem(nodes, vertexIndex - 1);
  const isMeasuredLine =
    Math.abs(computeCornerAngle(segment) - Math.PI) < STRAIGHT_TOLERANCE_RAD &&
    segment.wall.source !== null;
  previous.wall = {
    ...previous.wall,
    arcRiseMm: 0,
    lengthMm: previous.wall.lengthMm + segment.wall.lengthMm,
    source: isMeasuredLine ? previous.wall.source : null,
  };
  nodes.splice(vertexIndex, 1);
  return reshapeRoom(plan, room, nodes);
});

/** Closes the legs by redrawing the third, if that wall is unmeasured. */
function closeWithOneWall([incoming, outgoing, third, ...others]) {
  if (!isUnmeasuredLeg(third)) {
    return null;
  }
  const closingLeg = createClosingLeg([incoming, outgoing, ...others]);
  return [incoming, outgoing, { ...third, ...closingLeg }, ...others];
}

/**
 * Sets the interior angle by turning the wall after the corner. The other
 * unmeasured walls absorb the change if they can. Otherwise every length is
 * kept and the other angles change as little as possible.
 */
export const setCornerAngle = defineCornerEdit(
  (plan, room, { vertexIndex, angleRad }) => {
    if (!(angleRad >= MIN_ANGLE_RAD && angleRad <= MAX_ANGLE_RAD)) {
      return createRefusal('invalidAngle');
    }
    const previousIndex = getCyclicItem(
      listWallSegments(room),
      vertexIndex - 1,
    ).index;
    const [incoming, outgoing, ...others] = listRoomLegs(room, previousIndex);
    const direction = rotateVector(incoming.direction, Math.PI - angleRad);
    const legs = [incoming, { ...outgoing, direction }, ...others];
    const isOtherUnmeasured = leg =>
      isUnmeasuredLeg(leg) && others.some(other => other.wall === leg.wall);
    const results = [
      absorbGap(legs, isOtherUnmeasured),
      closeByTurning(legs, { isFirstCornerFixed: true }),
      closeWithOneWall(legs),
    ]
      .filter(closed => closed && computeGap(closed) === 0)
      .map(closed => replaceRoom(plan, applyLegs(room, closed)));
    return (
      results.find(result => result.plan) ??
      results[0] ??
      createRefusal('angleCannotClose')
    );
  },
);

/** Sets a corner's angle from the distance between its two neighbors. */
export const setCornerDiagonal = defineCornerEdit(
  (plan, room, { vertexIndex, diagonalMm }) => {
    const segment = listWallSegments(room)[vertexIndex];
    const innerRad = computeIncludedAngle(
      getCyclicItem(room.walls, vertexIndex - 1).lengthMm,
      segment.wall.lengthMm,
      diagonalMm,
    );
    if (innerRad === null) {
      return createRefusal('invalidDiagonal');
    }
    const isReflex = computeCornerAngle(segment) > Math.PI;
    const angleRad = isReflex ? 2 * Math.PI - innerRad : innerRad;
    return setCornerAngle(plan, { roomId: room.id, vertexIndex, angleRad });
  },
);
