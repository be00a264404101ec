const net = require('node:net');
const { emulators } = require('../firebase.dev.json');

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const EMULATOR_ARGUMENTS = [
  '--only',
  EMULATOR_NAMES.join(','),
  '--config',
  'firebase.dev.json',
  '--project',
  'demo-seamline',
];

const EMULATOR_ENVIRONMENT = {
  ...process.env,
  // Keeps the Admin SDK from probing for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
};

function isPortOpen({ host, port }) {
  return new Promise(resolve => {
    const socket = net.connect(port, host);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

async function areEmulatorsRunning() {
  const results = await Promise.all(
    EMULATOR_NAMES.map(name => isPortOpen(emulators[name])),
  );
  return results.every(Boolean);
}

module.exports = {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  areEmulatorsRunning,
};
