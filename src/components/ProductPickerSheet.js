import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { colors, spacing } from '../constants/theme';
import {
  listProductChoiceSections,
  MIN_SEARCHABLE_PRODUCT_COUNT,
} from '../domain/products/productChoices';
import { useProductCreation } from '../hooks/useProductCreation';
import { useProject } from '../hooks/useProject';
import { useCatalogStore } from '../hooks/useStores';
import AppText from './AppText';
import Button from './Button';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import ProductOption from './products/ProductOption';
import ProductSearchField from './products/ProductSearchField';
import SectionTitle from './SectionTitle';
import Sheet from './Sheet';

/**
 * Picks from the project's products and the catalog, or creates a product.
 * `type` narrows the choice, and `isOptional` offers null. Keep it mounted while
 * hidden, and pass the result of `onSelect` through `addProductToPlan`.
 */
function ProductPickerSheet({
  projectId,
  isVisible,
  selectedProductId,
  type,
  isOptional = false,
  onSelect,
  onClose,
}) {
  const { plan } = useProject(projectId);
  const catalogProducts = useCatalogStore(catalog => catalog.products);
  const [query, setQuery] = useState('');
  const startCreation = useProductCreation({
    projectId,
    type,
    onCreated: selectProduct,
  });

  function close() {
    setQuery('');
    onClose();
  }

  function selectProduct(product) {
    onSelect(product);
    close();
  }

  const isOffered = product => !type || product.type === type;
  const rows = listProductChoiceSections(
    plan.products.filter(isOffered),
    catalogProducts.filter(isOffered),
    query,
  ).flatMap(({ title, data }) =>
    data.map((product, index) => ({ product, heading: index === 0 && title })),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={type ? `Choose a ${type}` : 'Choose a product'}
      isScrollable={false}
      onClose={close}
      footer={
        <Button
          label="New product"
          icon={Plus}
          variant="secondary"
          onPress={startCreation}
        />
      }
    >
      {catalogProducts.length >= MIN_SEARCHABLE_PRODUCT_COUNT && (
        <ProductSearchField
          value={query}
          onChangeText={setQuery}
          style={styles.margins}
        />
      )}
      <FlatList
        data={isOptional && query === '' ? [{ product: null }, ...rows] : rows}
        keyExtractor={({ product }) => product?.id ?? 'none'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
        renderItem={({ item: { product, heading } }) => (
          <>
            {Boolean(heading) && (
              <SectionTitle style={styles.heading}>{heading}</SectionTitle>
            )}
            <ProductOption
              product={product}
              isSelected={(product?.id ?? null) === selectedProductId}
              onSelect={selectProduct}
            />
          </>
        )}
        ListEmptyComponent={
          <AppText color={colors.textSecondary} style={styles.empty}>
            No products found. Create one below.
          </AppText>
        }
      />
    </Sheet>
  );
}

export default memoIgnoringHandlers(ProductPickerSheet);

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.md, paddingHorizontal: 0 },
  empty: { paddingVertical: spacing.xl, textAlign: 'center' },
});
