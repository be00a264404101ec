import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** Fills a screen that is empty, busy or failed, and offers the next step. */
export default function EmptyState({
  icon,
  tone,
  illustration,
  isBusy = false,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <View style={styles.container}>
      {isBusy && <ActivityIndicator size="large" color={colors.action} />}
      {illustration ??
        (icon && <IconTile icon={icon} tone={tone} size={72} isOutlined />)}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText
            color={colors.textSecondary}
            style={[styles.centered, styles.message]}
          >
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { maxWidth: 340, gap: spacing.sm },
  centered: { textAlign: 'center' },
  message: { lineHeight: 22 },
  action: { minWidth: 200 },
});
