import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import ProductSwatch from '../../components/products/ProductSwatch';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { sumRoomAreas } from '../../domain/plan/roomGeometry';
import { findProduct } from '../../domain/products/productEdits';
import { computeStairsArea } from '../../domain/stairs/computeStairsArea';
import { formatArea } from '../../domain/units/formatArea';
import { useUnits } from '../../hooks/useUnits';
import { sumBy } from '../../utils/sumBy';

const COLLAPSED_TARGET_COUNT = 9;
const MARK_SIZE_PX = 20;
const CHIP_PADDING_PX = spacing.sm + 2;

const TargetChip = memoIgnoringHandlers(function TargetChip({
  name,
  product,
  isSelected,
  onPress,
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${product?.name ?? 'no product'}`}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <ProductSwatch product={product} size={MARK_SIZE_PX} />
      <View style={[styles.check, !isSelected && styles.hidden]}>
        <Icon icon={Check} size={MARK_SIZE_PX} color={colors.actionText} />
      </View>
      <AppText variant="control" numberOfLines={1} style={styles.chipLabel}>
        {name}
      </AppText>
    </Touchable>
  );
});

/** Selects rooms and stairs. Those that start selected are listed first. */
function TargetPicker({ plan, selectedIds, onChange }) {
  const units = useUnits();
  const selectedIdSet = new Set(selectedIds);
  const [initialIdSet] = useState(selectedIdSet);
  const [isExpanded, setIsExpanded] = useState(false);
  const isSelected = ({ id }) => selectedIdSet.has(id);
  const allTargets = [...plan.rooms, ...plan.stairs];
  const targets = [
    ...allTargets.filter(({ id }) => initialIdSet.has(id)),
    ...allTargets.filter(({ id }) => !initialIdSet.has(id)),
  ];
  const isCollapsed = !isExpanded && targets.length > COLLAPSED_TARGET_COUNT;
  const isAllSelected = targets.every(isSelected);
  const areaMm2 =
    sumRoomAreas(plan, plan.rooms.filter(isSelected)) +
    sumBy(plan.stairs.filter(isSelected), computeStairsArea);

  const toggleTarget = target =>
    onChange(
      isSelected(target)
        ? selectedIds.filter(id => id !== target.id)
        : [...selectedIds, target.id],
    );

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="strong">
            Where does it go?
          </AppText>
          <AppText variant="caption" color={colors.textOnCard}>
            {selectedIds.length} of {targets.length} selected ·{' '}
            {formatArea(areaMm2, units)}
          </AppText>
        </View>
        {targets.length > 1 && (
          <Button
            label={isAllSelected ? 'None' : 'All'}
            aria-label={isAllSelected ? 'Select none' : 'Select all'}
            variant="plain"
            isCompact
            onPress={() =>
              onChange(isAllSelected ? [] : targets.map(({ id }) => id))
            }
          />
        )}
      </View>
      <View style={styles.chips}>
        {(isCollapsed
          ? targets.slice(0, COLLAPSED_TARGET_COUNT - 1)
          : targets
        ).map(target => (
          <TargetChip
            key={target.id}
            name={target.name}
            product={findProduct(plan, target.productId)}
            isSelected={isSelected(target)}
            onPress={() => toggleTarget(target)}
          />
        ))}
        {isCollapsed && (
          <Button
            label={`Show all ${targets.length}`}
            variant="neutral"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}

export default memo(TargetPicker);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: 1, paddingLeft: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: CHIP_PADDING_PX,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selectedChip: { borderColor: colors.action, backgroundColor: colors.tint },
  // Covers the swatch. Both stay mounted, so that selecting all targets remounts no SVG.
  check: {
    position: 'absolute',
    left: CHIP_PADDING_PX - 1,
    padding: 1,
    backgroundColor: colors.tint,
  },
  hidden: { opacity: 0 },
  chipLabel: { flexShrink: 1 },
});
