import { PRICE_UNITS } from '../domain/pricing/priceUnits';
import { getCurrencySymbol } from '../domain/pricing/money';
import TextField from './TextField';

/** An optional amount of money, for one `unit` of `PRICE_UNITS` if given. */
export default function PriceField({ currency, unit, ...fieldProps }) {
  const symbol = getCurrencySymbol(currency);
  return (
    <TextField
      isNumeric
      suffix={unit ? `${symbol}/${PRICE_UNITS[unit].label}` : symbol}
      {...fieldProps}
    />
  );
}
