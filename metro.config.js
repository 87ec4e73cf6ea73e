const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Metro would otherwise crawl and watch these directories, which hold no app code.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\](\.venv|\.mypy_cache)([/\\]|$)/,
      createDirectoryPattern('bench/node_modules'),
    ].flat(),
  },
});
