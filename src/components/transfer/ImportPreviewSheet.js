import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { colors } from '../../constants/theme';
import { classifyProjects } from '../../domain/transfer/planImport';
import { useProjectsStore, useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import { formatRecentDate } from '../../utils/formatRecentDate';
import { sumBy } from '../../utils/sumBy';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import BackupContents from './BackupContents';
import ConflictChoice from './ConflictChoice';
import ProjectContents from './ProjectContents';

/** Shows what `archive` holds, and collects the options of `importArchive`. */
export default function ImportPreviewSheet({
  archive,
  isVisible,
  errorMessage,
  onConfirm,
  onClose,
}) {
  const { accountId } = useStores();
  const summaries = useProjectsStore(state => state.summaries);
  const [shouldUpdate, setShouldUpdate] = useState(false);
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(
    archive.accountId === accountId,
  );
  const { unchangedIds, conflictIds, olderIds } = classifyProjects(
    archive,
    summaries,
  );
  const isBackup = archive.kind === 'backup';
  const projectLabel = shouldUpdate ? 'Update project' : 'Add project';

  return (
    <Sheet
      isVisible={isVisible}
      title={isBackup ? 'Restore backup' : 'Import project'}
      subtitle={`${isBackup ? 'Backed up' : 'Shared'}: ${formatRecentDate(archive.createdAt)}`}
      onClose={onClose}
      footer={
        <Button
          label={isBackup ? 'Restore' : projectLabel}
          onPress={() => onConfirm({ shouldUpdate, shouldRestoreSettings })}
        />
      }
    >
      {Boolean(errorMessage) && (
        <Banner tone="red" icon={CircleAlert} message={errorMessage} />
      )}
      {isBackup ? (
        <BackupContents
          projectCount={archive.items.length}
          photoCount={sumBy(
            archive.items,
            ({ project }) => project.photos.length,
          )}
          productCount={archive.products.length}
          tagCount={archive.tags.length}
        />
      ) : (
        <ProjectContents
          project={archive.items[0].project}
          tags={archive.tags}
        />
      )}
      {unchangedIds.length > 0 && (
        <AppText variant="caption" color={colors.textSecondary}>
          {`Already on this device, and not added again: ${formatCount(unchangedIds.length, 'project')}.`}
        </AppText>
      )}
      {conflictIds.length > 0 && (
        <ConflictChoice
          title={
            isBackup
              ? `Different on this device: ${formatCount(conflictIds.length, 'project')}`
              : 'You already have this project'
          }
          hasNewerLocalEdits={olderIds.length > 0}
          shouldUpdate={shouldUpdate}
          onChange={setShouldUpdate}
        />
      )}
      {isBackup && (
        <SwitchRow
          icon={Settings}
          title="Restore settings and catalog"
          subtitle="Replaces your settings and the products that the backup also has"
          isOn={shouldRestoreSettings}
          onChange={setShouldRestoreSettings}
        />
      )}
    </Sheet>
  );
}
