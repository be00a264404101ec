import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import Touchable from '../../components/Touchable';
import { colors, radii, shadows, spacing } from '../../constants/theme';

export const NEW_PROJECT_BUTTON_SIZE_PX = 60;

function NewProjectButton({ onPress }) {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label="New project"
      onPress={onPress}
      style={[
        styles.button,
        {
          right: insets.right + spacing.lg,
          bottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <Plus size={28} color={colors.onAction} />
    </Touchable>
  );
}

export default memoIgnoringHandlers(NewProjectButton);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: NEW_PROJECT_BUTTON_SIZE_PX,
    height: NEW_PROJECT_BUTTON_SIZE_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.action,
    ...shadows.action,
  },
});
