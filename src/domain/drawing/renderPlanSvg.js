import { escapeMarkup } from '../../utils/escapeMarkup';
import { buildPlanDrawing } from './buildPlanDrawing';
import { fitPicture, getLevelBounds } from './levelBounds';
import {
  getLabelAttributes,
  getShapeAttributes,
  getViewportTransform,
} from './svgAttributes';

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

/**
 * Returns one level as SVG text fitted into `width` × `height`, or '' for an
 * empty level. The other options are those of `buildPlanDrawing`.
 */
export function renderPlanSvg(plan, { width, height, ...options }) {
  const bounds = getLevelBounds(plan, options.levelId);
  if (!bounds) {
    return '';
  }
  const viewport = fitPicture(bounds, { width, height });
  const { scale } = viewport;
  const { shapes, labels } = buildPlanDrawing(plan, { ...options, scale });
  const paths = shapes.map(shape =>
    renderElement('path', getShapeAttributes(shape, scale)),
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
