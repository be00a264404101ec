// `npm run dev`: the Firebase emulators and the browser preview, until Ctrl-C.
const esbuild = require('esbuild');
const { areEmulatorsRunning } = require('../../scripts/emulators');
const { runScript } = require('../../scripts/runScript');
const { createBuildOptions } = require('./createBuildOptions');
const { createDevLogins } = require('./createDevLogins');
const { servePreview } = require('./servePreview');
const { startEmulators } = require('./startEmulators');

// The browser stores projects per origin, so the port is the same on every run.
const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const OUTPUT_DIRECTORY = '.cache/preview';

const stopRequested = new Promise(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, resolve);
  }
});

function explainListenError(error) {
  throw error.code === 'EADDRINUSE'
    ? new Error(
        `Port ${PORT} is in use: stop the other preview or set PREVIEW_PORT.`,
      )
    : error;
}

/** Resolves when the emulators exit, or never if another process owns them. */
async function runPreview({ context, server, emulators }) {
  await Promise.all([emulators?.ready, context.rebuild()]);
  const logins = await createDevLogins();
  console.log(`\nSeamline is running at ${server.origin}\n`);
  for (const { email, password } of logins) {
    console.log(`  Sign in as ${email} with ${password}`);
  }
  console.log('\nReload the page to rebuild. Press Ctrl-C to stop.');
  await (emulators?.exited ?? stopRequested);
}

runScript(async () => {
  const context = await esbuild.context({
    ...createBuildOptions({ outputDirectory: OUTPUT_DIRECTORY }),
    sourcemap: true,
  });
  let server = null;
  let emulators = null;
  try {
    server = await servePreview({
      directory: OUTPUT_DIRECTORY,
      port: PORT,
      rebuild: context.rebuild,
    }).catch(explainListenError);
    emulators = (await areEmulatorsRunning()) ? null : startEmulators();
    console.log('Starting the Firebase emulators and building the preview…');
    await Promise.race([
      runPreview({ context, server, emulators }),
      stopRequested,
    ]);
  } finally {
    server?.stop();
    await Promise.all([emulators?.stop(), esbuild.stop()]);
  }
});
