import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, tones } from '../constants/theme';
import Icon from './Icon';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { background: colors.transparent, foreground: colors.textSecondary },
  tinted: tones.blue,
  header: { background: colors.headerControl, foreground: colors.onHeader },
  headerActive: { background: colors.card, foreground: colors.headerEnd },
  floating: { background: colors.card, foreground: colors.text },
};

/** A round 44-point button. `children` are overlays such as a badge. */
function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  children,
  ...touchableProps
}) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        variant === 'floating' && shadows.floating,
        { backgroundColor: background },
        style,
      ]}
    >
      <Icon icon={icon} size={sizes.icon} color={color ?? foreground} />
      {children}
    </Touchable>
  );
}

export default memoIgnoringHandlers(IconButton);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
