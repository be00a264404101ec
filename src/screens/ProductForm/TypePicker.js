import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ProductSwatch from '../../components/products/ProductSwatch';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { DEFAULT_PRODUCT_COLORS } from '../../domain/products/createProduct';
import { DEFAULT_ROLL_WIDTHS_MM } from '../../domain/products/createStarterProducts';
import {
  PRODUCT_TYPE_LABELS,
  PRODUCT_TYPES,
} from '../../domain/products/productTypes';

const SAMPLE_PRODUCTS = Object.fromEntries(
  PRODUCT_TYPES.map(type => [
    type,
    {
      type,
      color: DEFAULT_PRODUCT_COLORS[type],
      rollWidthMm: DEFAULT_ROLL_WIDTHS_MM.metric,
    },
  ]),
);

export default function TypePicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Type" style={styles.row}>
      {PRODUCT_TYPES.map(type => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.option, type === value && styles.selected]}
        >
          <ProductSwatch product={SAMPLE_PRODUCTS[type]} size={34} />
          <AppText
            variant="tool"
            color={type === value ? colors.actionText : colors.textSecondary}
          >
            {PRODUCT_TYPE_LABELS[type]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
});
