// What the editor draws over the plan: the selection and the snapping guides.
import { colors, tones } from '../../constants/theme';
import { projectOntoLine } from '../geometry/snapToLines';
import {
  computeDirection,
  computeDistance,
  offsetPoint,
} from '../geometry/vector';
import { getCutoutOutline } from '../plan/cutoutGeometry';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { buildSwingPath, getDoorwayOutline } from './floorShapes';
import { buildActiveHandle, buildHandles } from './handles';
import {
  buildPolygonPath,
  buildPolylinePath,
  buildSegmentsPath,
} from './pathData';
import { createShape } from './shapes';
import { getRoomCenterline, listWallCenterlines } from './wallCenterline';

const GUIDE_EXTENSION_PX = 120;

function buildHighlight(path, strokeWidthPx) {
  return [
    createShape('selection-halo', [path], {
      stroke: colors.selection,
      strokeWidthPx: strokeWidthPx + 8,
      opacity: 0.22,
    }),
    createShape('selection', [path], {
      stroke: colors.selection,
      strokeWidthPx,
    }),
  ];
}

function listCorners(room) {
  return listWallCenterlines(room).map(([start]) => start);
}

const SELECTION_BUILDERS = {
  room: ({ room }, scale) => [
    createShape('selection', [buildPolygonPath(getRoomCenterline(room))], {
      fill: colors.selection,
      opacity: 0.14,
    }),
    buildHandles(listCorners(room), scale),
  ],
  wall: ({ room, segment }, scale) => [
    ...buildHighlight(
      buildPolylinePath(listWallCenterlines(room)[segment.index]),
      5,
    ),
    buildHandles(listCorners(room), scale),
  ],
  corner: ({ room, vertexIndex }, scale) => [
    buildHandles(listCorners(room), scale),
    ...buildActiveHandle(listCorners(room)[vertexIndex], scale),
  ],
  door: ({ door }, scale, plan) =>
    buildHighlight(
      buildPolygonPath(getDoorwayOutline(plan, door, scale)) +
        buildSwingPath(plan, door),
      2,
    ),
  cutout: ({ cutout }) =>
    buildHighlight(buildPolygonPath(getCutoutOutline(cutout)), 2.5),
  stairs: ({ stairs }) =>
    buildHighlight(buildPolygonPath(getStairsFootprint(stairs)), 2.5),
};

/** `selection` is a result of `resolveSelection`. */
export function buildSelectionMarks(plan, selection, scale) {
  return selection
    ? { shapes: SELECTION_BUILDERS[selection.kind](selection, scale, plan) }
    : {};
}

/** Moves a guide from the inside face that it marks onto the drawn wall. */
function alignGuide(guide, room) {
  const line = {
    start: guide.start,
    direction: computeDirection(guide.start, guide.end),
  };
  const index = room.vertices.findIndex(
    vertex => computeDistance(vertex, projectOntoLine(vertex, line)) < 1,
  );
  if (index === -1) {
    return guide;
  }
  const drawnLine = { ...line, start: listCorners(room)[index] };
  return {
    start: projectOntoLine(guide.start, drawnLine),
    end: projectOntoLine(guide.end, drawnLine),
  };
}

/**
 * Returns the snapping guides of a drag in `room` (undefined for stairs). They
 * extend past both ends, so that they show around the finger.
 */
export function buildGuideMarks(guides, room, scale) {
  const extended = guides.map(guide => {
    const { start, end } = room ? alignGuide(guide, room) : guide;
    const direction = computeDirection(start, end);
    return {
      start: offsetPoint(start, direction, -GUIDE_EXTENSION_PX / scale),
      end: offsetPoint(end, direction, GUIDE_EXTENSION_PX / scale),
    };
  });
  return {
    shapes: [
      createShape('guides', [buildSegmentsPath(extended)], {
        stroke: tones.pink.foreground,
        strokeWidthPx: 1,
        dashPx: [5, 4],
      }),
    ],
  };
}
