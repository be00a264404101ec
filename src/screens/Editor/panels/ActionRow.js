import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, sizes } from '../../../constants/theme';

/** A row of equal icon buttons. An action is `{ label, icon, onPress }`. */
export default function ActionRow({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? colors.danger : colors.actionText;
        return (
          <Touchable
            key={label}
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
      })}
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
