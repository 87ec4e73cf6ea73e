const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro would otherwise crawl and watch these directories, which hold no app code.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\](\.venv|\.mypy_cache|bench[/\\]node_modules)([/\\]|$)/,
    ].flat(),
  },
});
