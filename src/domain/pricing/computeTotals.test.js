import { createFreeLineCharge } from './charges';
import { computeTotals } from './computeTotals';

const createLine = (quantity, unitPriceMinor) =>
  createFreeLineCharge({
    id: 'line',
    label: 'Removal',
    quantity,
    unitPriceMinor,
  });
const NO_ADJUSTMENTS = { discount: null, taxPct: 0 };

test('adds up lines that are each rounded to the cent', () => {
  const charges = [createLine(0.5, 101), createLine(0.5, 101)];
  expect(computeTotals(charges, NO_ADJUSTMENTS).totalMinor).toBe(102);
});

test('taxes the subtotal after the discount', () => {
  const pricing = {
    discount: { kind: 'percent', valuePct: 10 },
    taxPct: 8.875,
  };
  expect(computeTotals([createLine(1, 100000)], pricing)).toMatchObject({
    discountMinor: 10000,
    taxMinor: 7988,
    totalMinor: 97988,
  });
});

test('caps a fixed discount at the subtotal', () => {
  const pricing = {
    discount: { kind: 'amount', amountMinor: 5000 },
    taxPct: 10,
  };
  expect(computeTotals([createLine(1, 1000)], pricing).totalMinor).toBe(0);
});

test('lists the charges that have no price', () => {
  const unpriced = createLine(1, null);
  expect(
    computeTotals([createLine(1, 1000), unpriced], NO_ADJUSTMENTS),
  ).toMatchObject({ isComplete: false, unpricedCharges: [unpriced] });
});
