import { computeYearlySavingPct } from './computeYearlySavingPct';

const createPlans = (monthlyPrice, yearlyPrice) => [
  { id: 'monthly', price: monthlyPrice },
  { id: 'yearly', price: yearlyPrice },
];

test('compares the yearly price with twelve monthly payments', () => {
  expect(computeYearlySavingPct(createPlans(10, 90))).toBe(25);
});

test('claims no saving when the yearly plan costs more', () => {
  expect(computeYearlySavingPct(createPlans(10, 130))).toBe(0);
});

test('claims no saving without a monthly plan', () => {
  expect(computeYearlySavingPct([{ id: 'yearly', price: 90 }])).toBe(0);
});
