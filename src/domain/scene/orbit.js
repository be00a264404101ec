// An orbit is `{ yawRad, pitchRad, zoom, target: { x, y } }`, with the target on
// the plan. A stage is `{ size, viewport, initialOrbit }`: the size from
// `arrangeLevels`, the canvas's `{ width, height }` in points, and the orbit that
// a zoom of 1 fits.
import { clamp } from '../../utils/clamp';
import { rotateVector } from '../geometry/vector';

export const FIELD_OF_VIEW_DEG = 30;
const CENTERED = { zoom: 1, target: { x: 0, y: 0 } };
/** Steep enough to see the floors between the walls. */
const HOME_ORBIT = { ...CENTERED, yawRad: 0.24, pitchRad: 1.13 };
/** Lower, and toward a corner, to see two walls of a room. */
const ROOM_ORBIT = { ...CENTERED, yawRad: 0.6, pitchRad: 0.62 };

const HALF_VIEW_TANGENT = Math.tan((FIELD_OF_VIEW_DEG * Math.PI) / 360);
const MIN_PITCH_RAD = 0.12;
const MAX_PITCH_RAD = 1.55;
const MIN_ZOOM = 0.6;
const MIN_DISTANCE_MM = 4000;
const ROTATION_RAD_PER_POINT = 0.008;
const TARGET_HEIGHT_RATIO = 0.45;
const FIT_MARGIN_MM = 300;
const FIT_WIDTH_RATIO = 0.96;
const MIN_FIT_HEIGHT_RATIO = 0.5;
// The points that the buttons above the model and the caption below it take.
const OVERLAY_HEIGHT_PX = 80;
// Below this, a vertical drag would move the target without bound.
const MIN_FORESHORTENING = 0.4;

const computeDot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

function computeAxes({ yawRad, pitchRad }) {
  const [yawSine, yawCosine] = [Math.sin(yawRad), Math.cos(yawRad)];
  const [pitchSine, pitchCosine] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  return {
    right: [yawCosine, 0, -yawSine],
    up: [-yawSine * pitchSine, pitchCosine, -yawCosine * pitchSine],
    back: [yawSine * pitchCosine, pitchSine, yawCosine * pitchCosine],
  };
}

/** Returns the distance from which the initial orbit shows the whole scene. */
function computeFitDistance({ size, viewport, initialOrbit }) {
  const { right, up, back } = computeAxes(initialOrbit);
  const verticalTangent =
    HALF_VIEW_TANGENT *
    Math.max(MIN_FIT_HEIGHT_RATIO, 1 - OVERLAY_HEIGHT_PX / viewport.height);
  const horizontalTangent =
    (HALF_VIEW_TANGENT * FIT_WIDTH_RATIO * viewport.width) / viewport.height;
  const listEnds = lengthMm =>
    [-1, 1].map(side => side * (lengthMm / 2 + FIT_MARGIN_MM));
  const corners = listEnds(size.widthMm).flatMap(x =>
    listEnds(size.depthMm).flatMap(z =>
      [0, 1].map(ratio => [
        x,
        (ratio - TARGET_HEIGHT_RATIO) * size.heightMm,
        z,
      ]),
    ),
  );
  return Math.max(
    ...corners.map(
      corner =>
        computeDot(corner, back) +
        Math.max(
          Math.abs(computeDot(corner, right)) / horizontalTangent,
          Math.abs(computeDot(corner, up)) / verticalTangent,
        ),
    ),
  );
}

/** Returns the camera's position and planes. Scene points are `[x, y, z]`. */
export function getCameraPose(orbit, stage) {
  const { size, viewport } = stage;
  const { right, up, back } = computeAxes(orbit);
  const distanceMm = computeFitDistance(stage) / orbit.zoom;
  const target = [
    orbit.target.x,
    size.heightMm * TARGET_HEIGHT_RATIO,
    orbit.target.y,
  ];
  const eye = target.map((value, axis) => value + back[axis] * distanceMm);
  const radiusMm =
    Math.hypot(size.widthMm / 2, size.depthMm / 2, size.heightMm) +
    Math.hypot(orbit.target.x, orbit.target.y) +
    MIN_DISTANCE_MM / 2;
  // Android's depth buffer has 16 bits, so the planes stay close to the scene.
  const nearMm = Math.max(distanceMm - radiusMm, distanceMm / 5);

  /** Returns `{ x, y }` in points from the top left, or null behind the camera. */
  function projectPoint(point) {
    const relative = point.map((value, axis) => value - eye[axis]);
    const depthMm = -computeDot(relative, back);
    const pointsPerMm = viewport.height / (2 * HALF_VIEW_TANGENT * depthMm);
    return depthMm < nearMm
      ? null
      : {
          x: viewport.width / 2 + computeDot(relative, right) * pointsPerMm,
          y: viewport.height / 2 - computeDot(relative, up) * pointsPerMm,
        };
  }
  return {
    eye,
    eyeOnPlan: { x: eye[0], y: eye[2] },
    target,
    nearMm,
    farMm: distanceMm + radiusMm,
    projectPoint,
  };
}

export function getInitialOrbit(scope) {
  return scope.kind === 'room' ? ROOM_ORBIT : HOME_ORBIT;
}

/** Turns the scene with a drag of `{ x, y }` points. The camera stays above the floor. */
export function rotateOrbit(orbit, drag) {
  return {
    ...orbit,
    yawRad: orbit.yawRad - drag.x * ROTATION_RAD_PER_POINT,
    pitchRad: clamp(
      orbit.pitchRad + drag.y * ROTATION_RAD_PER_POINT,
      MIN_PITCH_RAD,
      MAX_PITCH_RAD,
    ),
  };
}

export function zoomOrbit(orbit, factor, stage) {
  const maxZoom = Math.max(1, computeFitDistance(stage) / MIN_DISTANCE_MM);
  return { ...orbit, zoom: clamp(orbit.zoom * factor, MIN_ZOOM, maxZoom) };
}

/** Moves the scene with a drag of `{ x, y }` points. The target stays over it. */
export function panOrbit(orbit, drag, stage) {
  const { size, viewport } = stage;
  const mmPerPoint =
    (2 * HALF_VIEW_TANGENT * computeFitDistance(stage)) /
    orbit.zoom /
    viewport.height;
  const foreshortening = Math.max(Math.sin(orbit.pitchRad), MIN_FORESHORTENING);
  const { x, y } = rotateVector(
    { x: drag.x * mmPerPoint, y: (drag.y * mmPerPoint) / foreshortening },
    -orbit.yawRad,
  );
  return {
    ...orbit,
    target: {
      x: clamp(orbit.target.x - x, -size.widthMm / 2, size.widthMm / 2),
      y: clamp(orbit.target.y - y, -size.depthMm / 2, size.depthMm / 2),
    },
  };
}
