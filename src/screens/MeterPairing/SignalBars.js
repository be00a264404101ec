import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';

const BAR_HEIGHTS = [7, 12, 17];

export default function SignalBars({ barCount }) {
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height }, index < barCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.action },
});
