import { createFakePdf } from './pdf.fake';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

/** Builds the report's fakes on `files`. The browser passes real renderers. */
export function createFakeReportServices({
  files,
  printToBytes,
  captureToBytes = () => PNG_SIGNATURE,
  PdfView = () => null,
}) {
  return {
    pdf: createFakePdf({ files, printToBytes }),
    PdfView,
    viewCapture: {
      captureView: async viewRef =>
        files.controls.addCacheFile('view.png', await captureToBytes(viewRef)),
    },
  };
}
