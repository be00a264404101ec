import { PRICE_UNITS } from '../domain/pricing/priceUnits';
import SegmentedControl from './SegmentedControl';

/**
 * Chooses among `priceUnits`. `storedUnit` stays on offer although it may be
 * of the other unit system. Renders nothing when there is no choice.
 */
export default function PriceUnitControl({
  priceUnits,
  storedUnit,
  ...controlProps
}) {
  const options = [...new Set([...priceUnits, storedUnit])].map(unit => ({
    value: unit,
    label: `Per ${PRICE_UNITS[unit].label}`,
  }));
  return (
    options.length > 1 && (
      <SegmentedControl options={options} {...controlProps} />
    )
  );
}
