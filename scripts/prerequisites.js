const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findExecutable(command) {
  return process.env.PATH.split(path.delimiter)
    .map(directory => path.join(directory, command))
    .find(fs.existsSync);
}

/** Returns the path of Chromium, or throws a one-line error. */
function requireChromium() {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    ...CHROMIUM_COMMANDS.map(findExecutable),
    MACOS_CHROME_PATH,
  ].find(candidate => candidate && fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium was not found: install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Throws a one-line error unless the Firebase emulators can start. */
function requireFirebaseCli() {
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI was not found: run `npm install -g firebase-tools@14`.',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java was not found: the Firestore emulator needs Java 17 or later.',
    );
  }
}

module.exports = { requireChromium, requireFirebaseCli };
