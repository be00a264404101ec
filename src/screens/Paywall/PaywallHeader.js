import X from 'lucide-react-native/icons/x';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import AppText from '../../components/AppText';
import HeaderGradient from '../../components/HeaderGradient';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import HeaderPlanIllustration from '../../components/HeaderPlanIllustration';
import Touchable from '../../components/Touchable';
import { MAX_FREE_PROJECT_COUNT } from '../../constants/limits';
import { colors, sizes, spacing } from '../../constants/theme';

const DEFAULT_TAGLINE = 'Hand over the quote before you leave.';
const TAGLINES_BY_FEATURE = {
  newProject: `Free has ${MAX_FREE_PROJECT_COUNT} projects. Pro has no limit.`,
  snapshot: 'Show customers their new floor in 3D.',
};

/** `feature` is the locked feature that led here, if any. */
export default function PaywallHeader({
  feature,
  isCompact,
  isRestoring,
  onRestore,
  onClose,
}) {
  const isWide = useWindowDimensions().width >= sizes.maxContentWidth;
  const tagline = TAGLINES_BY_FEATURE[feature] ?? DEFAULT_TAGLINE;
  const title = (
    <AppText
      role="heading"
      variant={isCompact ? 'heading' : 'title'}
      color={colors.onHeader}
      style={isCompact && styles.inlineTitle}
    >
      Seamline Pro
    </AppText>
  );

  return (
    <HeaderGradient style={styles.header}>
      <View style={styles.controls}>
        <IconButton icon={X} label="Close" variant="header" onPress={onClose} />
        {isCompact && title}
        <Touchable
          aria-label="Restore"
          aria-busy={isRestoring}
          onPress={onRestore}
          style={styles.restore}
        >
          {isRestoring ? (
            <ActivityIndicator color={colors.onHeader} />
          ) : (
            <AppText variant="strong" color={colors.onHeader}>
              Restore
            </AppText>
          )}
        </Touchable>
      </View>
      {isCompact ? (
        <AppText variant="control" color={colors.onHeaderMuted}>
          {tagline}
        </AppText>
      ) : (
        <View style={styles.hero}>
          <View style={styles.brand}>
            <Logo size={60} />
            <View style={styles.texts}>
              {title}
              <AppText color={colors.onHeaderMuted}>{tagline}</AppText>
            </View>
          </View>
          {isWide && <HeaderPlanIllustration style={styles.plan} />}
        </View>
      )}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inlineTitle: { flex: 1 },
  restore: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  hero: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  brand: { flex: 1, gap: spacing.md },
  texts: { gap: spacing.xs },
  plan: { width: 360, height: 200 },
});
