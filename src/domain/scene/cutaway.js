// A single room is shown with the walls between it and the camera cut down.
import { createOffsetRectangle } from '../geometry/createOffsetRectangle';
import { getCyclicItem } from '../geometry/polygon';
import {
  computeDirection,
  computeDotProduct,
  computeOutwardNormal,
  offsetPoint,
  subtractVectors,
} from '../geometry/vector';
import { getRoomOutline } from '../plan/roomGeometry';

function listEdges(room) {
  const outline = getRoomOutline(room);
  return outline.map((start, index) => {
    const end = getCyclicItem(outline, index + 1);
    const direction = computeDirection(start, end);
    return { start, end, direction, normal: computeOutwardNormal(direction) };
  });
}

/**
 * Returns one character for each edge of the room's outline: '1' if the camera
 * at the plan point `eye` sees its inside face, otherwise '0'. Being a string,
 * it stays equal while the camera moves within one arrangement.
 */
export function getStandingWallMask(room, eye) {
  return listEdges(room)
    .map(({ start, normal }) =>
      computeDotProduct(subtractVectors(eye, start), normal) < 0 ? '1' : '0',
    )
    .join('');
}

/** Returns polygons that cover the standing walls of `mask`, with their corners. */
export function listStandingWallPolygons(room, mask, [innerMm, outerMm]) {
  return listEdges(room)
    .filter((edge, index) => mask[index] === '1')
    .map(({ start, end, direction, normal }) => {
      const extendedEdge = {
        start: offsetPoint(start, direction, -outerMm),
        end: offsetPoint(end, direction, outerMm),
      };
      return createOffsetRectangle(extendedEdge, normal, [innerMm, outerMm]);
    });
}
