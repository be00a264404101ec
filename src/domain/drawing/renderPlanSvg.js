import { escapeMarkup } from '../../utils/escapeMarkup';
import { buildPlanDrawing } from './buildPlanDrawing';
import { fitPicture, getLevelBounds } from './levelBounds';
import {
  getLabelAttributes,
  getShapeAttributes,
  getViewportTransform,
} from './svgAttributes';
import { convertToPlanBounds } from './viewport';

const convertToKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

function renderElement(tag, attributes, content = '') {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        ` ${convertToKebabCase(name)}="${escapeMarkup(String(value))}"`,
    )
    .join('');
  return `<${tag}${attributeText}>${content}</${tag}>`;
}

function renderLabel(label, viewport) {
  const { text, badge } = getLabelAttributes(label, viewport);
  return (
    (badge ? renderElement('rect', badge) : '') +
    renderElement('text', text, escapeMarkup(label.text))
  );
}

/** Returns any drawing as SVG text, as seen through `viewport`. */
export function renderDrawingSvg(
  { shapes, labels },
  viewport,
  { width, height },
) {
  const paths = shapes.map(shape =>
    renderElement('path', getShapeAttributes(shape, viewport.scale)),
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    renderElement(
      'g',
      { transform: getViewportTransform(viewport) },
      paths.join(''),
    ),
    ...labels.map(label => renderLabel(label, viewport)),
    '</svg>',
  ].join('');
}

/**
 * Returns one level, or its part within `bounds`, as SVG text fitted into `width`
 * × `height`; '' for an empty level. The other options are `buildPlanDrawing`'s.
 */
export function renderPlanSvg(plan, { width, height, bounds, ...options }) {
  const shownBounds = bounds ?? getLevelBounds(plan, options.levelId);
  if (!shownBounds) {
    return '';
  }
  const viewport = fitPicture(shownBounds, { width, height });
  const drawing = buildPlanDrawing(plan, {
    ...options,
    scale: viewport.scale,
    visibleBounds: convertToPlanBounds(
      { minX: 0, minY: 0, maxX: width, maxY: height },
      viewport,
    ),
  });
  return renderDrawingSvg(drawing, viewport, { width, height });
}
