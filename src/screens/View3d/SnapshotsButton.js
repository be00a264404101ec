import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { colors, radii, spacing } from '../../constants/theme';

export default function SnapshotsButton({ count, onPress }) {
  return (
    <IconButton
      icon={Images}
      label={`Views in the report: ${count}`}
      variant="header"
      onPress={onPress}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="chip"
            color={colors.actionText}
            maxFontSizeMultiplier={1}
          >
            {count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
