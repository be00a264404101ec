import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../constants/theme';

const MAX_FONT_SCALE = 1.5;

function AppText({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], { color }, style]}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create(typography);
