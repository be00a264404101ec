import { colors } from '../../constants/theme';
import { clamp } from '../../utils/clamp';
import { computeBounds } from '../geometry/bounds';
import {
  computeDistance,
  computeMidpoint,
  offsetPoint,
} from '../geometry/vector';
import { listRoomDoors } from '../plan/doorGeometry';
import { getRoomBounds, getRoomLabelPoint } from '../plan/roomGeometry';
import { formatLength } from '../units/formatLength';
import {
  buildDoorShapes,
  buildFloorShapes,
  buildOverlapShape,
  buildWallShapes,
} from './floorShapes';
import {
  convertToScreenPoint,
  convertToPlanPoint,
  fitViewport,
} from './viewport';
import { buildSegmentsPath } from './pathData';
import { createShape, mergeDrawings } from './shapes';
import { CENTERLINE_OFFSET_MM } from './wallCenterline';

const MARGIN_PX = 28;
const NO_OFFSET = { x: 0, y: 0 };
const BADGE_FONT_SIZE_PX = 11;
const BADGE_HALF_HEIGHT_PX = 15;
const BADGE_CHARACTER_WIDTH_PX = 7;

/** Returns the mark's label, moved as far as needed to stay in the picture. */
function createBadge(mark, { units, size, viewport }) {
  const { start, end, outwardNormal = NO_OFFSET } = mark;
  const text = mark.text ?? formatLength(computeDistance(start, end), units);
  const { x, y } = convertToScreenPoint(computeMidpoint(start, end), viewport);
  const halfWidthPx =
    (text.length * BADGE_CHARACTER_WIDTH_PX) / 2 + BADGE_HALF_HEIGHT_PX;
  const point = {
    x: clamp(
      x + outwardNormal.x * halfWidthPx,
      halfWidthPx,
      size.width - halfWidthPx,
    ),
    y: y + outwardNormal.y * BADGE_HALF_HEIGHT_PX,
  };
  return {
    point: convertToPlanPoint(point, viewport),
    text,
    fontSize: BADGE_FONT_SIZE_PX,
    fontWeight: '700',
    color: colors.onAction,
    badgeColor: colors.action,
  };
}

/** Fits the room, or shows its middle if that would be below `minScale`. */
function frameRoom(room, { width, height }, minScale = 0) {
  const screenBounds = {
    minX: MARGIN_PX,
    minY: MARGIN_PX,
    maxX: width - MARGIN_PX,
    maxY: height - MARGIN_PX,
  };
  const fitted = fitViewport(getRoomBounds(room), screenBounds);
  return fitted.scale >= minScale
    ? fitted
    : fitViewport(
        computeBounds([getRoomLabelPoint(room)]),
        screenBounds,
        minScale,
      );
}

function buildMarkShape(mark, index) {
  const [start, end] = [mark.start, mark.end].map(point =>
    offsetPoint(point, mark.outwardNormal ?? NO_OFFSET, CENTERLINE_OFFSET_MM),
  );
  return createShape(`mark-${index}`, [buildSegmentsPath([{ start, end }])], {
    stroke: colors.selection,
    ...(mark.isDashed
      ? { strokeWidthPx: 1.5, dashPx: [5, 4] }
      : { strokeWidthPx: 5 }),
  });
}

/**
 * Returns `{ drawing, viewport }` for one room alone in a picture of `size`.
 * Each of `marks`, `{ start, end, isDashed?, text? }`, is a highlighted line
 * labeled with `text`, or with its length by default. A mark with an
 * `outwardNormal` lies on a wall, and is labeled outside the room.
 */
export function buildRoomPreview(plan, { room, marks, minScale, units, size }) {
  const viewport = frameRoom(room, size, minScale);
  const { scale } = viewport;
  const drawing = mergeDrawings([
    {
      shapes: [
        ...buildFloorShapes(plan, [room], scale),
        buildOverlapShape(plan, [room]),
        ...buildWallShapes([room], scale),
        ...buildDoorShapes(plan, listRoomDoors(plan, room), scale),
        ...marks.map(buildMarkShape),
      ],
      labels: marks
        .map(mark => createBadge(mark, { units, size, viewport }))
        .filter(badge => badge.text !== ''),
    },
  ]);
  return { drawing, viewport };
}
