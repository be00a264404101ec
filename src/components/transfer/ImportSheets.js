import ConfirmSheet from '../ConfirmSheet';
import ImportPreviewSheet from './ImportPreviewSheet';
import ProgressSheet from './ProgressSheet';
import { TRANSFER_ERROR_MESSAGES } from './transferMessages';

/** Shows the current step of `flow`, the result of `useArchiveImport`. */
export default function ImportSheets({ flow }) {
  const { archive, errorCode, isImporting } = flow;
  const errorMessage = TRANSFER_ERROR_MESSAGES[errorCode];
  if (!archive) {
    return (
      <ConfirmSheet
        isVisible={Boolean(errorMessage)}
        title="Can't open this file"
        message={errorMessage}
        confirmLabel="Choose another file"
        isDestructive={false}
        onConfirm={flow.pickFile}
        onClose={flow.close}
      />
    );
  }
  return (
    <>
      <ImportPreviewSheet
        archive={archive}
        isVisible={!isImporting}
        errorMessage={errorMessage}
        onConfirm={flow.confirm}
        onClose={flow.close}
      />
      {isImporting && (
        <ProgressSheet
          title={archive.kind === 'backup' ? 'Restoring' : 'Importing'}
        />
      )}
    </>
  );
}
