// CommonJS, because the native release builds also run it under plain Node.

const REQUIRED_PATHS = [
  ['firebase', 'apiKey'],
  ['firebase', 'projectId'],
  ['firebase', 'appId'],
  ['sentry', 'dsn'],
];

function assertReleaseConfig(config) {
  const missingNames = REQUIRED_PATHS.filter(
    ([section, key]) => !config[section]?.[key],
  ).map(path => path.join('.'));
  if (missingNames.length > 0) {
    throw new Error(
      `release.config.json has no value for ${missingNames.join(', ')}. See docs/release.md.`,
    );
  }
}

module.exports = { assertReleaseConfig };
