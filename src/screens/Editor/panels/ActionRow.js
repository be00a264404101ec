import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { memoIgnoringHandlers } from '../../../components/memoIgnoringHandlers';
import Touchable from '../../../components/Touchable';
import { colors, sizes } from '../../../constants/theme';

const Action = memoIgnoringHandlers(function Action({
  label,
  icon,
  isDestructive,
  onPress,
}) {
  const color = isDestructive ? colors.danger : colors.actionText;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon icon={icon} size={20} color={color} />
      <AppText
        variant="tool"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

/** A row of equal icon buttons. An action is `{ label, icon, onPress }`. */
export default function ActionRow({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Action key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
