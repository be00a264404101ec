import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useTransferStore } from '../../hooks/useStores';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';

const ignoreClose = () => {};

/** The running transfer's progress. Only Cancel stops it, so a stray tap cannot. */
export default function ProgressSheet({ title }) {
  const { progress, cancel } = useTransferStore(state => state);
  const progressPct = Math.round(progress * 100);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={ignoreClose}
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant="measurement"
            color={colors.actionText}
          >{`${progressPct}%`}</AppText>
        </View>
      }
      footer={<Button label="Cancel" variant="neutral" onPress={cancel} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progressPct}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${progressPct}%` }]} />
      </View>
      <AppText variant="caption" color={colors.textOnCard}>
        Keep Seamline open until this finishes.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  bar: {
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
});
