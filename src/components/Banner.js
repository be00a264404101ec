import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** An inline status with an optional action. */
export default function Banner({
  title,
  message,
  tone = 'blue',
  icon: Icon = Info,
  actionLabel,
  onAction,
  style,
}) {
  const { background, foreground, outline } = tones[tone];
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        { backgroundColor: background, borderColor: outline },
        style,
      ]}
    >
      <Icon size={20} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="control" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <AppText
            variant="control"
            color={foreground}
            style={styles.actionLabel}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
