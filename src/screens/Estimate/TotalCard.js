import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import PlanThumbnail from '../../components/PlanThumbnail';
import { colors, spacing } from '../../constants/theme';
import { buildThumbnail } from '../../domain/drawing/buildThumbnail';
import {
  formatEstimateScope,
  formatOrderSummary,
  formatTotalLabel,
} from '../../domain/estimate/formatEstimate';
import { formatMoney } from '../../domain/pricing/money';
import { formatArea } from '../../domain/units/formatArea';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useUnits } from '../../hooks/useUnits';
import { formatCount } from '../../utils/formatCount';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';

function describeTotal(estimate, units) {
  const { totals, currency } = estimate;
  if (!totals) {
    return {
      label: 'Net area',
      figure: formatArea(estimate.netAreaMm2, units),
      detail: formatOrderSummary(estimate, units),
    };
  }
  return {
    label: formatTotalLabel(totals),
    figure: formatMoney(totals.totalMinor, currency),
    detail: keepPhrasesTogether(formatEstimateScope(estimate, units)),
  };
}

function TotalCard({ project: { plan }, estimate }) {
  const units = useUnits();
  const isNarrow = useIsNarrowLayout();
  const thumbnail = useMemo(() => buildThumbnail(plan), [plan]);
  const { label, figure, detail } = describeTotal(estimate, units);
  const missingCount = estimate.totals?.unpricedCharges.length ?? 0;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="caption" color={colors.textOnCard}>
          {label}
        </AppText>
        <AppText
          variant="figure"
          adjustsFontSizeToFit
          numberOfLines={1}
          style={styles.figure}
        >
          {figure}
        </AppText>
        <AppText variant="caption" color={colors.textOnCard} numberOfLines={3}>
          {detail}
        </AppText>
        {missingCount > 0 && (
          <Chip
            label={`${formatCount(missingCount, 'price')} missing`}
            tone="amber"
            style={styles.chip}
          />
        )}
        {estimate.isOptimizing && (
          <Chip label="Still optimizing" style={styles.chip} />
        )}
      </View>
      {!isNarrow && <PlanThumbnail thumbnail={thumbnail} />}
    </Card>
  );
}

export default memo(TotalCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  figure: { fontSize: 30, letterSpacing: -0.5 },
  chip: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
