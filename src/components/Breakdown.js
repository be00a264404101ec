import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';

/**
 * Shows arithmetic as `{ label, detail?, value, isTotal? }` rows. A total is
 * bold and has a rule above it.
 */
export default function Breakdown({ rows }) {
  return (
    <View>
      {rows.map(({ label, detail, value, isTotal }, index) => (
        <View
          key={index}
          accessible
          style={[styles.row, isTotal && index > 0 && styles.total]}
        >
          <View style={styles.texts}>
            <AppText variant={isTotal ? 'strong' : 'body'}>{label}</AppText>
            {Boolean(detail) && (
              <AppText variant="caption" color={colors.textOnCard}>
                {detail}
              </AppText>
            )}
          </View>
          <AppText variant={isTotal ? 'strong' : 'body'} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs + 1,
  },
  total: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
