import { useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';
import { typography } from '../constants/theme';
import { describeInterpretation } from '../domain/units/describeInterpretation';
import { useUnits } from '../hooks/useUnits';
import FieldFrame from './form/FieldFrame';
import FieldInput from './form/FieldInput';
import { FormContext } from './form/formContext';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';

/**
 * A length as text, typed on the keypad that the enclosing Screen or Sheet docks.
 * The first key replaces the text. `onBlur` is called when the keypad leaves.
 */
function LengthField({
  label,
  value,
  onChangeText,
  onBlur,
  lengthKind = 'room',
  hint,
  error,
  style,
  ...inputProps
}) {
  const units = useUnits();
  const form = useContext(FormContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const callbacks = useRef(null);
  callbacks.current = { onChangeText, onBlur };
  const [hasTyped, setHasTyped] = useState(false);
  const isActive = useStore(form, state => state.activeFrameRef === frameRef);
  const nextInputRef = useStore(form, ({ lengthInputRefs }) =>
    isActive ? lengthInputRefs[lengthInputRefs.indexOf(inputRef) + 1] : null,
  );

  useEffect(() => form.getState().addLengthInput(inputRef), [form]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return () => {
      setHasTyped(false);
      form.setState({ keypadField: null });
      callbacks.current.onBlur?.();
    };
  }, [form, isActive]);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    function close() {
      Keyboard.dismiss();
      form.setState({ activeFrameRef: null });
    }
    form.setState({
      keypadField: {
        value: hasTyped ? value : '',
        onChangeText(text) {
          setHasTyped(true);
          callbacks.current.onChangeText(text);
        },
        submitLabel: nextInputRef ? 'Next' : 'Done',
        onSubmit: nextInputRef ? () => nextInputRef.current.focus() : close,
        close,
      },
    });
  }, [form, isActive, hasTyped, value, nextInputRef]);

  function handleFocus() {
    // Android keeps the previous field's keyboard open, below the keypad.
    if (Platform.OS === 'android' && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    form.setState({ activeFrameRef: frameRef });
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={describeInterpretation(value, units, lengthKind) ?? hint}
      error={error}
      isActive={isActive}
      onPress={() => inputRef.current.focus()}
      style={style}
    >
      <FieldInput
        ref={inputRef}
        aria-label={label}
        showSoftInputOnFocus={false}
        selectTextOnFocus
        autoCorrect={false}
        {...inputProps}
        value={value}
        onChangeText={onChangeText}
        onFocus={handleFocus}
        style={typography.measurement}
      />
    </FieldFrame>
  );
}

export default memoIgnoringHandlers(LengthField);
