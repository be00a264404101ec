import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  CONSTRAINED_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from '../constants/theme';
import AppText from './AppText';
import { dismissMessage } from './messages';
import Touchable from './Touchable';

function Message({ message: { message, type, action } }) {
  const isError = type === 'danger';
  const Icon = isError ? CircleAlert : Info;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function runAction() {
    dismissMessage();
    action.onPress();
  }

  return (
    <View
      role="alert"
      style={[
        styles.message,
        isError && styles.error,
        action ? styles.belowHeader : styles.passive,
      ]}
    >
      <Icon size={20} color={colors.onAction} />
      <AppText
        variant="control"
        color={colors.onAction}
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        style={styles.text}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText
            variant="strong"
            color={colors.onAction}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Shows the messages of `messages.js` over the header, above any sheet. */
export default function MessageHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      <FlashMessage
        position="top"
        hideOnPress={false}
        MessageComponent={Message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    bottom: 0,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  message: {
    width: '100%',
    alignSelf: 'center',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  // Measuring goes on under a message that has nothing to press.
  passive: { pointerEvents: 'none' },
  // A message's button never takes the position of a header button.
  belowHeader: {
    maxWidth: sizes.maxSheetWidth,
    marginTop: sizes.touchTarget + spacing.xl,
  },
  error: { backgroundColor: colors.danger },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
