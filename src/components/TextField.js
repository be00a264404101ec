import { useContext, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, typography } from '../constants/theme';
import AppText from './AppText';
import FieldFrame from './form/FieldFrame';
import FieldInput from './form/FieldInput';
import { FormContext } from './form/formContext';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';

/**
 * A labelled input inside a Screen or Sheet; other props go to the TextInput.
 * `isNumeric` gives the decimal keyboard, and `suffix` names the unit.
 */
function TextField({
  ref,
  label,
  hint,
  error,
  suffix,
  trailing,
  isNumeric = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const form = useContext(FormContext);
  const frameRef = useRef(null);
  const ownInputRef = useRef(null);
  const inputRef = ref ?? ownInputRef;
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    form.setState({ activeFrameRef: frameRef });
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    if (form.getState().activeFrameRef === frameRef) {
      form.setState({ activeFrameRef: null });
    }
    onBlur?.(event);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hint}
      error={error}
      isActive={isFocused}
      trailing={
        suffix ? (
          <AppText color={colors.textOnCard}>{suffix}</AppText>
        ) : (
          trailing
        )
      }
      onPress={() => inputRef.current.focus()}
      style={style}
    >
      <FieldInput
        ref={inputRef}
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : undefined}
        selectTextOnFocus={isNumeric}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          isNumeric ? typography.measurement : typography.label,
          inputProps.multiline && styles.multiline,
        ]}
      />
    </FieldFrame>
  );
}

export default memoIgnoringHandlers(TextField);

const styles = StyleSheet.create({
  multiline: { minHeight: 64, maxHeight: 140, textAlignVertical: 'top' },
});
