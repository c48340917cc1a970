const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The browser preview loads Skia as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.cache[/\\]/].flat();

module.exports = config;
