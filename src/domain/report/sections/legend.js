import { floorColors } from '../../../constants/theme';
import { PRODUCT_TYPE_LABELS } from '../../products/productTypes';
import { markup } from '../layout/markup';

export const LEGEND_HEIGHT_PX = 26;

const renderEntry = (swatch, label) =>
  markup`<div class="legend">${swatch}<p class="detail">${label}</p></div>`;

function renderProductType(type) {
  const { fill, line } = floorColors[type];
  return renderEntry(
    markup`<span class="swatch" style="background:${fill};border-color:${line}"></span>`,
    PRODUCT_TYPE_LABELS[type],
  );
}

/** Explains the fills of one level, and its seams if they are drawn. */
export function renderLegend(context, { levelId, areSeamsVisible }) {
  const { project, estimate } = context;
  const { rooms, stairs, products } = project.plan;
  const items = [...rooms, ...stairs].filter(item => item.levelId === levelId);
  const types = products
    .filter(({ id }) => items.some(item => item.productId === id))
    .map(product => product.type);
  const hasSeams =
    areSeamsVisible &&
    estimate.orders
      .flatMap(order => order.rollPlan?.rooms ?? [])
      .filter(({ seams }) => seams.length > 0)
      .some(({ roomId }) => items.some(item => item.id === roomId));
  const entries = [
    ...[...new Set(types)].map(renderProductType),
    hasSeams && renderEntry(markup`<span class="swatch seam"></span>`, 'Seam'),
  ];
  return markup`<div class="legends" style="height:${LEGEND_HEIGHT_PX}px">${entries}</div>`;
}
