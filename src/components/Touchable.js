import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../constants/theme';
import { SheetClosingContext } from './sheet/SheetClosingContext';

/** A pressable area with the app's pressed and disabled feedback. */
export default function Touchable({
  style,
  isDisabled = false,
  ...pressableProps
}) {
  const isSheetClosing = useContext(SheetClosingContext);
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isSheetClosing}
      {...pressableProps}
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
