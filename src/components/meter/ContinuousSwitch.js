import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useMeasuringStore, useSettingsStore } from '../../hooks/useStores';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function ContinuousSwitch() {
  const isOn = useSettingsStore(state => state.isContinuousMeasuring);
  const setIsContinuous = useMeasuringStore(state => state.setIsContinuous);
  const foreground = isOn ? colors.onAction : colors.actionText;
  return (
    <Touchable
      role="switch"
      aria-label="Continuous measuring"
      aria-checked={isOn}
      accessibilityHint="Each shot fills the selected wall and selects the next"
      onPress={() => setIsContinuous(!isOn)}
      style={[styles.toggle, isOn && styles.active]}
    >
      <Repeat size={18} color={foreground} />
      <AppText variant="tool" color={foreground}>
        {isOn ? 'On' : 'Off'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
  active: { backgroundColor: colors.action },
});
