import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Deferred from '../../components/Deferred';
import EmptyState from '../../components/EmptyState';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import ProductOption from '../../components/products/ProductOption';
import ProductSearchField from '../../components/products/ProductSearchField';
import ProductSectionList from '../../components/products/ProductSectionList';
import Section from '../../components/Section';
import { spacing } from '../../constants/theme';
import {
  listProductChoiceSections,
  MIN_SEARCHABLE_PRODUCT_COUNT,
} from '../../domain/products/productChoices';
import { useCatalogStore } from '../../hooks/useStores';
import { AssignmentContext } from './AssignmentContext';
import SelectedProductOptions from './SelectedProductOptions';
import TargetPicker from './TargetPicker';

// The rooms take the upper half of the first screen.
const INITIAL_CELL_COUNT = 10;

function Targets({ plan }) {
  const { targetIds, selectTargets } = useContext(AssignmentContext);
  return (
    <TargetPicker
      plan={plan}
      selectedIds={targetIds}
      onChange={selectTargets}
    />
  );
}

function ProductChoice({ projectId, product }) {
  const assignment = useContext(AssignmentContext);
  const isSelected = product.id === assignment.product?.id;
  return (
    <>
      <ProductOption
        product={product}
        isSelected={isSelected}
        onSelect={assignment.selectProduct}
      />
      {isSelected && (
        <SelectedProductOptions projectId={projectId} assignment={assignment} />
      )}
    </>
  );
}

function NoProductChoice() {
  const { canRemove, product, selectProduct } = useContext(AssignmentContext);
  // The option is below the products, so it can render in the background.
  return (
    <Deferred>
      {canRemove && (
        <Section>
          <ProductOption
            product={null}
            isSelected={product === null}
            onSelect={selectProduct}
          />
        </Section>
      )}
    </Deferred>
  );
}

/** The rooms to cover, above the products to choose from. */
function AssignmentList({ project, query, onChangeQuery, onCreateProduct }) {
  const { id: projectId, plan } = project;
  const catalogProducts = useCatalogStore(catalog => catalog.products);
  return (
    <ProductSectionList
      sections={listProductChoiceSections(
        plan.products,
        catalogProducts,
        query,
      )}
      renderProduct={product => (
        <ProductChoice projectId={projectId} product={product} />
      )}
      initialNumToRender={INITIAL_CELL_COUNT}
      ListHeaderComponent={
        <View style={styles.block}>
          <Targets plan={plan} />
          {catalogProducts.length >= MIN_SEARCHABLE_PRODUCT_COUNT && (
            <ProductSearchField value={query} onChangeText={onChangeQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SwatchBook}
          title="No products found"
          message="Create the product here. It is saved to your catalog too."
        />
      }
      ListFooterComponent={
        <View style={styles.block}>
          <NoProductChoice />
          <Button
            label="Create a product"
            icon={Plus}
            variant="plain"
            onPress={onCreateProduct}
          />
        </View>
      }
    />
  );
}

export default memoIgnoringHandlers(AssignmentList);

const styles = StyleSheet.create({
  block: { gap: spacing.md, paddingTop: spacing.lg },
});
