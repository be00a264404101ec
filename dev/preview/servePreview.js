const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const { handlePdfRequest } = require('./handlePdfRequest');

const HOST = '127.0.0.1';
const FILES_BY_URL = new Map([
  ['/', { name: 'index.html', type: 'text/html' }],
  ['/phone.html', { name: 'phone.html', type: 'text/html' }],
  ['/app.js', { name: 'app.js', type: 'text/javascript' }],
  ['/app.js.map', { name: 'app.js.map', type: 'application/json' }],
]);

/**
 * Serves the build in `directory` and the PDF stand-in on loopback. `rebuild` is
 * awaited before each load of the phone's page. Resolves to `{ origin, stop }`.
 */
async function servePreview({ directory, port, rebuild }) {
  async function handleFileRequest({ url }, response) {
    const file = FILES_BY_URL.get(url);
    if (!file) {
      response.writeHead(404).end();
      return;
    }
    try {
      if (url === '/phone.html') {
        await rebuild?.();
      }
      const contents = await fs.readFile(path.join(directory, file.name));
      response.writeHead(200, { 'Content-Type': file.type }).end(contents);
    } catch (error) {
      response
        .writeHead(500, { 'Content-Type': 'text/plain' })
        .end(error.message);
    }
  }

  const server = http.createServer((request, response) => {
    const handleRequest = request.url.startsWith('/pdf')
      ? handlePdfRequest
      : handleFileRequest;
    handleRequest(request, response);
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    origin: `http://${HOST}:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { servePreview };
