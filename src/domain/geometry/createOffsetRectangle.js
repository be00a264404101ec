import { offsetPoint } from './vector';

/** Returns the rectangle beside a segment, from `nearMm` to `farMm` along `normal`. */
export function createOffsetRectangle({ start, end }, normal, [nearMm, farMm]) {
  return [
    offsetPoint(start, normal, nearMm),
    offsetPoint(start, normal, farMm),
    offsetPoint(end, normal, farMm),
    offsetPoint(end, normal, nearMm),
  ];
}
