import { formatCount } from '../../../utils/formatCount';
import { sumBy } from '../../../utils/sumBy';
import {
  formatAccessoryQuantity,
  formatChargeQuantity,
  formatOrderQuantity,
  formatTotalLabel,
  formatWastePct,
} from '../../estimate/formatEstimate';
import { formatMoney } from '../../pricing/money';
import { formatArea } from '../../units/formatArea';
import { createRow, createTableSection } from '../layout/blocks';
import { markup } from '../layout/markup';
import { createLine, joinDetails } from '../layout/text';

const COLUMNS = [
  { label: 'Item' },
  { label: 'Quantity', widthPx: 100, isNumeric: true },
  { label: 'Unit price', widthPx: 100, isNumeric: true },
  { label: 'Amount', widthPx: 120, isNumeric: true },
];
const TOTAL_COLUMNS = [{ widthPx: 170 }, { widthPx: 150, isNumeric: true }];

function describeOrder(order, units) {
  return joinDetails([
    `${formatArea(order.netAreaMm2, units)} net`,
    `${formatWastePct(order.wastePct)} waste`,
    `${formatArea(order.orderedAreaMm2, units)} ordered`,
    `${formatOrderQuantity(order, units)}${order.isRoll ? ' of roll' : ''}`,
  ]);
}

/** Returns a charge's note, and its quantity for when it has no price. */
function describeCharge(charge, { estimate, units }) {
  if (charge.group === 'material') {
    const order = estimate.orders.find(
      ({ product }) => product.id === charge.productId,
    );
    return {
      note: describeOrder(order, units),
      quantity: formatOrderQuantity(order, units),
    };
  }
  const accessory = estimate.accessories.find(({ id }) => id === charge.id);
  return accessory
    ? { quantity: formatAccessoryQuantity(accessory, units) }
    : {};
}

function createChargeRow(charge, context) {
  const { currency } = context.estimate;
  const { note, quantity } = describeCharge(charge, context);
  const isPriced = charge.amountMinor !== null;
  return {
    cells: [
      [
        createLine(
          charge.label,
          charge.group === 'material' ? 'strong' : 'body',
        ),
        createLine(note, 'detail'),
      ],
      charge.quantity === null ? quantity : formatChargeQuantity(charge),
      isPriced ? formatMoney(charge.unitPriceMinor, currency) : '',
      isPriced ? formatMoney(charge.amountMinor, currency) : 'Not priced',
    ],
  };
}

function createTotals({ estimate: { totals, currency }, project }) {
  const { subtotalMinor, discountMinor, taxMinor, taxPct, totalMinor } = totals;
  const { valuePct } = project.pricing.discount ?? {};
  const format = amountMinor => formatMoney(amountMinor, currency);
  const rows = [
    subtotalMinor !== totalMinor || discountMinor > 0
      ? ['Subtotal', format(subtotalMinor)]
      : null,
    discountMinor > 0 && [
      valuePct ? `Discount, ${valuePct}%` : 'Discount',
      `−${format(discountMinor)}`,
    ],
    taxMinor > 0 && [`Tax, ${taxPct}%`, format(taxMinor)],
  ]
    .filter(Boolean)
    .map(cells => createRow(TOTAL_COLUMNS, cells, 'plain'));
  rows.push(
    createRow(
      TOTAL_COLUMNS,
      [
        [
          createLine(
            totals.isComplete ? 'Total' : 'Incomplete total',
            'strong',
          ),
        ],
        [createLine(format(totalMinor), 'title')],
      ],
      'total',
    ),
  );
  return {
    content: markup`<div class="totals">${rows.map(row => row.content)}</div>`,
    heightPx: sumBy(rows, row => row.heightPx),
    gapPx: 6,
  };
}

export function summarizeTotal({ totals, currency }, scope) {
  const unpricedCount = totals.unpricedCharges.length;
  return {
    label: formatTotalLabel(totals),
    value: formatMoney(totals.totalMinor, currency),
    detail: totals.isComplete
      ? scope
      : `${formatCount(unpricedCount, 'item')} not priced yet`,
  };
}

export function createPricesSection(context) {
  const { charges } = context.estimate;
  const hasLabor = charges.some(charge => charge.group === 'labor');
  const rows = charges.map((charge, index) => ({
    ...createChargeRow(charge, context),
    // The totals never stand alone on a page.
    isKeptWithNext: index === charges.length - 1,
  }));
  return [
    ...createTableSection({
      title: 'Price',
      detail:
        hasLabor &&
        'Material is priced on what is ordered. Installation is priced on net area or by the step, never on waste.',
      columns: COLUMNS,
      rows,
      widthPx: context.page.contentWidthPx,
    }),
    createTotals(context),
  ];
}
