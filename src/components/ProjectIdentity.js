import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { describeProjectSize } from '../domain/project/describeProjectSize';
import { useUnits } from '../hooks/useUnits';
import AppText from './AppText';
import PlanThumbnail from './PlanThumbnail';

/** A project's thumbnail, name, customer and size, for the top of a sheet. */
export default function ProjectIdentity({
  summary,
  isSizeVisible = true,
  trailing,
}) {
  const units = useUnits();
  return (
    <View style={styles.row}>
      <PlanThumbnail thumbnail={summary.thumbnail} size={76} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {summary.name}
        </AppText>
        {summary.customerName !== null && (
          <AppText
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
          >
            {summary.customerName}
          </AppText>
        )}
        {isSizeVisible && (
          <AppText variant="caption" color={colors.textOnCard}>
            {describeProjectSize(summary, units)}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
