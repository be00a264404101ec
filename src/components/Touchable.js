import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../constants/theme';

/** A pressable area with the app's pressed and disabled feedback. */
export default function Touchable({
  style,
  isDisabled = false,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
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
