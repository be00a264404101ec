import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ROUTES } from '../constants/routes';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { formatOrderSummary } from '../domain/estimate/formatEstimate';
import { formatMoney } from '../domain/pricing/money';
import { useEstimate } from '../hooks/useEstimate';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useUnits } from '../hooks/useUnits';
import { formatCount } from '../utils/formatCount';
import AppText from './AppText';
import Chip from './Chip';
import IconTile from './IconTile';
import Touchable from './Touchable';

function describeEstimate(estimate, units) {
  const { orders, totals, currency, isOptimizing } = estimate;
  if (orders.length === 0) {
    return {
      title: 'Choose the flooring',
      summary: 'Assign a product to get an estimate',
    };
  }
  const status = isOptimizing
    ? 'Still optimizing'
    : totals?.isComplete === false && 'Incomplete';
  return {
    title: totals
      ? `Estimate ${formatMoney(totals.totalMinor, currency)}`
      : 'Estimate',
    summary: [status, formatOrderSummary(estimate, units)]
      .filter(Boolean)
      .join(' · '),
  };
}

/** The live estimate on the editor. Renders nothing for an empty plan. */
function EstimateSummaryCard({ project, style }) {
  const navigation = useNavigation();
  const units = useUnits();
  const isNarrow = useIsNarrowLayout();
  const estimate = useEstimate(project);
  if (estimate.locations.length === 0) {
    return null;
  }
  const { title, summary } = describeEstimate(estimate, units);
  const hasOrders = estimate.orders.length > 0;
  const doubtCount = hasOrders ? estimate.doubts.length : 0;
  const doubtText =
    doubtCount > 0 ? `, ${formatCount(doubtCount, 'thing')} to check` : '';

  return (
    <Touchable
      aria-label={`${title}, ${summary}${doubtText}`}
      onPress={() =>
        navigation.navigate(
          hasOrders ? ROUTES.estimate : ROUTES.assignProduct,
          { projectId: project.id },
        )
      }
      style={[styles.card, style]}
    >
      {!isNarrow && <IconTile icon={Calculator} />}
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textOnCard} numberOfLines={1}>
          {summary}
        </AppText>
      </View>
      {estimate.isOptimizing && <ActivityIndicator color={colors.action} />}
      {doubtCount > 0 && (
        <Chip label={String(doubtCount)} tone="amber" icon={TriangleAlert} />
      )}
      <ChevronRight size={20} color={colors.borderStrong} />
    </Touchable>
  );
}

export default memo(EstimateSummaryCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  texts: { flex: 1, gap: 1, paddingLeft: spacing.xs },
});
