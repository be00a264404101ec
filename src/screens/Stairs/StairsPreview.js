import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { colors, opacities, spacing } from '../../constants/theme';
import { computeBoxCount } from '../../domain/products/computeBoxCount';
import { isRollProduct } from '../../domain/products/isRollProduct';
import { PRODUCT_TYPE_LABELS } from '../../domain/products/productTypes';
import { computeStairsArea } from '../../domain/stairs/computeStairsArea';
import { describeStairsPieces } from '../../domain/stairs/describeStairsPieces';
import { formatArea } from '../../domain/units/formatArea';
import { useUnits } from '../../hooks/useUnits';
import StairsDrawing from './StairsDrawing';

function describeMaterial(stairs, product, units) {
  if (isRollProduct(product)) {
    return {
      label: `${PRODUCT_TYPE_LABELS[product.type]} pieces`,
      value: describeStairsPieces(stairs, product, units).pieceCount,
    };
  }
  return {
    label: 'Boxes',
    value: computeBoxCount(computeStairsArea(stairs), product),
  };
}

function Figure({ label, value }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color={colors.textOnCard}>
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </View>
  );
}

/** `stairs` is null while a field is invalid; the last valid drawing is dimmed. */
function StairsPreview({ stairs, initialStairs, product }) {
  const units = useUnits();
  const lastValidRef = useRef(initialStairs);
  lastValidRef.current = stairs ?? lastValidRef.current;

  return (
    <Card style={styles.card}>
      <View style={!stairs && styles.stale}>
        <StairsDrawing stairs={lastValidRef.current} units={units} />
      </View>
      <View style={styles.figures}>
        <Figure
          label="Area"
          value={stairs ? formatArea(computeStairsArea(stairs), units) : '—'}
        />
        {stairs && product && (
          <Figure {...describeMaterial(stairs, product, units)} />
        )}
      </View>
    </Card>
  );
}

export default memo(StairsPreview);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  stale: { opacity: opacities.disabled },
  figures: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
});
