// The server half of the PDF stand-in.
const fs = require('node:fs/promises');
const { json } = require('node:stream/consumers');
const { chromium } = require('playwright-core');
const { requireChromium } = require('../../scripts/prerequisites');

const POINTS_PER_INCH = 72;
const VIEWER_MODULES = new Map([
  ['/pdf/viewer.mjs', 'pdfjs-dist/legacy/build/pdf.min.mjs'],
  ['/pdf/worker.mjs', 'pdfjs-dist/legacy/build/pdf.worker.min.mjs'],
]);

/** Resolves to the bytes of `html` printed edge to edge, with no script or network. */
async function printHtml({ html, widthPt, heightPt }) {
  const browser = await chromium.launch({
    executablePath: requireChromium(),
    handleSIGINT: false,
  });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function createReply(request) {
  // A page of another origin cannot send JSON without a preflight, which gets 404.
  const isPrintRequest =
    request.method === 'POST' &&
    request.headers['content-type'] === 'application/json';
  if (isPrintRequest) {
    const body = await printHtml(await json(request));
    return { status: 200, type: 'application/pdf', body };
  }
  if (VIEWER_MODULES.has(request.url)) {
    const modulePath = require.resolve(VIEWER_MODULES.get(request.url));
    const body = await fs.readFile(modulePath);
    return { status: 200, type: 'text/javascript', body };
  }
  return { status: 404, type: 'text/plain', body: 'Not found' };
}

/** Handles every URL that starts with /pdf: printing, and the viewer's modules. */
async function handlePdfRequest(request, response) {
  const { status, type, body } = await createReply(request).catch(error => ({
    status: 500,
    type: 'text/plain',
    body: error.message,
  }));
  response.writeHead(status, { 'Content-Type': type }).end(body);
}

module.exports = { handlePdfRequest, printHtml };
