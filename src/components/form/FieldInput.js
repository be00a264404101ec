import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../constants/theme';

/**
 * A bare text input. It shows each keystroke from its own state, because inside a
 * Sheet `value` arrives one render later, which would move the cursor.
 */
export default function FieldInput({
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const [shown, setShown] = useState({ value, text: value });
  if (shown.value !== value) {
    setShown({ value, text: value });
  }

  function changeText(text) {
    setShown({ value, text });
    onChangeText(text);
  }

  return (
    <TextInput
      placeholderTextColor={colors.textOnCard}
      maxFontSizeMultiplier={1.5}
      {...inputProps}
      value={shown.text}
      onChangeText={changeText}
      style={[styles.input, style, !shown.text && styles.placeholder]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // At the weight of a value, a placeholder reads as entered text.
  placeholder: { fontWeight: '400' },
});
