import { chromium } from 'playwright-core';
import { servePreview } from '../../dev/preview/servePreview';
import { requireChromium } from '../../scripts/prerequisites';
import { buildPreviewOnce } from './buildPreviewOnce';

/** Serves the preview on an ephemeral loopback port and launches Chromium. */
export async function startBrowser() {
  const directory = await buildPreviewOnce();
  const browser = await chromium.launch({
    executablePath: requireChromium(),
    // Software WebGL draws the 3D view on machines without a GPU.
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
  const server = await servePreview({ directory, port: 0 });
  return {
    browser,
    origin: server.origin,
    async stop() {
      await browser.close();
      server.stop();
    },
  };
}
