// Builds both release bundles as Gradle and Xcode would, and checks them.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const devLogins = require('../dev/devLogins.json');
const { dependencies } = require('../package.json');
const { runScript } = require('./runScript');

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 10_000_000;
const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'bundles');
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEV_MODULE_PATTERN = /^(bench|dev|e2e|test)\/|\.(fake|test)\.js$/;
const DEV_STRINGS = [
  'demo-seamline',
  ...devLogins.flatMap(({ email, password }) => [email, password]),
];

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runNodeModule(moduleName, commandArguments) {
  return runCommand(process.execPath, [
    path.join(PROJECT_ROOT, 'node_modules', moduleName),
    ...commandArguments,
  ]);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runNodeModule('react-native/cli.js', [
    'bundle',
    ...['--platform', platform],
    ...['--dev', 'false'],
    // The native builds leave minification to hermesc.
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  return bundlePath;
}

function assertNoDevCode(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll('\\', '/'),
  );
  if (!modulePaths.includes('src/App.js')) {
    throw new Error(`${bundlePath}.map does not list src/App.js.`);
  }
  const code = fs.readFileSync(bundlePath, 'utf8');
  const findings = [
    ...modulePaths.filter(modulePath => DEV_MODULE_PATTERN.test(modulePath)),
    ...DEV_STRINGS.filter(text => code.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains ${findings.join(', ')}.`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // The compiler is React Native's dependency, so its version matches the engine.
  const compilerManifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [path.dirname(require.resolve('react-native/package.json'))],
  });
  const hermescPath = path.join(
    path.dirname(compilerManifestPath),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  runCommand(hermescPath, [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return fs.statSync(bytecodePath).size;
}

function listLinkedPackageNames(platform) {
  const runAutolinking = (command, platformName) =>
    JSON.parse(
      runNodeModule('expo/bin/autolinking', [
        ...[command, '--json', '--platform', platformName],
      ]),
    );
  const reactNativeConfig = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...modules.map(expoModule => expoModule.packageName),
  ];
}

/** Returns the number of dependencies that have native code for `platform`. */
function assertAutolinking(platform) {
  const linkedNames = listLinkedPackageNames(platform);
  const nativeNames = Object.keys(dependencies).filter(name =>
    fs.existsSync(path.join(PROJECT_ROOT, 'node_modules', name, platform)),
  );
  const unlinkedNames = nativeNames.filter(name => !linkedNames.includes(name));
  if (unlinkedNames.length > 0) {
    throw new Error(`Not linked on ${platform}: ${unlinkedNames.join(', ')}.`);
  }
  return nativeNames.length;
}

runScript(() => {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of PLATFORMS) {
    const linkedCount = assertAutolinking(platform);
    const bundlePath = buildBundle(platform);
    assertNoDevCode(bundlePath);
    const bytecodeBytes = compileBytecode(bundlePath);
    if (bytecodeBytes > MAX_BYTECODE_BYTES) {
      throw new Error(
        `The ${platform} bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
      );
    }
    console.log(
      `${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode, no dev code, ${linkedCount} native packages linked`,
    );
  }
});
