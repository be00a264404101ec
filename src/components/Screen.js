import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, spacing } from '../constants/theme';
import FormBody from './form/FormBody';
import Header from './Header';
import UnsavedBanner from './UnsavedBanner';

/**
 * A header, a body and an optional `footer` for the main action. The body scrolls
 * with the screen margin; without `isScrollable` it is a bare area for a list or
 * a viewer, which keeps clear of the bottom inset itself. `header` replaces the
 * standard header.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = { paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header ?? <Header {...headerProps} />}
      <UnsavedBanner />
      <FormBody
        ScrollComponent={isScrollable ? ScrollView : null}
        scrollRef={scrollRef}
        style={styles.body}
        contentStyle={[
          styles.column,
          styles.content,
          { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
        ]}
        keypadStyle={bottomInset}
        footer={
          footer && (
            <View style={[styles.footer, bottomInset]}>
              <View style={styles.column}>{footer}</View>
            </View>
          )
        }
      >
        {children}
      </FormBody>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  content: { flexGrow: 1, paddingTop: spacing.lg, gap: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
