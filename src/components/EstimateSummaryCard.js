import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useDeferredValue } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ROUTES } from '../constants/routes';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { formatOrderSummary } from '../domain/estimate/formatEstimate';
import { formatMoney } from '../domain/pricing/money';
import { useEstimate } from '../hooks/useEstimate';
import { useHasIdled } from '../hooks/useHasIdled';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useStableCallback } from '../hooks/useStableCallback';
import { useUnits } from '../hooks/useUnits';
import { formatCount } from '../utils/formatCount';
import AppText from './AppText';
import Chip from './Chip';
import Icon from './Icon';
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

function SummaryCard({ title, summary, doubtCount = 0, isBusy, onPress }) {
  const isNarrow = useIsNarrowLayout();
  const doubtText =
    doubtCount > 0 ? `, ${formatCount(doubtCount, 'thing')} to check` : '';
  return (
    <Touchable
      aria-label={`${title}, ${summary}${doubtText}`}
      onPress={onPress}
      style={styles.card}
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
      {isBusy && <ActivityIndicator color={colors.action} />}
      {doubtCount > 0 && (
        <Chip label={String(doubtCount)} tone="amber" icon={TriangleAlert} />
      )}
      <Icon icon={ChevronRight} size={20} color={colors.borderStrong} />
    </Touchable>
  );
}

const ComputedCard = memo(function ComputedCard({ project, onOpenRoute }) {
  const units = useUnits();
  const estimate = useEstimate(project);
  const hasOrders = estimate.orders.length > 0;
  return (
    <SummaryCard
      {...describeEstimate(estimate, units)}
      doubtCount={hasOrders ? estimate.doubts.length : 0}
      isBusy={estimate.isOptimizing}
      onPress={() =>
        onOpenRoute(hasOrders ? ROUTES.estimate : ROUTES.assignProduct)
      }
    />
  );
});

/**
 * The live estimate on the editor, computed in the background after the screen
 * opens and after each edit. Renders nothing for an empty plan.
 */
function EstimateSummaryCard({ project }) {
  const navigation = useNavigation();
  const estimatedProject = useDeferredValue(project);
  const hasIdled = useHasIdled();
  const openRoute = useStableCallback(name =>
    navigation.navigate(name, { projectId: project.id }),
  );
  if (project.plan.rooms.length + project.plan.stairs.length === 0) {
    return null;
  }
  return hasIdled ? (
    <ComputedCard project={estimatedProject} onOpenRoute={openRoute} />
  ) : (
    <SummaryCard
      title="Estimate"
      summary="Adding up…"
      onPress={() => openRoute(ROUTES.estimate)}
    />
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
