import { formatCutLength } from '../../units/formatLength';
import { createTableSection } from '../layout/blocks';

export function createCutsSection({ estimate, units, page }) {
  return estimate.orders
    .filter(order => order.isRoll)
    .flatMap(({ product, rollPlan }) =>
      createTableSection({
        title: `Cut list: ${product.name}`,
        columns: [{ label: 'Cut', widthPx: 110 }, { label: 'Length × width' }],
        rows: rollPlan.cuts.map(cut => ({
          cells: [
            cut.isFirstCut ? `${cut.number} ★ First cut` : cut.number,
            `${formatCutLength(cut.lengthMm, units)} × ${formatCutLength(cut.widthMm, units)}`,
          ],
        })),
        widthPx: page.contentWidthPx,
      }),
    );
}
