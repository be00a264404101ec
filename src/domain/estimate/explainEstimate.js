// Each function returns the arithmetic behind a figure as rows of
// `{ label, detail?, value, isTotal? }`.
import { formatCount } from '../../utils/formatCount';
import {
  computeCutoutsArea,
  computeDoorwaysArea,
  computeGrossArea,
} from '../plan/roomGeometry';
import { sumCharges } from '../pricing/charges';
import { formatMoney } from '../pricing/money';
import { getBoxCoverageMm2 } from '../products/computeBoxCount';
import { isRollProduct } from '../products/isRollProduct';
import { PLANNING_METHOD_LABELS } from '../rollPlan/rollOptions';
import {
  computeLandingArea,
  getStepLengthMm,
} from '../stairs/computeStairsArea';
import { formatArea } from '../units/formatArea';
import {
  formatRollLength,
  formatDetailLength,
  formatRollWidth,
} from '../units/formatLength';
import {
  formatAccessoryQuantity,
  formatChargeFormula,
  formatOrderQuantity,
  formatRunLength,
  formatTradeQuantity,
  formatUsageQuantity,
  formatWastePct,
  listOrderAdjustments,
} from './formatEstimate';

function explainBoxes(order, units) {
  const { product, fractionalBoxCount, usages } = order;
  const coverageMm2 = getBoxCoverageMm2(product);
  const hasMixedWaste = usages.some(
    usage => usage.wastePct !== usages[0].wastePct,
  );
  return [
    {
      label: `With ${formatWastePct(order.wastePct)} waste`,
      detail: hasMixedWaste ? 'Averaged over the rooms' : null,
      value: formatArea(fractionalBoxCount * coverageMm2, units),
    },
    {
      label: `÷ ${formatArea(coverageMm2, units)} a box`,
      value: formatUsageQuantity(
        { product, quantity: fractionalBoxCount },
        units,
      ),
    },
  ];
}

function explainRoll({ product, rollPlan, wastePct, allowanceMm }, units) {
  const { cuts, totalLengthMm, planningMethod } = rollPlan;
  const method = PLANNING_METHOD_LABELS[planningMethod];
  return [
    {
      label: `With ${formatWastePct(wastePct)} waste`,
      detail: 'Trim and offcuts of the cut plan',
      value: formatArea(totalLengthMm * product.rollWidthMm, units),
    },
    {
      label: `On a ${formatRollWidth(product.rollWidthMm, units)} roll`,
      detail: `${formatCount(cuts.length, 'cut')}, ${method} method`,
      value: formatRollLength(totalLengthMm, units),
    },
    allowanceMm > 0 && {
      label: `+ ${formatWastePct(product.wastePct)} extra allowance`,
      value: formatUsageQuantity({ product, quantity: allowanceMm }, units),
    },
  ].filter(Boolean);
}

export function explainOrder(order, units) {
  return [
    { label: 'Net area', value: formatArea(order.netAreaMm2, units) },
    ...(order.isRoll ? explainRoll(order, units) : explainBoxes(order, units)),
    {
      label: 'To order',
      detail: formatTradeQuantity(order, units),
      value: formatOrderQuantity(order, units),
      isTotal: true,
    },
  ];
}

export function describeUsage({ areaMm2, wastePct }, units) {
  return `${formatArea(areaMm2, units)} · ${formatWastePct(wastePct)} waste`;
}

/** Lists the allowance and rounding lines of an order, then the order. */
function explainOrderTotal(order, units) {
  return [
    ...listOrderAdjustments(order, units).map(({ label, text }) => ({
      label,
      value: text,
    })),
    {
      label: 'To order',
      value: formatOrderQuantity(order, units),
      isTotal: true,
    },
  ];
}

export function explainOrderUsages(order, units) {
  return [
    ...order.usages.map(usage => ({
      label: usage.name,
      detail: describeUsage(usage, units),
      value: formatUsageQuantity(usage, units),
    })),
    ...explainOrderTotal(order, units),
  ];
}

