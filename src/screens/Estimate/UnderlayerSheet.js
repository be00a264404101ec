import { useNavigation } from '@react-navigation/native';
import ProductRow from '../../components/products/ProductRow';
import Sheet from '../../components/Sheet';
import FieldGroup from '../../components/FieldGroup';
import { explainAccessory } from '../../domain/estimate/explainEstimate';
import { formatChargeFormula } from '../../domain/estimate/formatEstimate';
import { formatMoney } from '../../domain/pricing/money';
import { findProduct } from '../../domain/products/productEdits';
import { useUnits } from '../../hooks/useUnits';
import { ROUTES } from '../../navigation/routes';
import BreakdownPanel from './BreakdownPanel';

export default function UnderlayerSheet({ project, accessory, onClose }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { currency } = project.pricing;
  const { label, charge, productIds } = accessory;
  const rows = explainAccessory(accessory, units);
  if (charge.amountMinor !== null) {
    rows.push({
      label: formatChargeFormula(charge, currency),
      value: formatMoney(charge.amountMinor, currency),
    });
  }

  function editProduct(productId) {
    onClose();
    navigation.navigate(ROUTES.productForm, {
      projectId: project.id,
      productId,
    });
  }

  return (
    <Sheet
      isVisible
      title={label}
      subtitle="Underlying product"
      onClose={onClose}
    >
      <BreakdownPanel rows={rows} />
      <FieldGroup
        title="Goes under"
        footnote="Open the product to change or price this layer."
      >
        {productIds.map(productId => (
          <ProductRow
            key={productId}
            product={findProduct(project.plan, productId)}
            hasChevron
            onPress={() => editProduct(productId)}
          />
        ))}
      </FieldGroup>
    </Sheet>
  );
}
