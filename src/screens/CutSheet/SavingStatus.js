import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { radii, spacing, tones } from '../../constants/theme';
import { listTurnedRooms } from '../../domain/rollPlan/pileDirections';
import { formatRollLength } from '../../domain/units/formatLength';
import { useUnits } from '../../hooks/useUnits';

const MIN_DIFFERENCE_MM = 2;
const SEPARATE_PILE_REASON =
  'Standard turns each room separately; Least waste keeps one pile direction and no narrow fills.';

function describeSaving({ rollPlan, isOptimizing, savingMm }, units) {
  if (savingMm === null) {
    const text = isOptimizing
      ? 'Optimizing… Standard shown'
      : 'Comparing the methods…';
    return { text, tone: tones.blue };
  }
  const difference = formatRollLength(Math.abs(savingMm), units);
  if (savingMm >= MIN_DIFFERENCE_MM) {
    const text =
      rollPlan.planningMethod === 'leastWaste'
        ? `Saves ${difference} over Standard`
        : `Least waste saves ${difference}`;
    return { text, tone: tones.green, icon: TrendingDown };
  }
  if (savingMm <= -MIN_DIFFERENCE_MM) {
    const text = `Least waste takes ${difference} more here`;
    return { text, reason: SEPARATE_PILE_REASON, tone: tones.grey, icon: Info };
  }
  const isPileShared =
    rollPlan.planningMethod === 'standard' &&
    listTurnedRooms(rollPlan.rooms).length === 0;
  return {
    text: 'Least waste saves nothing here',
    reason:
      isPileShared || rollPlan.rooms.length < 2
        ? 'No other layout within the seam limits is shorter than Standard.'
        : SEPARATE_PILE_REASON,
    tone: tones.grey,
    icon: Info,
  };
}

/** Compares the two methods, or shows that the search is running. */
export default function SavingStatus({ sheet }) {
  const { text, reason, tone, icon: Icon } = describeSaving(sheet, useUnits());
  const color = tone.foreground;
  return (
    <View
      aria-live="polite"
      style={[styles.status, { backgroundColor: tone.background }]}
    >
      <View style={styles.icon}>
        {Icon ? (
          <Icon size={18} color={color} />
        ) : (
          <ActivityIndicator color={color} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="control" color={color}>
          {text}
        </AppText>
        {reason && (
          <AppText variant="caption" color={color}>
            {reason}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  icon: { width: 20, height: 20, justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
});
