import { memo, useState } from 'react';
import ProductSwatch from '../../components/products/ProductSwatch';
import { describeUsage } from '../../domain/estimate/explainEstimate';
import { formatUsageQuantity } from '../../domain/estimate/formatEstimate';
import { formatArea } from '../../domain/units/formatArea';
import { useUnits } from '../../hooks/useUnits';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';
import AmountRow from './AmountRow';
import LocationSheet from './LocationSheet';

function LocationRow({ project, location }) {
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  return (
    <>
      {location.source.productId === null && (
        <AmountRow
          leading={<ProductSwatch product={null} />}
          title={location.name}
          subtitle={formatArea(location.areaMm2, units)}
          note="No product"
          isWarning
          onPress={openSheet}
        />
      )}
      {location.usages.map(usage => (
        <AmountRow
          key={`${usage.kind} ${usage.product.id}`}
          leading={<ProductSwatch product={usage.product} />}
          title={usage.name}
          subtitle={`${usage.product.name}\n${keepPhrasesTogether(describeUsage(usage, units))}`}
          figure={formatUsageQuantity(usage, units)}
          accessibilityHint="Shows how it adds up"
          onPress={openSheet}
        />
      ))}
      {isOpen && (
        <LocationSheet
          project={project}
          location={location}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default memo(LocationRow);
