import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { shadows, spacing } from '../../src/constants/theme';

// Loaded from the preview server on first use, so pdf.js stays out of the bundle.
const VIEWER_URL = '/pdf/viewer.mjs';
const WORKER_URL = '/pdf/worker.mjs';
const OVERSAMPLING_FACTOR = 2;
const PAGES_STYLE = { display: 'grid', gap: spacing.md };

/** Draws one page. Its text becomes the canvas's fallback content, for tests. */
async function drawPage(page, widthPx) {
  const scale = widthPx / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.setAttribute('role', 'img');
  canvas.setAttribute('aria-label', `PDF page ${page.pageNumber}`);
  Object.assign(canvas.style, { width: '100%', ...shadows.card });
  await page.render({ canvasContext: canvas.getContext('2d'), viewport })
    .promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => item.str + (item.hasEOL ? ' ' : ''))
    .join('');
  return canvas;
}

async function drawPages(bytes, container, signal) {
  const pdfjs = await import(VIEWER_URL);
  pdfjs.GlobalWorkerOptions.workerSrc = WORKER_URL;
  const pdf = await pdfjs.getDocument({ data: bytes.slice() }).promise;
  const widthPx = container.clientWidth * OVERSAMPLING_FACTOR;
  const canvases = [];
  while (canvases.length < pdf.numPages && !signal.aborted) {
    const page = await pdf.getPage(canvases.length + 1);
    canvases.push(await drawPage(page, widthPx));
  }
  await pdf.destroy();
  return canvases;
}

/** Returns the stand-in for src/services/PdfView, which shows the file's real pages. */
export function createPdfView(files) {
  return function PdfView({ uri, onError, style }) {
    const containerRef = useRef(null);

    useEffect(() => {
      const container = containerRef.current;
      const controller = new AbortController();
      const { signal } = controller;
      files
        .readBytes(uri)
        .then(bytes => drawPages(bytes, container, signal))
        .then(pages => !signal.aborted && container.replaceChildren(...pages))
        .catch(error => !signal.aborted && onError(error));
      return () => controller.abort();
    }, [uri, onError]);

    return (
      <ScrollView style={style}>
        <div ref={containerRef} style={PAGES_STYLE} />
      </ScrollView>
    );
  };
}
