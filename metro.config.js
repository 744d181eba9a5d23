const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { assertReleaseApiUrl } = require('./scripts/assertReleaseApiUrl');

const ignoredDirectories = ['server', 'screenshots', 'test-results', 'dist'];
const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // Babel inlines these two variables, so a change must invalidate the transform cache.
  cacheVersion: `${process.env.TIEMLOC_API_URL}|${process.env.TIEMLOC_SENTRY_DSN}`,
  resolver: {
    blockList: ignoredDirectories.map(name => new RegExp(`^${escapeRegExp(path.join(__dirname, name) + path.sep)}`)),
  },
  transformer: {
    // Metro calls this before it builds a bundle, so the assertion covers both Gradle and Xcode.
    getTransformOptions(entryFiles, options, getDependencies) {
      const isPhoneRelease = !options.dev && options.platform !== 'web';
      if (isPhoneRelease) {
        assertReleaseApiUrl(process.env.TIEMLOC_API_URL);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});

// Adds the debug ID that links a crash to its source map, and leaves out Sentry's browser and server features.
module.exports = withSentryConfig(config);
