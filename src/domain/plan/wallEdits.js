import { replaceById } from '../../utils/replaceById';
import { getCyclicItem } from '../geometry/polygon';
import { intersectLines } from '../geometry/segment';
import {
  areNearlyParallel,
  computeDotProduct,
  offsetPoint,
} from '../geometry/vector';
import { createWall } from './createRoom';
import { replaceRoom } from './finalizeEdit';
import { createRefusal } from './refusals';
import { listRoomNodes, reshapeRoom } from './reshapeRoom';
import { FIT_TOLERANCE_MM } from './validateRoom';
import { findWall, listWallSegments } from './walls';

/** Wraps `edit(plan, segment, args)` as a plan edit that takes `args.wallId`. */
export function defineWallEdit(edit) {
  return (plan, args) => {
    const segment = findWall(plan, args.wallId);
    return segment ? edit(plan, segment, args) : createRefusal('notFound');
  };
}

/**
 * Moves a wall by the component of `offset` across it, keeping every angle.
 * A neighbor in line with the wall stays, and a new wall joins the two.
 */
export const moveWall = defineWallEdit((plan, segment, { offset }) => {
  const { room, wall, index, start, end, direction, outwardNormal } = segment;
  const distanceMm = computeDotProduct(offset, outwardNormal);
  if (Math.abs(distanceMm) <= FIT_TOLERANCE_MM) {
    return { plan };
  }
  const shiftPoint = point => offsetPoint(point, outwardNormal, distanceMm);
  const line = { start: shiftPoint(start), direction };
  const previous = getCyclicItem(listWallSegments(room), index - 1);
  const next = getCyclicItem(listWallSegments(room), index + 1);
  const createJoiningNode = vertex => ({
    vertex,
    wall: createWall({ wallStack: wall.wallStack }),
  });
  const nodes = listRoomNodes(room).map(node => [node]);
  nodes[index] = areNearlyParallel(previous.direction, direction)
    ? [createJoiningNode(start), { vertex: line.start, wall }]
    : [{ vertex: intersectLines(line, previous), wall }];
  if (areNearlyParallel(next.direction, direction)) {
    nodes[index].push(createJoiningNode(shiftPoint(end)));
  } else {
    nodes[next.index] = [
      { vertex: intersectLines(line, next), wall: next.wall },
    ];
  }
  return reshapeRoom(plan, room, nodes.flat());
});

/** Curves a wall by `riseMm` (positive is outward); 0 straightens it. */
export const setWallCurve = defineWallEdit(
  (plan, { room, wall }, { riseMm }) => {
    if (plan.doors.some(door => door.adjoiningWallId === wall.id)) {
      return createRefusal('doorOnCurve');
    }
    const walls = replaceById(room.walls, { ...wall, arcRiseMm: riseMm });
    return replaceRoom(plan, { ...room, walls });
  },
);
