import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { requireChromium } from '../../scripts/prerequisites';
import { buildPreviewOnce } from './buildPreviewOnce';

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

async function serveDirectory(directory) {
  const contentsByUrl = new Map(
    fs
      .readdirSync(directory)
      .map(name => [`/${name}`, fs.readFileSync(path.join(directory, name))]),
  );
  const server = http.createServer(({ url }, response) => {
    const contents = contentsByUrl.get(url);
    response.writeHead(contents ? 200 : 404, {
      'Content-Type': CONTENT_TYPES[path.extname(url)] ?? 'text/plain',
      'Cache-Control': 'max-age=3600',
    });
    response.end(contents);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Serves the preview on an ephemeral loopback port and launches Chromium. */
export async function startBrowser() {
  const directory = await buildPreviewOnce();
  const browser = await chromium.launch({
    executablePath: requireChromium(),
    // Software WebGL draws the 3D view on machines without a GPU.
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  });
  const server = await serveDirectory(directory);
  return {
    browser,
    origin: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
