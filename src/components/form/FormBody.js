import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, shadows, spacing } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import LengthKeypad from '../LengthKeypad';
import { createFormStore, FormContext } from './formContext';

function KeypadDock({ form, footer, style }) {
  const keypadField = useStore(form, state => state.keypadField);
  const isFocused = useIsFocused();
  useBackButton(isFocused && keypadField !== null, () => keypadField.close());
  if (!keypadField) {
    return footer;
  }
  const { value, onChangeText, submitLabel, onSubmit } = keypadField;
  return (
    <View style={[styles.dock, style]}>
      <LengthKeypad
        value={value}
        onChangeText={onChangeText}
        submitLabel={submitLabel}
        onSubmit={onSubmit}
      />
    </View>
  );
}

/**
 * The body of a Screen or Sheet. It keeps the edited field in view, and shows the
 * keypad instead of `footer` while a LengthField is edited.
 */
export default function FormBody({
  ScrollComponent,
  scrollRef,
  style,
  contentStyle,
  keypadStyle,
  footer,
  children,
}) {
  const [form] = useState(createFormStore);
  const ownScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  const contentRef = useRef(null);
  const viewport = useRef({ offsetY: 0, height: 0 }).current;

  const revealActiveField = useCallback(() => {
    const frame = form.getState().activeFrameRef?.current;
    if (!frame || !contentRef.current) {
      return;
    }
    frame.measureLayout(contentRef.current, (x, y, width, height) => {
      const minOffsetY = y + height + spacing.xxl - viewport.height;
      const maxOffsetY = y - spacing.sm;
      const offsetY = Math.min(
        Math.max(viewport.offsetY, minOffsetY),
        maxOffsetY,
      );
      scrollViewRef.current?.scrollTo({ y: Math.max(offsetY, 0) });
    });
  }, [form, scrollViewRef, viewport]);

  useEffect(
    () =>
      form.subscribe((state, previous) => {
        if (state.activeFrameRef !== previous.activeFrameRef) {
          revealActiveField();
        }
      }),
    [form, revealActiveField],
  );

  return (
    <FormContext value={form}>
      {ScrollComponent ? (
        <ScrollComponent
          ref={scrollViewRef}
          style={style}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => {
            viewport.offsetY = nativeEvent.contentOffset.y;
          }}
          onLayout={({ nativeEvent }) => {
            viewport.height = nativeEvent.layout.height;
            revealActiveField();
          }}
        >
          <View ref={contentRef} collapsable={false} style={contentStyle}>
            {children}
          </View>
        </ScrollComponent>
      ) : (
        <View style={style}>{children}</View>
      )}
      <KeypadDock form={form} footer={footer} style={keypadStyle} />
    </FormContext>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  dock: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    ...shadows.panel,
  },
});
