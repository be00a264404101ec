import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { describeInterpretation } from '../../../domain/units/describeInterpretation';
import { useUnits } from '../../../hooks/useUnits';

/**
 * Shows the keypad's `text` and how it will be read. Before the first key it
 * shows `idleText`, muted if `isTentative`, and the Chip whose props are `flag`.
 */
export default function LengthDisplay({
  label,
  text,
  idleText,
  isTentative,
  flag = null,
  hasError,
}) {
  const units = useUnits();
  const isTyping = Boolean(text);
  const value = isTyping ? text : idleText;
  const interpretation =
    isTyping && describeInterpretation(text, units, 'room');
  const note = isTyping ? interpretation : flag?.label;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      style={[styles.field, hasError && styles.invalid]}
    >
      <View style={styles.valueRow}>
        <AppText
          variant="figure"
          color={isTentative && !isTyping ? colors.textOnCard : colors.text}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          style={styles.value}
        >
          {value}
        </AppText>
        {isTyping && <View style={styles.caret} />}
      </View>
      {!isTyping && flag && <Chip {...flag} style={styles.chip} />}
      {Boolean(interpretation) && (
        <AppText variant="control" color={colors.actionText} numberOfLines={1}>
          {interpretation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.action,
    borderRadius: radii.field,
  },
  invalid: { borderColor: colors.danger },
  valueRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flexShrink: 1, fontSize: 22, lineHeight: 26 },
  caret: {
    width: 2,
    height: 24,
    marginLeft: 1,
    backgroundColor: colors.action,
  },
  chip: { minHeight: 20 },
});
