// SVG path data in plan millimeters.
import { offsetPoint, rotateVector } from '../geometry/vector';

const ARROWHEAD_ANGLE_RAD = (5 * Math.PI) / 6;

function formatPoint({ x, y }) {
  return `${Math.round(x)} ${Math.round(y)}`;
}

export function buildPolylinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

export function buildPolygonPath(points) {
  return `${buildPolylinePath(points)}Z`;
}

export function buildSegmentsPath(segments) {
  return segments
    .map(({ start, end }) => `M${formatPoint(start)}L${formatPoint(end)}`)
    .join('');
}

export function buildCirclePath({ x, y }, radiusMm) {
  const radius = radiusMm.toFixed(1);
  const diameter = (2 * radius).toFixed(1);
  const arc = `a${radius} ${radius} 0 1 1`;
  const left = `${(x - radiusMm).toFixed(1)} ${y.toFixed(1)}`;
  return `M${left}${arc} ${diameter} 0${arc} -${diameter} 0Z`;
}

/** Returns the path of an arc of less than a half turn. */
export function buildArcPath({ start, end, radiusMm, isClockwise }) {
  const radius = Math.round(radiusMm);
  const flags = `0 0 ${isClockwise ? 1 : 0}`;
  return `M${formatPoint(start)}A${radius} ${radius} ${flags} ${formatPoint(end)}`;
}

/** Returns an arrow that is centered on `center` and points in `direction`. */
export function buildArrowPath({ center, direction, lengthMm, headMm }) {
  const tip = offsetPoint(center, direction, lengthMm / 2);
  const [left, right] = [-ARROWHEAD_ANGLE_RAD, ARROWHEAD_ANGLE_RAD].map(
    angleRad => offsetPoint(tip, rotateVector(direction, angleRad), headMm),
  );
  return (
    buildPolylinePath([offsetPoint(tip, direction, -lengthMm), tip]) +
    buildPolylinePath([left, tip, right])
  );
}
