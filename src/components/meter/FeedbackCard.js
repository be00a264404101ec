import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  colors,
  CONSTRAINED_FONT_SCALE,
  radii,
  shadows,
  spacing,
  tones,
} from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';

const FADE_DURATION_MS = 120;

/** Shows a `describeFeedback` result. Only a confirmation takes touches. */
export default function FeedbackCard({ content, onConfirm, onDismiss }) {
  const { icon: Icon, tone, title, value, message, isConfirmation } = content;
  const announcement = [value, title, message].filter(Boolean).join('. ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[styles.card, !isConfirmation && styles.passive]}
    >
      <View style={styles.row}>
        <Icon size={26} color={tones[tone].foreground} />
        <View style={styles.texts}>
          <AppText
            variant={value ? 'figure' : 'strong'}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            style={value && !message && styles.largeValue}
          >
            {value ?? title}
          </AppText>
          {Boolean(message) && (
            <AppText
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            >
              {message}
            </AppText>
          )}
        </View>
      </View>
      {isConfirmation && (
        <View style={styles.row}>
          <Button
            isCompact
            label="Discard"
            variant="neutral"
            onPress={onDismiss}
            style={styles.action}
          />
          <Button
            isCompact
            label="Use reading"
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
  largeValue: { fontSize: 36 },
  action: { flex: 1 },
});
