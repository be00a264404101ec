import { floorColors } from '../../../constants/theme';
import { getLevelBounds, PLAN_MARGIN_PX } from '../../drawing/levelBounds';
import { renderPlanSvg } from '../../drawing/renderPlanSvg';
import { PRODUCT_TYPE_LABELS } from '../../products/productTypes';
import { createHeading } from '../layout/blocks';
import { markup, trustMarkup } from '../layout/markup';

const LEGEND_HEIGHT_PX = 26;
const PADDING_PX = 16;
// A diagram shrinks this far to stay on a started page, but not below the
// scale at which its dimensions fit.
const MIN_SHRINK_FACTOR = 0.7;
const MIN_SHRUNK_SCALE_PX_PER_MM = 0.035;

function renderLegend({ project: { plan }, rollPlansByProductId }, options) {
  const isOnLevel = item => item.levelId === options.levelId;
  const items = [...plan.rooms, ...plan.stairs].filter(isOnLevel);
  const products = plan.products.filter(({ id }) =>
    items.some(item => item.productId === id),
  );
  const hasSeams = Object.values(rollPlansByProductId).some(({ rollPlan }) =>
    rollPlan.rooms.some(
      ({ roomId, seams }) =>
        seams.length > 0 && items.some(item => item.id === roomId),
    ),
  );
  const renderType = type => {
    const { fill, line } = floorColors[type];
    return markup`<div class="legend"><span class="swatch" style="background:${fill};border-color:${line}"></span><p class="detail">${PRODUCT_TYPE_LABELS[type]}</p></div>`;
  };
  const types = [...new Set(products.map(product => product.type))];
  return markup`<div style="display:flex;justify-content:center;gap:20px;height:${LEGEND_HEIGHT_PX}px">${types.map(renderType)}${
    options.areSeamsVisible &&
    hasSeams &&
    markup`<div class="legend"><span class="swatch seam"></span><p class="detail">Seam</p></div>`
  }</div>`;
}

function createDiagram(context, options, { bounds, maxHeightPx }) {
  const { project, units, rollPlansByProductId, page } = context;
  const insetPx = 2 * (PADDING_PX + PLAN_MARGIN_PX);
  const framePx = insetPx + LEGEND_HEIGHT_PX;
  const depthMm = bounds.maxY - bounds.minY;
  const fullScale = Math.min(
    (page.contentWidthPx - insetPx) / (bounds.maxX - bounds.minX),
    (maxHeightPx - framePx) / depthMm,
  );
  const minScale = Math.min(
    fullScale,
    Math.max(fullScale * MIN_SHRINK_FACTOR, MIN_SHRUNK_SCALE_PX_PER_MM),
  );

  function fit(availableHeightPx) {
    const heightPx = Math.floor(
      Math.min(availableHeightPx, depthMm * fullScale + framePx),
    );
    const svg = renderPlanSvg(project.plan, {
      ...options,
      units,
      rollPlansByProductId,
      width: page.contentWidthPx - 2 * PADDING_PX,
      height: heightPx - 2 * PADDING_PX - LEGEND_HEIGHT_PX,
    });
    return {
      content: markup`<div class="figure" style="padding:${PADDING_PX}px">${trustMarkup(svg)}</div>${renderLegend(context, options)}`,
      heightPx,
    };
  }
  return { heightPx: Math.floor(depthMm * minScale + framePx), fit };
}

/** Returns the dimensioned plan of each level that holds anything. */
export function createDiagramsSection(
  context,
  { title, detail, areSeamsVisible },
) {
  const { project, page } = context;
  const { levels } = project.plan;
  return levels.flatMap(level => {
    const bounds = getLevelBounds(project.plan, level.id);
    if (!bounds) {
      return [];
    }
    const heading = createHeading(
      levels.length > 1 ? `${title}: ${level.name}` : title,
      detail,
      page.contentWidthPx,
    );
    return [
      heading,
      createDiagram(
        context,
        { levelId: level.id, areSeamsVisible },
        { bounds, maxHeightPx: page.contentHeightPx - heading.heightPx },
      ),
    ];
  });
}
