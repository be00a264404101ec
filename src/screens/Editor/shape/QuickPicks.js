import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

/** Wrapping chips that each fill in a name with one tap. */
export default function QuickPicks({
  names,
  isSelected = () => false,
  onPick,
}) {
  return (
    <View style={styles.chips}>
      {names.map(name => (
        <Touchable
          key={name}
          onPress={() => onPick(name)}
          style={styles.target}
        >
          <View style={[styles.chip, isSelected(name) && styles.selected]}>
            <AppText
              variant="control"
              color={isSelected(name) ? colors.onAction : colors.actionText}
              numberOfLines={1}
            >
              {name}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.action },
});
