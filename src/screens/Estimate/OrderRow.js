import { memo, useState } from 'react';
import ProductSwatch from '../../components/products/ProductSwatch';
import { describeUsage } from '../../domain/estimate/explainEstimate';
import {
  formatOrderQuantity,
  formatTradeQuantity,
} from '../../domain/estimate/formatEstimate';
import { useUnits } from '../../hooks/useUnits';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';
import AmountRow from './AmountRow';
import { describeCharges } from './describeCharges';
import OrderSheet from './OrderSheet';

function OrderRow({ project, order, totals }) {
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const { product, netAreaMm2, wastePct, isOptimizing, charges } = order;
  const summary = keepPhrasesTogether(
    describeUsage({ areaMm2: netAreaMm2, wastePct }, units),
  );
  return (
    <>
      <AmountRow
        leading={<ProductSwatch product={product} />}
        title={product.name}
        subtitle={isOptimizing ? `${summary} · still optimizing` : summary}
        figure={formatOrderQuantity(order, units)}
        {...(totals
          ? describeCharges(charges, project.pricing.currency)
          : { note: formatTradeQuantity(order, units) })}
        accessibilityHint="Shows how it adds up"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OrderSheet
          project={project}
          order={order}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default memo(OrderRow);
