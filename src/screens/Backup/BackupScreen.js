import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { showError, showNotice } from '../../components/messages';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import ImportSheets from '../../components/transfer/ImportSheets';
import ProgressSheet from '../../components/transfer/ProgressSheet';
import { TRANSFER_ERROR_MESSAGES } from '../../components/transfer/transferMessages';
import { useArchiveImport } from '../../components/transfer/useArchiveImport';
import { colors } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import BackupStatusCard from './BackupStatusCard';

function showBackupResult({ errorCode, projectCount, skippedCount }) {
  if (errorCode === 'cancelled') {
    return;
  }
  const summary = `Backed up ${formatCount(projectCount, 'project')}`;
  if (errorCode) {
    showError(TRANSFER_ERROR_MESSAGES[errorCode]);
  } else if (skippedCount > 0) {
    showError(
      `${summary}. Left out because of damaged data: ${formatCount(skippedCount, 'project')}.`,
    );
  } else {
    showNotice(summary);
  }
}

export default function BackupScreen() {
  const { backUp } = useStores().transfer.getState();
  const restoreFlow = useArchiveImport();
  const [hasPhotos, setHasPhotos] = useState(true);
  const [runBackup, isBackingUp] = useAsyncAction(async () =>
    showBackupResult(await backUp({ hasPhotos })),
  );

  return (
    <Screen
      title="Back up and restore"
      footer={
        <Button
          label="Back up now"
          icon={DatabaseBackup}
          isDisabled={restoreFlow.isOpening}
          onPress={runBackup}
        />
      }
    >
      <BackupStatusCard />
      <Section
        title="Back up"
        footnote="Projects are stored only on this device. Save the backup file somewhere else, such as your cloud drive. It includes your prices and is not encrypted."
      >
        <SwitchRow
          icon={ImageIcon}
          title="Include photos"
          subtitle="Without them the file is much smaller"
          isOn={hasPhotos}
          onChange={setHasPhotos}
        />
      </Section>
      <Section
        title="Restore"
        footnote="You see what a file holds before anything is added."
      >
        <ListRow
          icon={ArchiveRestore}
          tone="purple"
          title="Restore from a file"
          hasChevron
          trailing={
            restoreFlow.isOpening && <ActivityIndicator color={colors.action} />
          }
          onPress={() => restoreFlow.pickFile()}
        />
      </Section>
      {isBackingUp && <ProgressSheet title="Backing up" />}
      <ImportSheets flow={restoreFlow} />
    </Screen>
  );
}
