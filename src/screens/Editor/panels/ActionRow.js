import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { memoIgnoringHandlers } from '../../../components/memoIgnoringHandlers';
import Touchable from '../../../components/Touchable';
import { colors, sizes } from '../../../constants/theme';

function Action({ action: { label, icon: Icon, isDestructive }, onPress }) {
  const color = isDestructive ? colors.danger : colors.actionText;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon size={20} color={color} />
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
}

/**
 * A row of equal icon buttons, which call `onPress(action)`. Each of the constant
 * `actions` has `{ label, icon, isDestructive }`.
 */
function ActionRow({ actions, onPress }) {
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Action
          key={action.label}
          action={action}
          onPress={() => onPress(action)}
        />
      ))}
    </View>
  );
}

export default memoIgnoringHandlers(ActionRow);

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
