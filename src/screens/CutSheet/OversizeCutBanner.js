import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Banner from '../../components/Banner';
import { getProductRollOptions } from '../../domain/rollPlan/rollOptions';
import { EPSILON_MM } from '../../domain/rollPlan/rollRules';
import { formatLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';

/** Warns when an edit has made a cut longer than the maximum roll length. */
export default function OversizeCutBanner({ sheet: { product, rollPlan } }) {
  const units = useUnits();
  const { maxRollLengthMm } = getProductRollOptions(product);
  const numbers = rollPlan.cuts
    .filter(cut => cut.lengthMm > (maxRollLengthMm ?? Infinity) + EPSILON_MM)
    .map(cut => cut.number);
  if (numbers.length === 0) {
    return null;
  }
  const subject =
    numbers.length === 1
      ? `Cut ${numbers[0]} is`
      : `${numbers.length} cuts are`;
  return (
    <Banner
      tone="red"
      icon={TriangleAlert}
      title={`${subject} longer than a roll`}
      message={`Rolls are set to ${formatLength(maxRollLengthMm, units)}. Order a longer roll or turn the pile.`}
    />
  );
}
