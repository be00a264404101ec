/** Records each shared file as `{ fileName, mimeType, title, bytes }` and passes it to `onShare`. */
export function createFakeShare({ files, onShare = () => {} }) {
  const sharedFiles = [];
  let outcome = 'shared';

  return {
    async shareFile({ uri, mimeType, title }) {
      if (outcome === 'failed') {
        throw new Error('Share.open failed');
      }
      if (outcome === 'dismissed') {
        return false;
      }
      const fileName = uri.slice(uri.lastIndexOf('/') + 1);
      const bytes = await files.readBytes(uri);
      sharedFiles.push({ fileName, mimeType, title, bytes });
      onShare({ fileName, mimeType, bytes });
      return true;
    },
    controls: {
      listSharedFiles: () => sharedFiles,
      /** `value` is 'shared', 'dismissed' or 'failed'. */
      setOutcome(value) {
        outcome = value;
      },
    },
  };
}
