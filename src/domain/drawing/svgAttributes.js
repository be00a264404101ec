// The SVG attributes that both renderers use, under their camel-case names.
import { convertToDegrees } from '../geometry/vector';
import { measureLabel } from './labelLayout';
import { convertToScreenPoint } from './viewport';

// Centers digits and capitals vertically without `dominant-baseline`, which
// renderers support unevenly.
const BASELINE_OFFSET_EM = 0.35;

const roundToHundredth = value => Math.round(value * 100) / 100;

export function getViewportTransform({ x, y, scale }) {
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${scale.toFixed(8)})`;
}

/** Returns the attributes of a path inside `getViewportTransform`. */
export function getShapeAttributes(shape, scale) {
  const convertToMm = lengthPx => roundToHundredth(lengthPx / scale);
  return {
    d: shape.path,
    fill: shape.fill ?? 'none',
    // Group opacity would make the native renderer allocate a layer per shape.
    fillOpacity: shape.opacity,
    ...(shape.stroke && {
      stroke: shape.stroke,
      strokeOpacity: shape.opacity,
      strokeWidth: convertToMm(shape.strokeWidthPx),
      strokeDasharray: shape.dashPx?.map(convertToMm).join(' '),
    }),
  };
}

/** Returns the attributes of a label's `text` and optional `badge` rectangle. */
export function getLabelAttributes(label, viewport) {
  const center = convertToScreenPoint(label.point, viewport);
  const x = roundToHundredth(center.x);
  const y = roundToHundredth(center.y);
  const angleDeg = roundToHundredth(convertToDegrees(label.angleRad ?? 0));
  const rotation = angleDeg !== 0 && {
    transform: `rotate(${angleDeg} ${x} ${y})`,
  };
  const text = {
    x,
    y: roundToHundredth(y + label.fontSize * BASELINE_OFFSET_EM),
    fill: label.color,
    fillOpacity: label.opacity,
    fontSize: label.fontSize,
    fontWeight: label.fontWeight,
    textAnchor: 'middle',
    ...rotation,
  };
  if (!label.badgeColor) {
    return { text, badge: null };
  }
  const { width, height } = measureLabel(label);
  const badge = {
    x: roundToHundredth(x - width / 2),
    y: roundToHundredth(y - height / 2),
    width: roundToHundredth(width),
    height,
    rx: height / 2,
    fill: label.badgeColor,
    ...rotation,
  };
  return { text, badge };
}
