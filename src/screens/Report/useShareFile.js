import { showError, showNotice } from '../../components/messages';
import { useServices } from '../../hooks/useServices';
import { createSafeFileName } from '../../utils/createSafeFileName';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png' };

/**
 * Returns `shareFile({ createFile, title, extension })`, which shares a copy of
 * the file that `createFile()` resolves to under the name `title`. It tells the
 * user about a cancellation or a failure, and resolves to whether it was shared.
 */
export function useShareFile() {
  const { files, share } = useServices();

  return async ({ createFile, title, extension }) => {
    try {
      const uri = files.createTemporaryPath(
        createSafeFileName(title, extension),
      );
      await files.copyFile(await createFile(), uri);
      const mimeType = MIME_TYPES[extension];
      const isShared = await share.shareFile({ uri, mimeType, title });
      if (!isShared) {
        showNotice('Sharing canceled');
      }
      return isShared;
    } catch {
      showError(
        "Couldn't share the file. Check the device's free space and try again.",
      );
      return false;
    }
  };
}
