import fc from 'fast-check';
import {
  getCameraPose,
  getInitialOrbit,
  panOrbit,
  rotateOrbit,
  zoomOrbit,
} from './orbit';

const VIEWPORT = { width: 390, height: 560 };
const initialOrbit = getInitialOrbit({ kind: 'project' });
const STAGE = {
  size: { widthMm: 10000, heightMm: 2400, depthMm: 12000 },
  viewport: VIEWPORT,
  initialOrbit,
};

it('fits a home of any size in the first view', () => {
  const sideMm = fc.integer({ min: 500, max: 100000 });
  fc.assert(
    fc.property(sideMm, sideMm, (widthMm, depthMm) => {
      const pose = getCameraPose(initialOrbit, {
        ...STAGE,
        size: { widthMm, depthMm, heightMm: 2400 },
      });
      const corners = [-0.5, 0.5].flatMap(x =>
        [-0.5, 0.5].flatMap(z =>
          [0, 2400].map(y => pose.projectPoint([x * widthMm, y, z * depthMm])),
        ),
      );
      return corners.every(
        ({ x, y }) =>
          x > 0 && x < VIEWPORT.width && y > 0 && y < VIEWPORT.height,
      );
    }),
    { seed: 9 },
  );
});

it('never goes below the floor', () => {
  const orbit = rotateOrbit(initialOrbit, { x: 0, y: -5000 });
  expect(getCameraPose(orbit, STAGE).eye[1]).toBeGreaterThan(0);
});

it('keeps the target over the home', () => {
  const { target } = panOrbit(initialOrbit, { x: 1e5, y: 1e5 }, STAGE);
  expect(target).toEqual({ x: -5000, y: -6000 });
});

it('moves the model with the fingers', () => {
  const { target } = getCameraPose(initialOrbit, STAGE);
  const orbit = panOrbit(initialOrbit, { x: 20, y: -10 }, STAGE);
  const { x, y } = getCameraPose(orbit, STAGE).projectPoint(target);
  expect([Math.round(x), Math.round(y)]).toEqual([195 + 20, 280 - 10]);
});

it('stops zooming in 4 m from the target', () => {
  const { eye, target } = getCameraPose(
    zoomOrbit(initialOrbit, 1000, STAGE),
    STAGE,
  );
  expect(
    Math.hypot(...eye.map((value, axis) => value - target[axis])),
  ).toBeCloseTo(4000);
});

it('stops zooming out while the home still fills half the view', () => {
  expect(zoomOrbit(initialOrbit, 0.001, STAGE).zoom).toBeGreaterThan(0.5);
});
