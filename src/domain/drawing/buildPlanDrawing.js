import { computeBounds, doBoundsOverlap } from '../geometry/bounds';
import { isPointInPolygon } from '../geometry/polygon';
import { listRoomDoors } from '../plan/doorGeometry';
import { getRoomBounds } from '../plan/roomGeometry';
import { findWall } from '../plan/walls';
import { indexRollLayouts } from '../rollPlan/indexRollLayouts';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { buildDimensions, createWallBadge } from './dimensionLabels';
import {
  buildDoorShapes,
  buildFloorShapes,
  buildOverlapShape,
  buildWallShapes,
} from './floorShapes';
import {
  createLabelSpace,
  getLabelBounds,
  listLabelCorners,
} from './labelLayout';
import { isRoomAnnotated } from './levelOfDetail';
import {
  buildCutNumbers,
  buildSeamShapes,
  buildStairsHighlight,
} from './rollMarks';
import { buildRoomLabels } from './roomLabels';
import { mergeDrawings } from './shapes';
import { buildStairsCutNumbers } from './stairsCutNumbers';
import {
  buildStairsLabels,
  buildStairsShapes,
  listDetailedFlights,
} from './stairsShapes';
import { CENTERLINE_OFFSET_MM, getRoomCenterline } from './wallCenterline';

const DIMMED_OPACITY = 0.35;
const DIMMED_LABEL_OPACITY = 0.55;
// Door swings and dimension lines extend this far beyond a room's bounds.
const CULLING_MARGIN_MM = 1500;

/** Returns predicates that tell whether a point or a label lies on a floor. */
function createFloorPredicates(rooms, flights, scale) {
  const floors = [
    ...rooms.map(room => ({
      outline: getRoomCenterline(room),
      bounds: getRoomBounds(room),
    })),
    ...flights
      .map(stairs => getStairsFootprint(stairs))
      .map(outline => ({ outline, bounds: computeBounds(outline) })),
  ];
  const isAnyOnFloor = points => {
    const bounds = computeBounds(points);
    return floors.some(
      floor =>
        doBoundsOverlap(bounds, floor.bounds, CENTERLINE_OFFSET_MM) &&
        points.some(point => isPointInPolygon(point, floor.outline)),
    );
  };
  return {
    isOnFloor: point => isAnyOnFloor([point]),
    isClearOfFloors: label =>
      !isAnyOnFloor([label.point, ...listLabelCorners(label, scale)]),
  };
}

const listAnnotated = (rooms, { scale, focusedRoomId }) =>
  rooms.filter(
    room => room.id === focusedRoomId || isRoomAnnotated(room, scale),
  );

function buildStructure(rooms, flights, seams, context) {
  const { plan, scale, areSeamsVisible } = context;
  const doors = new Set(rooms.flatMap(room => listRoomDoors(plan, room)));
  return {
    shapes: [
      ...buildFloorShapes(plan, rooms, scale),
      buildOverlapShape(plan, rooms),
      ...(areSeamsVisible
        ? buildSeamShapes(listAnnotated(rooms, context), seams, context)
        : []),
      ...buildStairsShapes(plan, flights, scale),
      buildStairsHighlight(flights, context),
      ...buildWallShapes(rooms, scale),
      ...buildDoorShapes(plan, [...doors], scale),
    ],
  };
}

/** Labels claim their space in this order, so the most important always show. */
function buildLayer(allRooms, flights, context) {
  const rooms = listAnnotated(allRooms, context);
  const roomLabels = buildRoomLabels(rooms, context);
  return mergeDrawings([
    buildStructure(allRooms, flights, roomLabels.seams, context),
    roomLabels,
    { labels: buildStairsLabels(flights, context) },
    {
      labels: context.areSeamsVisible
        ? [
            ...buildCutNumbers(rooms, context),
            ...buildStairsCutNumbers(flights, context),
          ]
        : [],
    },
    context.areDimensionsVisible ? buildDimensions(rooms, context) : {},
  ]);
}

function buildWallBadge(context) {
  const segment = findWall(context.plan, context.selectedWallId);
  if (!segment) {
    return {};
  }
  const badge = createWallBadge(segment, context);
  context.labelSpace.tryReserve(getLabelBounds(badge, context.scale));
  return { labels: [badge] };
}

function dimDrawing({ shapes, labels }) {
  return {
    shapes: shapes.map(shape => ({
      ...shape,
      key: `dimmed-${shape.key}`,
      opacity: (shape.opacity ?? 1) * DIMMED_OPACITY,
    })),
    labels: labels.map(label => ({ ...label, opacity: DIMMED_LABEL_OPACITY })),
  };
}

/** Returns whether a drawing at `scale` with no focused room can show seams or cut numbers. */
export function hasRollMarks(plan, scale) {
  return (
    plan.rooms.some(room => isRoomAnnotated(room, scale)) ||
    listDetailedFlights(plan.stairs, scale).length > 0
  );
}

/**
 * Returns `{ shapes, labels }` (see shapes.js) for one level at `scale` points
 * per millimeter.
 *
 * - `visibleBounds` leaves out what lies outside those plan bounds.
 * - `areFlagsVisible` shows "Overlaps" and "Check measurements" in rooms.
 * - `focusedRoomId` dims the rest of the level and labels all of its walls.
 * - `selectedWallId` shows that wall's length in a badge.
 * - `highlight`, `{ productId, cutNumber }`, tints the pieces of one cut.
 */
export function buildPlanDrawing(plan, options) {
  const {
    levelId,
    scale,
    units,
    rollPlansByProductId = {},
    areSeamsVisible = true,
    areDimensionsVisible = true,
    areFlagsVisible = true,
    visibleBounds = null,
    focusedRoomId = null,
    selectedWallId = null,
    highlight = null,
  } = options;
  const rooms = plan.rooms.filter(
    room =>
      room.levelId === levelId &&
      (visibleBounds === null ||
        doBoundsOverlap(getRoomBounds(room), visibleBounds, CULLING_MARGIN_MM)),
  );
  const flights = plan.stairs.filter(stairs => stairs.levelId === levelId);
  const isDimmed = room => focusedRoomId !== null && room.id !== focusedRoomId;
  const mainRooms = rooms.filter(room => !isDimmed(room));
  const mainFlights = focusedRoomId === null ? flights : [];
  const dimmedRooms = rooms.filter(isDimmed);
  const dimmedFlights = focusedRoomId === null ? [] : flights;
  const context = {
    plan,
    scale,
    units,
    areSeamsVisible,
    areDimensionsVisible,
    areFlagsVisible,
    focusedRoomId,
    selectedWallId,
    highlight,
    rollPlansByProductId,
    rollLayoutsByRoomId: indexRollLayouts(rollPlansByProductId),
    labelSpace: createLabelSpace(scale),
    ...createFloorPredicates(mainRooms, mainFlights, scale),
  };
  const dimmedContext = {
    ...context,
    areSeamsVisible: false,
    areDimensionsVisible: false,
  };

  const wallBadge = buildWallBadge(context);
  const mainLayer = buildLayer(mainRooms, mainFlights, context);
  const dimmedLayer = buildLayer(dimmedRooms, dimmedFlights, dimmedContext);
  return mergeDrawings([dimDrawing(dimmedLayer), mainLayer, wallBadge]);
}
