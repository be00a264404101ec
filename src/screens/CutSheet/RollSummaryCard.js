import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { colors, CONSTRAINED_FONT_SCALE, spacing } from '../../constants/theme';
import {
  formatTradeQuantity,
  formatWastePct,
} from '../../domain/estimate/formatEstimate';
import { describeProduct } from '../../domain/products/describeProduct';
import { formatRollLength } from '../../domain/units/formatLength';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useUnits } from '../../hooks/useUnits';
import { formatCount } from '../../utils/formatCount';
import { keepPhrasesTogether } from '../../utils/keepPhrasesTogether';
import OversizeCutBanner from './OversizeCutBanner';
import SavingStatus from './SavingStatus';

/** The roll's totals, above `children`. */
export default function RollSummaryCard({ sheet, children }) {
  const { product, rollPlan, wastePct } = sheet;
  const { totalLengthMm, patternAllowanceMm, cuts, seamCount } = rollPlan;
  const units = useUnits();
  const isNarrow = useIsNarrowLayout();
  const orderedAreaMm2 = totalLengthMm * rollPlan.rollWidthMm;
  const orderedText = formatTradeQuantity(
    { isRoll: true, orderedAreaMm2 },
    units,
  );

  return (
    <Card style={styles.card}>
      <View>
        <View style={isNarrow ? null : styles.totals}>
          <View accessible>
            <AppText variant="caption" color={colors.textOnCard}>
              Total roll length
            </AppText>
            <AppText
              variant="figure"
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
              style={styles.total}
            >
              {formatRollLength(totalLengthMm, units)}
            </AppText>
          </View>
          <View accessible style={isNarrow ? null : styles.statistics}>
            <AppText variant="strong">{formatWastePct(wastePct)} waste</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {formatCount(cuts.length, 'cut')} ·{' '}
              {formatCount(seamCount, 'seam')}
            </AppText>
          </View>
        </View>
        <AppText variant="caption" color={colors.textSecondary}>
          {orderedText} · {describeProduct(product, units)}
        </AppText>
        {patternAllowanceMm >= 1 && (
          <AppText variant="caption" color={colors.textSecondary}>
            Matching the pattern adds{' '}
            {keepPhrasesTogether(formatRollLength(patternAllowanceMm, units))}
          </AppText>
        )}
      </View>
      <SavingStatus sheet={sheet} />
      <OversizeCutBanner sheet={sheet} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  total: { fontSize: 30 },
  statistics: { alignItems: 'flex-end' },
});
