import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ProductRow from '../../components/products/ProductRow';
import ProductSearchField from '../../components/products/ProductSearchField';
import ProductSectionList from '../../components/products/ProductSectionList';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import {
  listCatalogSections,
  MIN_SEARCHABLE_PRODUCT_COUNT,
} from '../../domain/products/productChoices';
import { useCatalogStore } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';

export default function CatalogScreen({ navigation }) {
  const products = useCatalogStore(catalog => catalog.products);
  const restoreStarterProducts = useCatalogStore(
    catalog => catalog.restoreStarterProducts,
  );
  const [query, setQuery] = useState('');
  const isSearchable =
    products.length >= MIN_SEARCHABLE_PRODUCT_COUNT || query !== '';
  const openForm = productId =>
    navigation.navigate(ROUTES.productForm, { productId });

  return (
    <Screen
      title="Product catalog"
      subtitle={formatCount(products.length, 'product')}
      isScrollable={false}
      footer={<Button label="New product" icon={Plus} onPress={openForm} />}
    >
      <ProductSectionList
        sections={listCatalogSections(products, query)}
        renderProduct={product => (
          <ProductRow
            product={product}
            hasChevron
            onPress={() => openForm(product.id)}
          />
        )}
        ListHeaderComponent={
          isSearchable ? (
            <ProductSearchField
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
          ) : null
        }
        ListEmptyComponent={
          products.length > 0 ? (
            <EmptyState
              icon={SearchX}
              title="No products match"
              message="Try another name or type."
              actionLabel="Clear search"
              onAction={() => setQuery('')}
            />
          ) : (
            <EmptyState
              icon={SwatchBook}
              title="No products yet"
              message="Add the carpet, vinyl, tile, wood and laminate that you sell."
            >
              <Button
                label="Add starter products"
                variant="plain"
                onPress={restoreStarterProducts}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.lg },
});
