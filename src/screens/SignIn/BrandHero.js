import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import HeaderGradient from '../../components/HeaderGradient';
import Logo from '../../components/Logo';
import HeaderPlanIllustration from '../../components/HeaderPlanIllustration';
import { colors, sizes, spacing } from '../../constants/theme';

const MIN_ILLUSTRATED_WINDOW_HEIGHT_PX = 740;

/** `isCompact` leaves only the name, to make room for the keyboard. */
export default function BrandHero({ isCompact }) {
  const { height } = useWindowDimensions();
  const hasIllustration =
    !isCompact && height >= MIN_ILLUSTRATED_WINDOW_HEIGHT_PX;

  return (
    <HeaderGradient>
      <View style={[styles.column, hasIllustration && styles.illustrated]}>
        <View style={styles.brand}>
          <Logo size={hasIllustration ? 56 : 44} />
          <View style={styles.texts}>
            <AppText role="heading" variant="title" color={colors.onHeader}>
              Seamline
            </AppText>
            {!isCompact && (
              <AppText variant="control" color={colors.onHeaderMuted}>
                Measure and quote on site.
              </AppText>
            )}
          </View>
        </View>
        {hasIllustration && (
          <HeaderPlanIllustration
            style={[styles.plan, { height: height * 0.23 }]}
          />
        )}
      </View>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.maxSheetWidth, alignSelf: 'center' },
  illustrated: { gap: spacing.xl, paddingVertical: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  plan: { width: '100%' },
});
