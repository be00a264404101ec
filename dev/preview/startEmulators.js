const { spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');
const {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
} = require('../../scripts/emulators');
const { requireFirebaseCli } = require('../../scripts/prerequisites');

const DATA_DIRECTORY = '.dev-data';
const READY_MESSAGE = 'All emulators ready';

/**
 * Starts the emulators with the accounts of the previous run. `ready` rejects
 * if they exit first. `stop` makes them export their data and exit.
 */
function startEmulators() {
  requireFirebaseCli();
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      ...EMULATOR_ARGUMENTS,
      `--import=${DATA_DIRECTORY}`,
      '--export-on-exit',
    ],
    // Detached, so that Ctrl-C arrives once: a second signal skips the export.
    {
      env: EMULATOR_ENVIRONMENT,
      detached: true,
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  const exited = once(child, 'close');
  const ready = new Promise((resolve, reject) => {
    let errorLine = 'see firebase-debug.log';
    readline.createInterface({ input: child.stdout }).on('line', line => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      } else if (line.includes('Error:')) {
        errorLine = line;
      }
    });
    exited.then(() =>
      reject(new Error(`The Firebase emulators did not start: ${errorLine}`)),
    );
  });
  return {
    ready,
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

module.exports = { startEmulators };
