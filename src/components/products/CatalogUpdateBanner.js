import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { listProductDifferences } from '../../domain/products/listProductDifferences';
import { updatePlanProduct } from '../../domain/products/productEdits';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useCatalogStore } from '../../hooks/useStores';
import Banner from '../Banner';
import { showNotice } from '../messages';

/** Offers to replace a project's copy of `product` while the catalog differs. */
export default function CatalogUpdateBanner({ projectId, product }) {
  const { applyEdit } = usePlanEditor(projectId);
  const catalogProduct = useCatalogStore(catalog =>
    catalog.products.find(({ id }) => id === product.id),
  );
  const differences = catalogProduct
    ? listProductDifferences(product, catalogProduct)
    : [];
  if (differences.length === 0) {
    return null;
  }

  const replaceCopy = replacement =>
    applyEdit(plan => updatePlanProduct(plan, replacement));

  function updateFromCatalog() {
    if (!replaceCopy(catalogProduct).errorCode) {
      showNotice('Updated from the catalog', {
        label: 'Undo',
        onPress: () => replaceCopy(product),
      });
    }
  }

  return (
    <Banner
      icon={RefreshCw}
      title="Not as in the catalog"
      message={`Different ${differences.join(', ')}`}
      actionLabel="Update from catalog"
      onAction={updateFromCatalog}
    />
  );
}
