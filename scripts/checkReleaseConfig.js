// Gradle and Xcode run this before they bundle a release.
const releaseConfig = require('../release.config.json');
const { assertReleaseConfig } = require('../src/utils/assertReleaseConfig');
const { runScript } = require('./runScript');

runScript(() => assertReleaseConfig(releaseConfig));
