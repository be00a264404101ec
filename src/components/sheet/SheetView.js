import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import {
  colors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import AppText from '../AppText';
import FormBody from '../form/FormBody';
import IconButton from '../IconButton';
import { SheetClosingContext } from './SheetClosingContext';

// The library's CloseRequestType.BACK_PRESS, which its entry point does not export.
const BACK_PRESS_REQUEST = 1;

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

export default function SheetView({
  isOpen,
  onHidden,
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
  const sheetRef = useRef(null);
  // The library's pan gesture keeps the callbacks of its first render.
  const onCloseRef = useRef(onClose);
  onCloseRef.current = onClose;

  useEffect(() => {
    if (isOpen) {
      // The library avoids only a keyboard that opens after the sheet has mounted.
      Keyboard.dismiss();
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // The library leaks its back listener when the window resizes, so ours handles back.
  useBackButton(isOpen, onClose);

  function requestClose(requestType) {
    if (requestType !== BACK_PRESS_REQUEST) {
      onCloseRef.current();
    }
    return false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      disableElevation
      onRequestClose={requestClose}
      onClose={onHidden}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={opacities.scrim}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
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
                <SheetTitle
                  title={title}
                  subtitle={subtitle}
                  onClose={onClose}
                />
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
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: sizes.maxSheetWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    backgroundColor: colors.disabled,
  },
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
