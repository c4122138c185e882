const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../metro.config');

// Debug builds request index.bundle; this server answers with the dev entry.
module.exports = mergeConfig(baseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^((?:https?:\/\/[^/]+)?)\/index\.(bundle|map)\b/,
        '$1/dev/phoneEntry.$2',
      ),
  },
});
