import Plus from 'lucide-react-native/icons/plus';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiscardSheet from '../../components/DiscardSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ProductOption from '../../components/products/ProductOption';
import ProductSearchField from '../../components/products/ProductSearchField';
import ProductSectionList from '../../components/products/ProductSectionList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { colors, spacing } from '../../constants/theme';
import {
  listProductChoiceSections,
  MIN_SEARCHABLE_PRODUCT_COUNT,
} from '../../domain/products/productChoices';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProductCreation } from '../../hooks/useProductCreation';
import { useProject } from '../../hooks/useProject';
import { useCatalogStore } from '../../hooks/useStores';
import SelectedProductOptions from './SelectedProductOptions';
import TargetPicker from './TargetPicker';
import { useAssignment } from './useAssignment';

export default function AssignProductScreen({ navigation, route: { params } }) {
  const { projectId } = params;
  const { name, plan } = useProject(projectId);
  const catalogProducts = useCatalogStore(catalog => catalog.products);
  const [query, setQuery] = useState('');
  const assignment = useAssignment(params);
  const { leaveScreen, discardSheetProps } = useDiscardGuard(
    assignment.hasTypedWaste,
  );
  const startCreation = useProductCreation({
    projectId,
    onCreated(product) {
      setQuery('');
      assignment.selectProduct(product);
    },
  });

  if (plan.rooms.length + plan.stairs.length === 0) {
    return (
      <Screen title="Assign product" subtitle={name}>
        <EmptyState
          icon={SquareDashed}
          title="Nothing to cover yet"
          message="Draw a room or add stairs, then choose its flooring here."
          actionLabel="Draw a room"
          onAction={() =>
            navigation.navigate(ROUTES.editor, { projectId }, { pop: true })
          }
        />
      </Screen>
    );
  }

  function assign() {
    leaveScreen(() => {
      assignment.apply();
      navigation.goBack();
    });
  }

  const renderProduct = product => {
    const isSelected = product.id === assignment.product?.id;
    return (
      <>
        <ProductOption
          product={product}
          isSelected={isSelected}
          onSelect={assignment.selectProduct}
        />
        {isSelected && (
          <SelectedProductOptions
            projectId={projectId}
            assignment={assignment}
          />
        )}
      </>
    );
  };

  return (
    <Screen
      title="Assign product"
      subtitle={name}
      isScrollable={false}
      actions={
        <IconButton
          icon={Plus}
          label="New product"
          variant="header"
          onPress={startCreation}
        />
      }
      footer={
        <>
          {assignment.isReady && assignment.product && (
            <AppText
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.summary}
            >
              {assignment.product.name} for {assignment.targetsLabel}
            </AppText>
          )}
          <Button
            label={assignment.actionLabel}
            isDisabled={!assignment.isReady}
            onPress={assign}
          />
        </>
      }
    >
      <ProductSectionList
        sections={listProductChoiceSections(
          plan.products,
          catalogProducts,
          query,
        )}
        renderProduct={renderProduct}
        ListHeaderComponent={
          <View style={styles.block}>
            <TargetPicker
              plan={plan}
              selectedIds={assignment.targetIds}
              onChange={assignment.selectTargets}
            />
            {catalogProducts.length >= MIN_SEARCHABLE_PRODUCT_COUNT && (
              <ProductSearchField value={query} onChangeText={setQuery} />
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
            {assignment.canRemove && (
              <Section>
                <ProductOption
                  product={null}
                  isSelected={assignment.product === null}
                  onSelect={assignment.selectProduct}
                />
              </Section>
            )}
            <Button
              label="Create a product"
              icon={Plus}
              variant="plain"
              onPress={startCreation}
            />
          </View>
        }
      />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
  block: { gap: spacing.md, paddingTop: spacing.lg },
});
