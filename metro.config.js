const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ignoredDirectories = ['server', 'screenshots', 'test-results', 'dist'];
const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these two variables, so a change must invalidate the transform cache.
  cacheVersion: `${process.env.TIEMLOC_API_URL}|${process.env.TIEMLOC_SENTRY_DSN}`,
  resolver: {
    blockList: ignoredDirectories.map(name => new RegExp(`^${escapeRegExp(path.join(__dirname, name) + path.sep)}`)),
  },
});
