const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

/** Without this, three is bundled twice: as CommonJS and as an ES module. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    moduleName === 'three' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );
}

// Sentry's wrapper stamps a debug id on each bundle and its source map.
module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } }),
  { includeWebReplay: false },
);
