import Section from '../../components/Section';
import {
  formatOrderQuantity,
  listOrderAdjustments,
} from '../../domain/estimate/formatEstimate';
import { useUnits } from '../../hooks/useUnits';
import AmountRow from './AmountRow';

/** Shows what takes each product from the sum of its rooms to its order. */
export default function RoundingSection({ orders }) {
  const units = useUnits();
  return (
    <Section title="The rooms add up to">
      {orders.map(order => (
        <AmountRow
          key={order.product.id}
          title={order.product.name}
          subtitle={listOrderAdjustments(order, units)
            .map(({ label, text }) => `${label}: ${text}`)
            .join('\n')}
          figure={formatOrderQuantity(order, units)}
        />
      ))}
    </Section>
  );
}
