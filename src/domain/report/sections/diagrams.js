import { getLevelBounds, PLAN_MARGIN_PX } from '../../drawing/levelBounds';
import { renderPlanSvg } from '../../drawing/renderPlanSvg';
import { createHeading } from '../layout/blocks';
import { markup, trustMarkup } from '../layout/markup';
import { LEGEND_HEIGHT_PX, renderLegend } from './legend';
import { splitLevel } from './splitLevel';

const PADDING_PX = 12;
const INSET_PX = 2 * (PADDING_PX + PLAN_MARGIN_PX);
// Scales are in pixels per millimeter. Labels fit at full size from the first;
// they shrink by up to MAX_LABEL_REDUCTION, and below the second some are lost.
const FULL_LABEL_SCALE = 0.06;
const MIN_LEGIBLE_SCALE = 0.036;
const MAX_SCALE = 0.08;
const MAX_LABEL_REDUCTION = 1.3;
// A diagram shrinks this far, while it stays legible, to share a page.
const MIN_SHRINK_FACTOR = 0.7;

function createDiagram(context, { title, detail, ...options }) {
  const { project, units, rollPlansByProductId, page } = context;
  const { minX, maxX, minY, maxY } = options.bounds;
  const heading = createHeading(title, detail, page.contentWidthPx);
  const framePx = INSET_PX + LEGEND_HEIGHT_PX;
  const maxScale = Math.min(
    MAX_SCALE,
    (page.contentWidthPx - INSET_PX) / (maxX - minX),
    (page.contentHeightPx - heading.heightPx - framePx) / (maxY - minY),
  );
  const minScale = Math.min(
    maxScale,
    Math.max(maxScale * MIN_SHRINK_FACTOR, MIN_LEGIBLE_SCALE),
  );
  const getHeightPx = scale => Math.floor((maxY - minY) * scale + framePx);

  function render(maxHeightPx) {
    const heightPx = Math.min(maxHeightPx, getHeightPx(maxScale));
    const scale = (heightPx - framePx) / (maxY - minY);
    const svgUnitsPerPx = Math.min(
      MAX_LABEL_REDUCTION,
      Math.max(1, FULL_LABEL_SCALE / scale),
    );
    const toSvgUnits = px => Math.floor((px - 2 * PADDING_PX) * svgUnitsPerPx);
    const svg = renderPlanSvg(project.plan, {
      ...options,
      units,
      rollPlansByProductId,
      width: toSvgUnits(page.contentWidthPx),
      height: toSvgUnits(heightPx - LEGEND_HEIGHT_PX),
    });
    return markup`<div class="figure" style="height:${heightPx - LEGEND_HEIGHT_PX}px;padding:${PADDING_PX}px">${trustMarkup(svg)}</div>${renderLegend(context, options)}`;
  }
  return [heading, { heightPx: getHeightPx(minScale), render }];
}

/** Returns enlarged parts of a level that is too large to read on one page. */
function createEnlargements(context, overview) {
  const { project, page } = context;
  const parts = splitLevel(
    project.plan.rooms.filter(room => room.levelId === overview.levelId),
    overview.bounds,
    {
      maxWidthMm: page.contentWidthPx / MIN_LEGIBLE_SCALE,
      maxDepthMm: page.contentHeightPx / MIN_LEGIBLE_SCALE,
    },
  );
  if (parts.length < 2) {
    return [];
  }
  return parts.flatMap((bounds, index) =>
    createDiagram(context, {
      ...overview,
      title: `${overview.title}, part ${index + 1} of ${parts.length}`,
      detail: null,
      bounds,
    }),
  );
}

/** Returns the dimensioned plan of each level that holds anything. */
export function createDiagramsSection(
  context,
  { title, hasEnlargements, ...options },
) {
  const { plan } = context.project;
  return plan.levels
    .map(level => ({
      ...options,
      title: plan.levels.length > 1 ? `${title}: ${level.name}` : title,
      levelId: level.id,
      bounds: getLevelBounds(plan, level.id),
    }))
    .filter(overview => overview.bounds !== null)
    .flatMap(overview => [
      ...createDiagram(context, overview),
      ...(hasEnlargements ? createEnlargements(context, overview) : []),
    ]);
}
