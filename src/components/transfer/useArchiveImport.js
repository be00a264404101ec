import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGate } from '../../hooks/useProGate';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/formatCount';
import { showNotice } from '../messages';

/** Import and Restore: call `pickFile`, and pass the result to ImportSheets as `flow`. */
export function useArchiveImport({ onImported } = {}) {
  const navigation = useNavigation();
  const transfer = useStores().transfer.getState();
  const runWithAccess = useProGate();
  const [archive, setArchive] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const showFailure = code => setErrorCode(code === 'cancelled' ? null : code);

  const [pickFile, isOpening] = useAsyncAction(async () => {
    setErrorCode(null);
    const result = await transfer.openArchive();
    setArchive(result.archive ?? null);
    showFailure(result.errorCode);
  });

  function close() {
    if (archive) {
      transfer.closeArchive(archive);
    }
    setArchive(null);
    setErrorCode(null);
  }

  const [runImport, isImporting] = useAsyncAction(async options => {
    setErrorCode(null);
    const result = await transfer.importArchive(archive, options);
    if (result.errorCode) {
      showFailure(result.errorCode);
      return;
    }
    close();
    onImported?.();
    const { projects } = result;
    if (archive.kind === 'backup') {
      showNotice(`Restored ${formatCount(projects.length, 'project')}`);
    } else {
      // The project keeps its date, so it may be far down the list.
      showNotice(`Imported “${projects[0].name}”`, {
        label: 'Open',
        onPress: () =>
          navigation.navigate(ROUTES.editor, { projectId: projects[0].id }),
      });
    }
  });

  function confirm(options) {
    const newProjectCount = transfer.countLimitedProjects(archive, options);
    if (newProjectCount === 0) {
      runImport(options);
    } else {
      runWithAccess('newProject', () => runImport(options), {
        newProjectCount,
      });
    }
  }

  return {
    archive,
    errorCode,
    isOpening,
    isImporting,
    pickFile,
    confirm,
    close,
  };
}
