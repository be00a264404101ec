import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';

/** A row of counts. `figures` is a list of `{ count, label }` with singular labels. */
export default function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ count, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="measurement">{count}</AppText>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {count === 1 ? label : `${label}s`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
