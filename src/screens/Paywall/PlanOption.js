import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Checkbox from '../../components/Checkbox';
import Chip from '../../components/Chip';
import Touchable from '../../components/Touchable';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { PLAN_NAMES, formatPlanPrice } from './planText';

export default function PlanOption({ plan, savingPct, isSelected, onSelect }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Checkbox isRound isChecked={isSelected} />
      <View style={styles.texts}>
        <AppText variant="strong">{PLAN_NAMES[plan.id]}</AppText>
        <AppText variant="caption" color={colors.textOnCard}>
          {formatPlanPrice(plan)}
        </AppText>
      </View>
      {savingPct > 0 && <Chip tone="green" label={`Save ${savingPct}%`} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { borderColor: colors.action },
  texts: { flex: 1 },
});
