import { colors } from '../../constants/theme';
import { findMaxBy } from '../../utils/findMaxBy';
import { computeBounds, doBoundsOverlap } from '../geometry/bounds';
import {
  addVectors,
  computeDirection,
  computeDotProduct,
  computeMidpoint,
  offsetPoint,
} from '../geometry/vector';
import { formatDetailLength } from '../units/formatLength';
import { getWallElevation } from '../wallStack/wallElevation';
import { listTiledSegments } from './buildWallTileMesh';
import { parseColor } from './finishes';
import { layOutText } from './strokeFont';

const TEXT_HEIGHT_PX = 9;
const TEXT_RADIUS_PX = 0.8;
const LABEL_RADIUS_PX = 9.5;
const LABEL_PADDING_PX = 8;
const LABEL_PITCH_PX = 2 * LABEL_RADIUS_PX + 2;
const LABEL_OFFSET_PX = 14;
const LINE_RADIUS_PX = 0.8;
const HALO_RADIUS_PX = 2;
const TICK_HALF_LENGTH_PX = 4;
const MAX_LABEL_COUNT = 24;
// Walls up to this length score lower as a dimension's anchor.
const MAX_SCORED_WALL_LENGTH_MM = 1500;
const ACCENT_COLOR = parseColor(colors.actionText);
const CONTRAST_COLOR = parseColor(colors.onAction);

/** Returns the middle of the wall's longest run between openings. */
function createAnchor(segment, { lengthMm, openings }, levelOffset) {
  const { start, direction, outwardNormal, chordMm, wall } = segment;
  const runStartsMm = [0, ...openings.map(({ endMm }) => endMm)];
  const runs = runStartsMm.map((startMm, index) => ({
    startMm,
    lengthMm: (openings[index]?.startMm ?? lengthMm) - startMm,
  }));
  const run = findMaxBy(runs, item => item.lengthMm);
  const alongMm = ((run.startMm + run.lengthMm / 2) * chordMm) / lengthMm;
  const point = offsetPoint(
    offsetPoint(start, direction, alongMm),
    outwardNormal,
    wall.arcRiseMm,
  );
  return {
    point: addVectors(point, levelOffset),
    outwardNormal,
    lengthMm: run.lengthMm,
  };
}

/**
 * Returns one `{ bands, anchors }` for each distinct wall stack of each room.
 * An anchor, `{ point, outwardNormal, lengthMm }`, is a wall that carries it.
 */
export function listDimensionGroups(plan, levels, units) {
  const addText = band => ({
    ...band,
    text: layOutText(
      formatDetailLength(band.topMm - band.bottomMm, units),
      TEXT_HEIGHT_PX,
    ),
  });
  const groupsByKey = new Map();
  for (const { rooms, offset } of levels) {
    for (const segment of listTiledSegments(rooms)) {
      const elevation = getWallElevation(plan, segment);
      const bands = elevation.bands.filter(band => band.topMm > band.bottomMm);
      const key = [segment.room.id, ...bands.map(band => band.topMm)].join();
      if (!groupsByKey.has(key)) {
        groupsByKey.set(key, { bands: bands.map(addText), anchors: [] });
      }
      groupsByKey
        .get(key)
        .anchors.push(createAnchor(segment, elevation, offset));
    }
  }
  return [...groupsByKey.values()];
}

/** Returns the anchor whose tiled face is most nearly turned to the camera. */
function findFacingAnchor(anchors, eye) {
  const getScore = ({ point, outwardNormal, lengthMm }) =>
    computeDotProduct(outwardNormal, computeDirection(eye, point)) *
    Math.min(lengthMm, MAX_SCORED_WALL_LENGTH_MM);
  return findMaxBy(anchors, getScore);
}

