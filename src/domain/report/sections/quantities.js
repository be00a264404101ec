import {
  formatAccessoryQuantity,
  formatOrderQuantity,
  formatTradeQuantity,
  formatUsageQuantity,
  formatWastePct,
  listOrderAdjustments,
} from '../../estimate/formatEstimate';
import { describeProduct } from '../../products/describeProduct';
import { formatArea } from '../../units/formatArea';
import { createTableSection, isPoorBreak } from '../layout/blocks';
import { createLine, joinDetails } from '../layout/text';

const FIGURE_COLUMNS = [
  { label: 'Net area', widthPx: 110, isNumeric: true },
  { label: 'Waste', widthPx: 80, isNumeric: true },
  { label: 'Quantity', widthPx: 150, isNumeric: true },
];
const toStrongCell = text => [createLine(text, 'strong')];

function nameUsage({ kind, source }, { levels }) {
  const level = levels.find(({ id }) => id === source.levelId);
  return joinDetails([
    kind === 'walls' ? `${source.name}, walls` : source.name,
    levels.length > 1 && level.name,
  ]);
}

function createOrderRows(order, { project, units }) {
  const productRow = {
    className: 'product',
    cells: [
      [
        createLine(order.product.name, 'strong'),
        createLine(describeProduct(order.product, units), 'detail'),
      ],
      toStrongCell(formatArea(order.netAreaMm2, units)),
      toStrongCell(formatWastePct(order.wastePct)),
      [
        createLine(formatOrderQuantity(order, units), 'strong'),
        createLine(formatTradeQuantity(order, units), 'detail'),
      ],
    ],
  };
  const usageRows = order.usages.map(usage => ({
    cells: [
      nameUsage(usage, project.plan),
      formatArea(usage.areaMm2, units),
      formatWastePct(usage.wastePct),
      formatUsageQuantity(usage, units),
    ],
  }));
  const adjustmentRows = listOrderAdjustments(order, units).map(
    ({ label, text }) => ({
      cells: [
        [createLine(label, 'detail')],
        '',
        '',
        [createLine(text, 'detail')],
      ],
    }),
  );
  const rows = [productRow, ...usageRows, ...adjustmentRows];
  return rows.map((row, index) => ({
    ...row,
    groupName: index > 0 ? order.product.name : undefined,
    isKeptWithNext: isPoorBreak(index, rows.length),
  }));
}

function createUncoveredRows({ estimate, project, units }) {
  const locations = estimate.locations.filter(({ usages }) =>
    usages.every(usage => usage.kind === 'walls'),
  );
  if (locations.length === 0) {
    return [];
  }
  return [
    {
      className: 'product',
      isKeptWithNext: true,
      cells: [toStrongCell('No flooring assigned')],
    },
    ...locations.map(location => ({
      cells: [
        nameUsage(location, project.plan),
        formatArea(location.areaMm2, units),
      ],
    })),
  ];
}

/** Each product's order, followed by the rooms and stairs that add up to it. */
export function createQuantitiesSection(context) {
  return createTableSection({
    title: 'Quantities by product and room',
    columns: [{ label: 'Product and room' }, ...FIGURE_COLUMNS],
    rows: [
      ...context.estimate.orders.flatMap(order =>
        createOrderRows(order, context),
      ),
      ...createUncoveredRows(context),
    ],
    widthPx: context.page.contentWidthPx,
  });
}

export function createAccessoriesSection({ estimate, units, page }) {
  const accessoryRows = estimate.accessories
    .filter(({ isEnabled }) => isEnabled)
    .map(accessory => [
      accessory.label,
      formatAccessoryQuantity(accessory, units),
    ]);
  // A free line counts as work to do whether or not it has a price.
  const lineRows = estimate.charges
    .filter(({ group }) => group === 'line')
    .map(({ label, quantity }) => [label, String(quantity)]);
  return createTableSection({
    title: lineRows.length > 0 ? 'Accessories and other work' : 'Accessories',
    columns: [{ label: 'Item' }, FIGURE_COLUMNS[2]],
    rows: [...accessoryRows, ...lineRows].map(cells => ({ cells })),
    widthPx: page.contentWidthPx,
  });
}
