import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { colors, radii, sizes, spacing, tones } from '../../../constants/theme';
import { formatLength } from '../../../domain/units/formatLength';
import { parseLength } from '../../../domain/units/parseLength';
import { useUnits } from '../../../hooks/useUnits';

/** Shows the keypad's `text` and how it will be read, or `hint` while empty. */
export default function LengthReadout({ text, placeholder, hint, error }) {
  const units = useUnits();
  const { lengthMm } = parseLength(text, { units, lengthKind: 'room' });
  const interpretation =
    lengthMm === undefined ? hint : `= ${formatLength(lengthMm, units)}`;
  return (
    <View style={[styles.box, Boolean(error) && styles.invalid]}>
      <AppText
        aria-label={`Length, ${text || placeholder}`}
        variant="measurement"
        color={text ? colors.text : colors.textOnCard}
        numberOfLines={1}
      >
        {text || placeholder}
      </AppText>
      <AppText
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? tones.red.foreground : colors.textOnCard}
        numberOfLines={error ? 3 : 1}
      >
        {error ?? interpretation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingVertical: 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.action,
    borderRadius: radii.field,
  },
  invalid: { borderColor: colors.danger },
});
