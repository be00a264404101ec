import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { colors, CONSTRAINED_FONT_SCALE, spacing } from '../constants/theme';
import AppText from './AppText';
import HeaderGradient from './HeaderGradient';
import IconButton from './IconButton';
import { memoIgnoringHandlers } from './memoIgnoringHandlers';

/** `actions` are IconButtons of the 'header' or 'headerActive' variant. */
function Header({ title, subtitle, actions, onBack, children }) {
  const navigation = useNavigation();
  const goBackOnce = () => navigation.isFocused() && navigation.goBack();
  return (
    <HeaderGradient style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="header"
          onPress={onBack ?? goBackOnce}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            color={colors.onHeader}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            numberOfLines={1}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color={colors.onHeaderMuted}
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </HeaderGradient>
  );
}

export default memoIgnoringHandlers(Header);

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingLeft: 2 },
});
