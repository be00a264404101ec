/**
 * Picks the bytes queued by `controls.setNextDocument`. With none queued it
 * calls `promptForDocument`, which defaults to a cancel.
 */
export function createFakeDocumentPicker({
  files,
  promptForDocument = () => null,
}) {
  let nextDocument = null;

  return {
    async pickDocument() {
      const bytes = nextDocument ?? (await promptForDocument());
      nextDocument = null;
      return bytes ? files.controls.addCacheFile('picked', bytes) : null;
    },
    controls: {
      setNextDocument(bytes) {
        nextDocument = bytes;
      },
    },
  };
}
