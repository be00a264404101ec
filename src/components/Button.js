import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: colors.action, foreground: colors.onAction },
  secondary: tones.blue,
  // For the grey screen background, on which the tinted variants fade.
  raised: { background: colors.card, foreground: colors.actionText },
  neutral: tones.grey,
  danger: { background: colors.danger, foreground: colors.onAction },
  plain: { background: colors.transparent, foreground: colors.actionText },
};

function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {!isBusy && icon && (
        <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />
      )}
      <AppText
        variant={isCompact ? 'control' : 'strong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default memoIgnoringHandlers(Button);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
