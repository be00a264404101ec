import { createFakeReportServices } from '../createFakeReportServices';
import { createPdfView } from './createPdfView';

async function printToBytes(job) {
  const response = await fetch('/pdf', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(job),
  });
  if (!response.ok) {
    throw new Error(`POST /pdf failed: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Prints with the preview server's Chromium, and captures with view-shot's web build. */
export function createBrowserReportServices(files) {
  return createFakeReportServices({
    files,
    printToBytes,
    PdfView: createPdfView(files),
    async captureToBytes(viewRef) {
      const { captureRef } = await import('react-native-view-shot');
      return files.readBytes(await captureRef(viewRef, { result: 'data-uri' }));
    },
  });
}
