import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** The mark inside a row that has the checkbox or, with `isRound`, the radio role. */
export default function Checkbox({ isChecked, isRound = false }) {
  return (
    <View
      aria-hidden
      style={[styles.box, isRound && styles.round, isChecked && styles.checked]}
    >
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: 7,
  },
  round: { borderRadius: radii.round },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
});
