// `npm run dev`: the Firebase emulators and the browser preview, until Ctrl-C.
const esbuild = require('esbuild');
const { areEmulatorsRunning } = require('../../scripts/emulators');
const { runScript } = require('../../scripts/runScript');
const { createBuildOptions } = require('./createBuildOptions');
const { createDevLogins } = require('./createDevLogins');
const { startEmulators } = require('./startEmulators');

const HOST = '127.0.0.1';
// The browser stores projects per origin, so the port is the same on every run.
const PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const OUTPUT_DIRECTORY = '.cache/preview';

const stopRequested = new Promise(resolve => {
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
    process.on(signal, resolve),
  );
});

async function servePreview(context, emulators) {
  await Promise.all([
    emulators?.ready,
    context.serve({ host: HOST, port: PORT }).then(() => context.rebuild()),
  ]);
  const logins = await createDevLogins();
  console.log(`\nSeamline is running at http://${HOST}:${PORT}\n`);
  logins.forEach(({ email, password }) =>
    console.log(`  Sign in as ${email} with ${password}`),
  );
  console.log('\nReload the page to rebuild. Press Ctrl-C to stop.');
  await (emulators?.exited ?? stopRequested);
}

runScript(async () => {
  console.log('Starting the Firebase emulators and building the preview…');
  const emulators = (await areEmulatorsRunning()) ? null : startEmulators();
  const context = await esbuild.context({
    ...createBuildOptions({ outputDirectory: OUTPUT_DIRECTORY }),
    sourcemap: true,
  });
  try {
    await Promise.race([servePreview(context, emulators), stopRequested]);
  } finally {
    await Promise.all([emulators?.stop(), esbuild.stop()]);
  }
});
