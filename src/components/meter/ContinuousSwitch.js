import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useMeasuringStore, useSettingsStore } from '../../hooks/useStores';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function ContinuousSwitch() {
  const isOn = useSettingsStore(state => state.isContinuousMeasuring);
  const setIsContinuous = useMeasuringStore(state => state.setIsContinuous);
  const foreground = isOn ? colors.onAction : colors.text;
  return (
    <Touchable
      role="switch"
      aria-label="Continuous measuring"
      aria-checked={isOn}
      accessibilityHint="Each shot fills the selected wall and selects the next"
      onPress={() => setIsContinuous(!isOn)}
      style={[styles.pill, isOn && styles.active]}
    >
      <Repeat size={18} color={foreground} />
      <AppText variant="control" color={foreground}>
        {isOn ? 'Continuous on' : 'Continuous'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  active: { backgroundColor: colors.action },
});
