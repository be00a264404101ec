import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import PercentSheet from '../../components/PercentSheet';
import CatalogUpdateBanner from '../../components/products/CatalogUpdateBanner';
import { MAX_WASTE_PCT } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { isRollProduct } from '../../domain/products/isRollProduct';

export default function SelectedProductOptions({ projectId, assignment }) {
  const navigation = useNavigation();
  const [isEditingWaste, setIsEditingWaste] = useState(false);
  const { product, rooms, wastePcts, setWastePct } = assignment;
  const appliedPcts = [
    ...new Set(wastePcts.map(wastePct => wastePct ?? product.wastePct)),
  ];
  const closeSheet = () => setIsEditingWaste(false);

  function removeOverride() {
    setWastePct(null);
    closeSheet();
  }

  return (
    <View style={styles.options}>
      <View style={styles.buttons}>
        {!isRollProduct(product) && rooms.length > 0 && (
          <Button
            label={
              appliedPcts.length > 1
                ? 'Waste varies'
                : `Waste ${appliedPcts[0]}%`
            }
            icon={Scissors}
            variant="secondary"
            isCompact
            onPress={() => setIsEditingWaste(true)}
            style={styles.button}
          />
        )}
        <Button
          label="Edit product"
          icon={Pencil}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate(ROUTES.productForm, {
              projectId,
              productId: product.id,
            })
          }
          style={styles.button}
        />
      </View>
      <CatalogUpdateBanner projectId={projectId} product={product} />
      {isEditingWaste && (
        <PercentSheet
          title={
            rooms.length > 1 ? 'Waste in these rooms' : 'Waste in this room'
          }
          description="Allow more for herringbone, diagonals or many corners. Other rooms are not affected."
          initialPct={appliedPcts[0]}
          maxPct={MAX_WASTE_PCT}
          onSave={setWastePct}
          onClose={closeSheet}
        >
          {wastePcts.some(wastePct => wastePct !== null) && (
            <Button
              label={`Use the product's ${product.wastePct}%`}
              variant="neutral"
              isCompact
              onPress={removeOverride}
            />
          )}
        </PercentSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
