import { setTimeout as delay } from 'node:timers/promises';

const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;
const LONG_PRESS_MS = 800;
const REST_MS = 200;
const PINCH_RADIUS_PX = 50;

/** A target is a page point `{ x, y }` or a locator, which means its center. */
export async function resolvePoint(target) {
  if (!('boundingBox' in target)) {
    return target;
  }
  // A trial tap waits until the element is visible, stable and not covered.
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * A swipe's `onBeforeRelease` that ends it without velocity. After a fling,
 * Chromium uses the next tap to stop the fling and sends no click.
 */
export const restPointer = () => delay(REST_MS);

/** Returns gestures that reach `page` as real touch events. */
export function createTouchInput(page, cdpSession) {
  const dispatchTouch = (type, points) =>
    cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  /** `getPoints` maps progress from 0 to 1 to the position of each pointer. */
  async function movePointers(getPoints, { holdMs = 0, onBeforeRelease } = {}) {
    await dispatchTouch('touchStart', getPoints(0));
    await delay(holdMs);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await dispatchTouch('touchMove', getPoints(step / MOVE_STEP_COUNT));
      await delay(FRAME_MS);
    }
    await onBeforeRelease?.();
    await dispatchTouch('touchEnd', []);
  }

  return {
    tap: target =>
      'boundingBox' in target
        ? target.tap()
        : page.touchscreen.tap(target.x, target.y),

    async longPress(target) {
      await dispatchTouch('touchStart', [await resolvePoint(target)]);
      await delay(LONG_PRESS_MS);
      await dispatchTouch('touchEnd', []);
    },

    /** With `holdMs`, this is a drag after a long press. */
    async swipe(target, { dx = 0, dy = 0, ...options }) {
      const { x, y } = await resolvePoint(target);
      await movePointers(
        progress => [{ x: x + dx * progress, y: y + dy * progress }],
        options,
      );
    },

    /** `dx` and `dy` move both pointers, as a two-finger pan does. */
    async pinch(target, scale, { dx = 0, dy = 0, ...options } = {}) {
      const { x, y } = await resolvePoint(target);
      await movePointers(progress => {
        const radiusPx = PINCH_RADIUS_PX * (1 + (scale - 1) * progress);
        return [-radiusPx, radiusPx].map(offsetPx => ({
          x: x + dx * progress + offsetPx,
          y: y + dy * progress,
        }));
      }, options);
    },
  };
}
