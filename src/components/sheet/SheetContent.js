import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { colors, spacing } from '../../constants/theme';
import AppText from '../AppText';
import FormBody from '../form/FormBody';
import IconButton from '../IconButton';
import { SheetClosingContext } from './SheetClosingContext';

function SheetTitle({ title, subtitle, onClose }) {
  return (
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.textOnCard}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon={X} label="Close" onPress={() => onClose()} />
    </View>
  );
}

export default function SheetContent({
  isOpen,
  onClose,
  navigation,
  route,
  title,
  subtitle,
  header,
  banner,
  footer,
  isScrollable = true,
  children,
}) {
  return (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <SheetClosingContext value={!isOpen}>
          <View
            role="dialog"
            aria-label={title}
            collapsable={false}
            onAccessibilityEscape={() => onClose()}
            style={[styles.dialog, !isOpen && styles.closing]}
          >
            {header ?? (
              <SheetTitle title={title} subtitle={subtitle} onClose={onClose} />
            )}
            {banner}
            <FormBody
              ScrollComponent={isScrollable ? ScrollView : null}
              style={styles.body}
              contentStyle={styles.content}
              keypadStyle={styles.keypad}
              footer={footer && <View style={styles.footer}>{footer}</View>}
            >
              {children}
            </FormBody>
          </View>
        </SheetClosingContext>
      </NavigationRouteContext>
    </NavigationContext>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  // A second tap on a sheet that is sliding away must not repeat its action.
  closing: { pointerEvents: 'none' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  keypad: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
