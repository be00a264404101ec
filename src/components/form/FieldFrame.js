import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import AppText from '../AppText';

/** The outlined box, label and message that every field shares. */
export default function FieldFrame({
  ref,
  label,
  hint,
  error,
  isActive,
  trailing,
  onPress,
  style,
  children,
}) {
  const message = error || hint;
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[
          styles.box,
          isActive && styles.active,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={styles.content}>
          <AppText
            aria-hidden
            variant="caption"
            color={colors.textOnCard}
            numberOfLines={1}
          >
            {label}
          </AppText>
          {children}
        </View>
        {trailing}
      </Pressable>
      {Boolean(message) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? tones.red.foreground : colors.textSecondary}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  box: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, gap: 1, paddingVertical: spacing.sm - 1 },
  message: { paddingHorizontal: spacing.xs },
});
