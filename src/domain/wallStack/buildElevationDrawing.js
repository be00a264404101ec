// Coordinates are in points, with y down.
import { formatDetailLength, formatLength } from '../units/formatLength';
import { getWallTileLayout } from './getWallTileLayout';
import { computeStackHeight } from './wallElevation';

const MARGIN_TOP_PX = 30;
const MARGIN_BOTTOM_PX = 8;
const MARGIN_LEFT_PX = 6;
const LABEL_COLUMN_WIDTH_PX = 80;
const LENGTH_LABEL_WIDTH_PX = 120;
const DIMENSION_OFFSET_PX = 12;
const TICK_HALF_LENGTH_PX = 4;
const LABEL_PITCH_PX = 16;
const MIN_WALL_HEIGHT_PX = 96;
const MIN_TILE_SIZE_PX = 3;

const toLine = (x, y, endX, endY) =>
  `M${x.toFixed(1)} ${y.toFixed(1)}L${endX.toFixed(1)} ${endY.toFixed(1)}`;

function listGroutLines(frame, { lengthMm, widthMm, isRunningBond }, scale) {
  const tileLength = lengthMm * scale.x;
  const tileHeight = widthMm * scale.y;
  if (Math.min(tileLength, tileHeight) < MIN_TILE_SIZE_PX) {
    return [];
  }
  const right = frame.x + frame.width;
  const lines = [];
  for (let row = 0; row * tileHeight < frame.height - 0.5; row += 1) {
    const bottom = frame.y + frame.height - row * tileHeight;
    const isOffset = isRunningBond && row % 2 === 1;
    lines.push(toLine(frame.x, bottom, right, bottom));
    for (
      let x = frame.x + tileLength * (isOffset ? 0.5 : 1);
      x < right;
      x += tileLength
    ) {
      lines.push(toLine(x, bottom, x, Math.max(frame.y, bottom - tileHeight)));
    }
  }
  return lines;
}

/** Moves label centers, listed from the floor up, apart and below `minY`. */
function spreadLabels(centersY, minY) {
  let previousY = Infinity;
  return centersY.map((centerY, index) => {
    const highestY = minY + (centersY.length - 1 - index) * LABEL_PITCH_PX;
    previousY = Math.max(
      Math.min(centerY, previousY - LABEL_PITCH_PX),
      highestY,
    );
    return previousY;
  });
}

/** Returns the shapes and labels of a `getWallElevation` result, fitted to `width`. */
export function buildElevationDrawing(
  elevation,
  { products, units, width, maxHeight },
) {
  const { lengthMm, heightMm, openings } = elevation;
  const maxWallWidth = width - MARGIN_LEFT_PX - LABEL_COLUMN_WIDTH_PX;
  const fitScale = Math.min(
    maxWallWidth / lengthMm,
    (maxHeight - MARGIN_TOP_PX - MARGIN_BOTTOM_PX) / heightMm,
  );
  // A very long wall is drawn taller than to scale, so its bands stay legible.
  const scale = {
    x: fitScale,
    y: Math.max(fitScale, MIN_WALL_HEIGHT_PX / heightMm),
  };
  const wallWidth = lengthMm * scale.x;
  const left = Math.min(
    (width - wallWidth) / 2,
    width - LABEL_COLUMN_WIDTH_PX - wallWidth,
  );
  const floorY = MARGIN_TOP_PX + heightMm * scale.y;
  const toY = levelMm => floorY - levelMm * scale.y;
  const toFrame = ({ startMm = 0, endMm = lengthMm, bottomMm = 0, topMm }) => ({
    x: left + startMm * scale.x,
    y: toY(topMm),
    width: (endMm - startMm) * scale.x,
    height: (topMm - bottomMm) * scale.y,
  });
  const wall = toFrame({ topMm: heightMm });
  const right = left + wall.width;
  const dimensionX = right + DIMENSION_OFFSET_PX;

  const visibleBands = elevation.bands.filter(
    band => band.topMm > band.bottomMm,
  );
  const bands = visibleBands.map(band => {
    const product = products.find(({ id }) => id === band.productId);
    return {
      id: band.id,
      frame: toFrame(band),
      color: product.color,
      layout: getWallTileLayout(product),
    };
  });
  const stackTopMm = computeStackHeight(elevation.bands);
  const spans =
    heightMm - stackTopMm >= 1
      ? [...visibleBands, { bottomMm: stackTopMm, topMm: heightMm }]
      : visibleBands;
  const labelsY = spreadLabels(
    spans.map(span => toY((span.bottomMm + span.topMm) / 2)),
    MARGIN_TOP_PX,
  );
  const lengthY = MARGIN_TOP_PX - DIMENSION_OFFSET_PX + 2;

  return {
    height: floorY + MARGIN_BOTTOM_PX,
    wall,
    bands,
    openings: openings.map(opening => ({
      id: opening.id,
      frame: toFrame({ ...opening, topMm: opening.heightMm }),
    })),
    groutPath: bands
      .flatMap(({ frame, layout }) => listGroutLines(frame, layout, scale))
      .join(''),
    bandEdgePath: bands
      .map(({ frame }) => toLine(left, frame.y, right, frame.y))
      .join(''),
    floorPath: toLine(
      left - TICK_HALF_LENGTH_PX,
      floorY,
      right + TICK_HALF_LENGTH_PX,
      floorY,
    ),
    dimensionPath: [
      toLine(left, lengthY, right, lengthY),
      ...[left, right].map(x =>
        toLine(
          x,
          lengthY - TICK_HALF_LENGTH_PX,
          x,
          lengthY + TICK_HALF_LENGTH_PX,
        ),
      ),
      toLine(dimensionX, floorY, dimensionX, MARGIN_TOP_PX),
      ...[floorY, ...spans.map(span => toY(span.topMm))].map(y =>
        toLine(
          dimensionX - TICK_HALF_LENGTH_PX,
          y,
          dimensionX + TICK_HALF_LENGTH_PX,
          y,
        ),
      ),
    ].join(''),
    labels: [
      {
        key: 'length',
        text: formatLength(lengthMm, units),
        x: (left + right - LENGTH_LABEL_WIDTH_PX) / 2,
        y: lengthY - LABEL_PITCH_PX * 0.7,
        width: LENGTH_LABEL_WIDTH_PX,
        textAlign: 'center',
      },
      ...spans.map((span, index) => ({
        key: span.id ?? 'untiled',
        text: formatDetailLength(span.topMm - span.bottomMm, units),
        x: dimensionX + 2 * TICK_HALF_LENGTH_PX,
        y: labelsY[index],
        width:
          LABEL_COLUMN_WIDTH_PX - DIMENSION_OFFSET_PX - 2 * TICK_HALF_LENGTH_PX,
        textAlign: 'left',
        isBand: Boolean(span.id),
      })),
    ],
  };
}
