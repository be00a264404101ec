import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import UnsavedBanner from './UnsavedBanner';

/** The full-screen frame of the camera and the photo viewer. */
export default function DarkScreen({
  title,
  subtitle,
  action,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.header}>
        <IconButton
          icon={X}
          label="Close"
          variant="header"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="strong"
            color={colors.onHeader}
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText variant="caption" color={colors.disabled} numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        {action}
      </View>
      <UnsavedBanner />
      <View style={styles.body}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md, backgroundColor: colors.scrim },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1, alignItems: 'center' },
  body: { flex: 1, overflow: 'hidden' },
  footer: {
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
