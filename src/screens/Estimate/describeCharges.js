import { sumCharges } from '../../domain/pricing/charges';
import { formatMoney } from '../../domain/pricing/money';

/** Returns the `note` and `isWarning` of an AmountRow in a priced estimate. */
export function describeCharges(charges, currency) {
  return charges.some(charge => charge.amountMinor === null)
    ? { note: 'No price', isWarning: true }
    : { note: formatMoney(sumCharges(charges), currency) };
}
