import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import CatalogUpdateBanner from '../../components/products/CatalogUpdateBanner';
import Sheet from '../../components/Sheet';
import { ROUTES } from '../../constants/routes';
import {
  explainOrder,
  explainOrderCharges,
  explainOrderUsages,
} from '../../domain/estimate/explainEstimate';
import { describeProduct } from '../../domain/products/describeProduct';
import { useUnits } from '../../hooks/useUnits';
import BreakdownPanel from './BreakdownPanel';

export default function OrderSheet({ project, order, onClose }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { product, charges } = order;
  const hasMaterialPrice = charges[0].amountMinor !== null;

  function openRoute(name, params) {
    onClose();
    navigation.navigate(
      name,
      { projectId: project.id, productId: product.id, ...params },
      { pop: true },
    );
  }

  return (
    <Sheet
      isVisible
      title={product.name}
      subtitle={describeProduct(product, units)}
      onClose={onClose}
      footer={
        <FieldRow>
          <Button
            label={hasMaterialPrice ? 'Edit product' : 'Add price'}
            icon={Pencil}
            variant="secondary"
            isCompact
            onPress={() =>
              openRoute(ROUTES.productForm, { isPriceOnly: !hasMaterialPrice })
            }
          />
          {order.isRoll && (
            <Button
              label="Cut sheet"
              icon={Scissors}
              variant="secondary"
              isCompact
              onPress={() => openRoute(ROUTES.cutSheet)}
            />
          )}
        </FieldRow>
      }
    >
      <CatalogUpdateBanner projectId={project.id} product={product} />
      <BreakdownPanel title="Quantity" rows={explainOrder(order, units)} />
      {charges.some(charge => charge.amountMinor !== null) && (
        <BreakdownPanel
          title="Price"
          rows={explainOrderCharges(order, project.pricing.currency)}
        />
      )}
      <BreakdownPanel
        title="Where it goes"
        rows={explainOrderUsages(order, units)}
      />
    </Sheet>
  );
}