function getChargeLabel({ group, unit }) {
  if (group === 'material') {
    return 'Material, as ordered';
  }
  return unit === 'step' ? 'Labor on stairs' : 'Labor, on net area';
}

export function explainOrderCharges({ charges }, currency) {
  const rows = charges.map(charge => ({
    label: getChargeLabel(charge),
    detail:
      charge.amountMinor === null
        ? null
        : formatChargeFormula(charge, currency),
    value:
      charge.amountMinor === null
        ? 'No price'
        : formatMoney(charge.amountMinor, currency),
  }));
  const total = {
    label: 'Before tax',
    value: formatMoney(sumCharges(charges), currency),
    isTotal: true,
  };
  return rows.length > 1 ? [...rows, total] : rows;
}

function listRoomAreaTerms(plan, room) {
  return [
    { label: 'Within the walls', areaMm2: computeGrossArea(room) },
    { label: '− Cut-outs', areaMm2: computeCutoutsArea(room) },
    {
      label: '+ Half of each doorway',
      areaMm2: computeDoorwaysArea(plan, room),
    },
  ];
}

function listStairsAreaTerms(stairs, units) {
  const { steps, treadMm, riserMm, nosingMm, widthMm } = stairs;
  const [tread, riser, nosing, width] = [
    treadMm,
    riserMm,
    nosingMm,
    widthMm,
  ].map(lengthMm => formatDetailLength(lengthMm, units));
  return [
    {
      label: formatCount(steps, 'step'),
      detail: `(${tread} + ${riser} + ${nosing}) × ${width} each`,
      areaMm2: steps * getStepLengthMm(stairs) * widthMm,
    },
    { label: '+ Landing', areaMm2: computeLandingArea(stairs) },
  ];
}

export function explainLocationArea(plan, { kind, source, areaMm2 }, units) {
  const terms =
    kind === 'room'
      ? listRoomAreaTerms(plan, source)
      : listStairsAreaTerms(source, units);
  return [
    ...terms
      .filter(term => term.areaMm2 > 0)
      .map(({ label, detail, areaMm2: termMm2 }) => ({
        label,
        detail,
        value: formatArea(termMm2, units),
      })),
    { label: 'Net area', value: formatArea(areaMm2, units), isTotal: true },
  ];
}

export function explainUsage(usage, units) {
  const { product, areaMm2, wastePct } = usage;
  const area = formatArea(areaMm2, units);
  return {
    label: usage.kind === 'walls' ? `${product.name}, on walls` : product.name,
    detail: isRollProduct(product)
      ? `Its share of the cuts, with ${formatWastePct(wastePct)} waste`
      : `${area} + ${formatWastePct(wastePct)} waste ÷ ${formatArea(getBoxCoverageMm2(product), units)} a box`,
    value: formatUsageQuantity(usage, units),
  };
}

const BASIS_TERMS = {
  perimeterMm: ['Room perimeters', formatRunLength],
  doorsMm: ['− Doors', formatRunLength],
  cutoutsMm: ['+ Around cut-outs', formatRunLength],
  roomSeamsMm: ['Seams in rooms', formatRunLength],
  doorwaySeamsMm: ['Seams in doorways', formatRunLength],
  widthMm: ['Combined door width', formatRunLength],
  coveredAreaMm2: ['Net area', formatArea],
  coverageMm2: ['÷ Coverage of each', formatArea],
};

export function explainAccessory(accessory, units) {
  return [
    ...Object.entries(accessory.basis)
      .filter(([, value]) => value > 0)
      .map(([key, value]) => {
        const [label, format] = BASIS_TERMS[key];
        return { label, value: format(value, units) };
      }),
    {
      label: 'To order',
      value: formatAccessoryQuantity(accessory, units),
      isTotal: true,
    },
  ];
}
