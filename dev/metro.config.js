const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/[\\/](\.venv|\.mypy_cache|screenshots|test-results)[\\/]/);

module.exports = config;
