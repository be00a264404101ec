import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../constants/theme';
import ListRow from './ListRow';

/** The whole row is the switch's touch target. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      {...rowProps}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.disabled, true: colors.action }}
            thumbColor={colors.card}
            activeThumbColor={colors.card}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
