import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Breakdown from '../../components/Breakdown';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import PercentSheet from '../../components/PercentSheet';
import Section from '../../components/Section';
import { MAX_TAX_PCT } from '../../constants/limits';
import { colors, sizes, spacing } from '../../constants/theme';
import { formatMoney } from '../../domain/pricing/money';
import { updatePricing } from '../../domain/pricing/pricingEdits';
import DiscountSheet from './DiscountSheet';
import PricingPrompt from './PricingPrompt';
import { useProjectUpdate } from './useProjectUpdate';

function listSubtotalRows(totals, currency) {
  const groupRows = [
    ['Material', totals.materialMinor],
    ['Labor', totals.laborMinor],
    ['Accessories', totals.accessoriesMinor],
    ['Other work', totals.linesMinor],
  ]
    .filter(([, amountMinor]) => amountMinor > 0)
    .map(([label, amountMinor]) => ({
      label,
      value: formatMoney(amountMinor, currency),
    }));
  return [
    ...groupRows,
    {
      label: 'Subtotal',
      value: formatMoney(totals.subtotalMinor, currency),
      isTotal: true,
    },
  ];
}

/** The pencil leads, so that the amount stays in the column of the subtotals. */
function AdjustmentRow(rowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={
        <Icon icon={Pencil} size={sizes.iconSmall} color={colors.action} />
      }
    />
  );
}

function TotalsSection({ project, estimate }) {
  const update = useProjectUpdate(project.id);
  const [openSheetName, setOpenSheetName] = useState(null);
  const { totals, currency } = estimate;
  if (!totals) {
    return <PricingPrompt project={project} orders={estimate.orders} />;
  }
  const { discount, taxPct } = project.pricing;
  const closeSheet = () => setOpenSheetName(null);
  const unpricedLabels = totals.unpricedCharges
    .map(charge => charge.label)
    .join(', ');

  return (
    <>
      <Section
        title="Quote"
        footnote={
          !totals.isComplete &&
          `Left out for lack of a price: ${unpricedLabels}.`
        }
      >
        <View style={styles.subtotals}>
          <Breakdown rows={listSubtotalRows(totals, currency)} />
        </View>
        <AdjustmentRow
          title={
            discount?.kind === 'percent'
              ? `Discount, ${discount.valuePct}%`
              : 'Discount'
          }
          value={
            discount
              ? `−${formatMoney(totals.discountMinor, currency)}`
              : 'None'
          }
          onPress={() => setOpenSheetName('discount')}
        />
        <AdjustmentRow
          title={`Tax, ${taxPct}%`}
          value={formatMoney(totals.taxMinor, currency)}
          onPress={() => setOpenSheetName('tax')}
        />
        <ListRow
          title="Total"
          subtitle={!totals.isComplete && 'Incomplete'}
          trailing={
            <AppText variant="figure">
              {formatMoney(totals.totalMinor, currency)}
            </AppText>
          }
        />
      </Section>
      {openSheetName === 'discount' && (
        <DiscountSheet
          pricing={project.pricing}
          onSave={value => update(updatePricing, { discount: value })}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'tax' && (
        <PercentSheet
          title="Tax rate"
          description="For this project only. The rate for new projects is in Settings."
          initialPct={taxPct}
          maxPct={MAX_TAX_PCT}
          onSave={value => update(updatePricing, { taxPct: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export default memo(TotalsSection);

const styles = StyleSheet.create({
  subtotals: { paddingVertical: spacing.sm },
});