/** Returns `{ ticks, labels, bounds }` on screen, or null if the wall is out of view. */
function placeGroup({ bands, anchors }, pose, viewport) {
  const { point } = findFacingAnchor(anchors, pose.eyeOnPlan);
  const ticks = [0, ...bands.map(band => band.topMm)].map(heightMm =>
    pose.projectPoint([point.x, heightMm, point.y]),
  );
  const viewBounds = {
    minX: 0,
    minY: 0,
    maxX: viewport.width,
    maxY: viewport.height,
  };
  if (
    ticks.includes(null) ||
    !doBoundsOverlap(computeBounds(ticks), viewBounds)
  ) {
    return null;
  }
  const width =
    Math.max(...bands.map(({ text }) => text.width)) + 2 * LABEL_PADDING_PX;
  const { minX, maxX } = computeBounds(ticks);
  const isOnRight = maxX + LABEL_OFFSET_PX + width <= viewport.width;
  const left = isOnRight
    ? maxX + LABEL_OFFSET_PX
    : minX - LABEL_OFFSET_PX - width;
  let previousY = Infinity;
  const labels = bands.map(({ text }, index) => {
    const leaderStart = computeMidpoint(ticks[index], ticks[index + 1]);
    previousY = Math.min(leaderStart.y, previousY - LABEL_PITCH_PX);
    const leaderEnd = { x: isOnRight ? left : left + width, y: previousY };
    return { text, left, width, y: previousY, leaderStart, leaderEnd };
  });
  const corners = labels.flatMap(({ y }) => [
    { x: left, y: y - LABEL_RADIUS_PX },
    { x: left + width, y: y + LABEL_RADIUS_PX },
  ]);
  return { ticks, labels, bounds: computeBounds([...ticks, ...corners]) };
}

function listGroupStrokes({ ticks, labels }) {
  const toSegment = (start, end) => [start.x, start.y, end.x, end.y];
  const toStrokes = (segments, radius, color) =>
    segments.map(segment => ({ segment, radius, color }));
  const lines = [
    toSegment(ticks[0], ticks[ticks.length - 1]),
    ...ticks.map(({ x, y }) => [
      x - TICK_HALF_LENGTH_PX,
      y,
      x + TICK_HALF_LENGTH_PX,
      y,
    ]),
    ...labels.map(({ leaderStart, leaderEnd }) =>
      toSegment(leaderStart, leaderEnd),
    ),
  ];
  const backgrounds = labels.map(({ left, width, y }) => [
    left + LABEL_RADIUS_PX,
    y,
    left + width - LABEL_RADIUS_PX,
    y,
  ]);
  const letters = labels.flatMap(({ text, left, width, y }) => {
    const x = left + (width - text.width) / 2;
    return text.segments.map(([startX, startY, endX, endY]) => [
      x + startX,
      y + startY,
      x + endX,
      y + endY,
    ]);
  });
  return [
    ...toStrokes(lines, HALO_RADIUS_PX, CONTRAST_COLOR),
    ...toStrokes(lines, LINE_RADIUS_PX, ACCENT_COLOR),
    ...toStrokes(backgrounds, LABEL_RADIUS_PX, ACCENT_COLOR),
    ...toStrokes(letters, TEXT_RADIUS_PX, CONTRAST_COLOR),
  ];
}

/** Returns the groups that are in view and clear of one another. */
export function placeDimensions(groups, pose, viewport) {
  const placements = [];
  let labelCount = 0;
  for (const group of groups) {
    const placement =
      labelCount < MAX_LABEL_COUNT ? placeGroup(group, pose, viewport) : null;
    if (
      placement &&
      !placements.some(({ bounds }) =>
        doBoundsOverlap(bounds, placement.bounds),
      )
    ) {
      placements.push(placement);
      labelCount += placement.labels.length;
    }
  }
  return placements;
}

/** Returns round-ended `{ segment, radius, color }` strokes in drawing order. */
export function listDimensionStrokes(placements) {
  return placements.flatMap(listGroupStrokes);
}
