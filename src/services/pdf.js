import { generatePDF } from 'react-native-html-to-pdf';

import { colors } from '../constants/theme';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

// Android times out by itself after 30 s. iOS never settles a failed page load.
const PRINT_TIMEOUT_MS = 45000;

export function createPdf() {
  // The native module holds one job: Android rejects a second one, and iOS
  // overwrites the first one's promise.
  let previousJob = Promise.resolve();

  return {
    /** Prints `html` edge to edge and resolves to a temporary file's URI. */
    async printHtml({ html, widthPt, heightPt }) {
      const job = previousJob.then(() =>
        rejectAfterTimeout(
          generatePDF({
            html,
            width: widthPt,
            height: heightPt,
            // The iOS defaults are a 10 pt inset, a beige page and no backgrounds.
            padding: 0,
            bgColor: colors.card,
            shouldPrintBackgrounds: true,
          }),
          PRINT_TIMEOUT_MS,
        ),
      );
      previousJob = job.catch(() => {});
      const { filePath } = await job;
      return `file://${filePath}`;
    },
  };
}
