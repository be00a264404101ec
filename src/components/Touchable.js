import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../constants/theme';
import { InertContext } from './Inert';
import { SheetClosingContext } from './sheet/SheetClosingContext';

/** A pressable area with the app's pressed and disabled feedback. */
export default function Touchable({
  style,
  isDisabled = false,
  onPress,
  onLongPress,
  ...pressableProps
}) {
  const isSheetClosing = useContext(SheetClosingContext);
  const isInertRef = useContext(InertContext);
  const ignoreWhileInert = handler =>
    handler && (event => (isInertRef.current ? undefined : handler(event)));
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isSheetClosing}
      {...pressableProps}
      onPress={ignoreWhileInert(onPress)}
      onLongPress={ignoreWhileInert(onLongPress)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
