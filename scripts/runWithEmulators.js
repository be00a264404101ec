// Usage: node scripts/runWithEmulators.js <command> [argument...]
// Reuses running emulators, or starts them for the duration of the command.
const { spawnSync } = require('node:child_process');
const {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  areEmulatorsRunning,
} = require('./emulators');
const { requireFirebaseCli } = require('./prerequisites');
const { runScript } = require('./runScript');

const quoteForShell = text => `'${text.replaceAll("'", "'\\''")}'`;

function wrapInEmulators(commandLine) {
  requireFirebaseCli();
  const script = commandLine.map(quoteForShell).join(' ');
  return ['firebase', 'emulators:exec', ...EMULATOR_ARGUMENTS, script];
}

runScript(async () => {
  const commandLine = process.argv.slice(2);
  const [command, ...commandArguments] = (await areEmulatorsRunning())
    ? commandLine
    : wrapInEmulators(commandLine);
  const { status } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
    env: EMULATOR_ENVIRONMENT,
  });
  process.exitCode = status ?? 1;
});
