import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

const LOCAL_FILE_NAME = 'picked-document';

async function pickOrCancel() {
  try {
    // No type filter: mail apps change both the extension and the MIME type.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  /** Resolves to the URI of a temporary copy, or to null when the user cancels. */
  async pickDocument() {
    const document = await pickOrCancel();
    if (!document) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: LOCAL_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return copy.localUri;
  },
};
