import Blend from 'lucide-react-native/icons/blend';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Check from 'lucide-react-native/icons/check';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Ruler from 'lucide-react-native/icons/ruler';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';

const SWITCHES = [
  { name: 'areWallsTransparent', label: 'Transparent walls', icon: Blend },
  {
    name: 'areTilesVisible',
    label: 'Wall tiles',
    icon: BrickWall,
    needsWallTile: true,
  },
  {
    name: 'areDimensionsVisible',
    label: 'Wall stack dimensions',
    icon: Ruler,
    needsWallTile: true,
  },
  { name: 'isUnderlayerVisible', label: 'Underlying product', icon: Layers2 },
];

const SwitchTile = memoIgnoringHandlers(function SwitchTile({
  label,
  icon: Icon,
  isOn,
  onPress,
}) {
  const color = isOn ? colors.actionText : colors.textSecondary;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.tile, isOn && styles.activeTile]}
    >
      <Icon size={sizes.icon} color={color} />
      <AppText
        variant="tool"
        color={color}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </AppText>
      {isOn && (
        <View style={styles.check}>
          <Check size={10} strokeWidth={4} color={colors.onAction} />
        </View>
      )}
    </Touchable>
  );
});

/** Without `hasWallTile`, the two wall tile switches are off and call `onMissingWallTile`. */
export default function SwitchBar({
  switches,
  hasWallTile,
  onChange,
  onMissingWallTile,
}) {
  return (
    <View style={styles.bar}>
      {SWITCHES.map(({ name, needsWallTile, ...tileProps }) => {
        const isAvailable = hasWallTile || !needsWallTile;
        return (
          <SwitchTile
            key={name}
            {...tileProps}
            isOn={isAvailable && switches[name]}
            onPress={
              isAvailable
                ? () => onChange({ ...switches, [name]: !switches[name] })
                : onMissingWallTile
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, marginBottom: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activeTile: { borderColor: colors.action, backgroundColor: colors.tint },
  label: { textAlign: 'center', letterSpacing: -0.1 },
  check: {
    position: 'absolute',
    top: 5,
    right: 5,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
});
