import { object } from 'yup';

import { createNameSchema } from '../../utils/createNameSchema';
import { createNumberSchema } from '../units/numberSchema';
import { parseNumber } from '../units/parseNumber';
import { parseMoney, toMoneyText } from './money';
import { createMoneySchema } from './moneySchema';

export function toFreeLineValues(
  { label, quantity, unitPriceMinor },
  currency,
) {
  return {
    label,
    quantity: String(quantity),
    price: toMoneyText(unitPriceMinor, currency),
  };
}

export function createFreeLineSchema(currency) {
  return object({
    label: createNameSchema('Enter a description'),
    quantity: createNumberSchema({ min: 0.01, max: 9999 }),
    price: createMoneySchema(currency),
  });
}

export function resolveFreeLineValues({ label, quantity, price }, currency) {
  return {
    label: label.trim(),
    quantity: parseNumber(quantity).value,
    unitPriceMinor: parseMoney(price, currency).amountMinor ?? null,
  };
}

export function toDiscountValues(discount, currency) {
  return {
    kind: discount?.kind ?? 'percent',
    percent: String(discount?.valuePct ?? ''),
    amount: toMoneyText(discount?.amountMinor ?? null, currency),
  };
}

export function createDiscountSchema({ kind }, currency) {
  return object(
    kind === 'percent'
      ? { percent: createNumberSchema({ max: 100, isOptional: true }) }
      : { amount: createMoneySchema(currency) },
  );
}

/** Returns `pricing.discount`, which is null for an empty field or zero. */
export function resolveDiscountValues({ kind, percent, amount }, currency) {
  if (kind === 'percent') {
    const valuePct = parseNumber(percent).value;
    return valuePct > 0 ? { kind, valuePct } : null;
  }
  const { amountMinor } = parseMoney(amount, currency);
  return amountMinor > 0 ? { kind, amountMinor } : null;
}
