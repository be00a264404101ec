import { formatCount } from '../../../utils/formatCount';
import { formatDetailSize } from '../../products/describeProduct';
import { findProduct } from '../../products/productEdits';
import { computeStairsArea } from '../../stairs/computeStairsArea';
import { formatArea } from '../../units/formatArea';
import { formatDetailLength } from '../../units/formatLength';
import { createTableSection } from '../layout/blocks';
import { createLine, joinDetails } from '../layout/text';

const createFigureColumn = (label, widthPx) => ({
  label,
  widthPx,
  isNumeric: true,
});

function describeStairs(stairs, plan, units) {
  const { kind, landingLengthMm, landingWidthMm, winderCount, openSideCount } =
    stairs;
  return joinDetails([
    findProduct(plan, stairs.productId)?.name,
    kind === 'landing' &&
      `Landing ${formatDetailSize(landingLengthMm, landingWidthMm, units)}`,
    winderCount > 0 && formatCount(winderCount, 'winder'),
    openSideCount > 0 && formatCount(openSideCount, 'open side'),
  ]);
}

export function createStairsSection({ project: { plan }, units, page }) {
  return createTableSection({
    title: 'Stairs',
    columns: [
      { label: 'Flight' },
      createFigureColumn('Steps', 60),
      ...['Tread', 'Riser', 'Nosing', 'Width'].map(label =>
        createFigureColumn(label, 80),
      ),
      createFigureColumn('Area', 100),
    ],
    rows: plan.stairs.map(stairs => ({
      cells: [
        [
          createLine(stairs.name, 'strong'),
          createLine(describeStairs(stairs, plan, units), 'detail'),
        ],
        stairs.steps,
        ...[
          stairs.treadMm,
          stairs.riserMm,
          stairs.nosingMm,
          stairs.widthMm,
        ].map(lengthMm => formatDetailLength(lengthMm, units)),
        formatArea(computeStairsArea(stairs), units),
      ],
    })),
    widthPx: page.contentWidthPx,
  });
}
