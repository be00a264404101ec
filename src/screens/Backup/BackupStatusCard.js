import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import BackupContents from '../../components/transfer/BackupContents';
import { colors, spacing } from '../../constants/theme';
import {
  useCatalogStore,
  useProjectsStore,
  useSettingsStore,
  useTagsStore,
} from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import { formatRecentDate } from '../../utils/formatRecentDate';
import { sumBy } from '../../utils/sumBy';

function describeStatus(lastBackupAt, summaries) {
  if (lastBackupAt === null) {
    return {
      isCurrent: false,
      title: 'No backup yet',
      message: 'If this device is lost, so are its projects.',
    };
  }
  const changedCount = summaries.filter(
    summary => summary.updatedAt > lastBackupAt,
  ).length;
  return {
    isCurrent: changedCount === 0,
    title: `Last backup: ${formatRecentDate(lastBackupAt)}`,
    message:
      changedCount === 0
        ? 'No project was edited since.'
        : `${formatCount(changedCount, 'project')} edited since.`,
  };
}

export default function BackupStatusCard() {
  const lastBackupAt = useSettingsStore(settings => settings.lastBackupAt);
  const summaries = useProjectsStore(state => state.summaries);
  const productCount = useCatalogStore(state => state.products.length);
  const tagCount = useTagsStore(state => state.tags.length);
  const { isCurrent, title, message } = describeStatus(lastBackupAt, summaries);

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <IconTile
          icon={isCurrent ? ShieldCheck : ShieldAlert}
          tone={isCurrent ? 'green' : 'amber'}
          size={52}
        />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {message}
          </AppText>
        </View>
      </View>
      <BackupContents
        projectCount={summaries.length}
        photoCount={sumBy(summaries, summary => summary.photoCount)}
        productCount={productCount}
        tagCount={tagCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
