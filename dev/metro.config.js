const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const GENERATED_FILES = /^(?!.*[/\\]node_modules[/\\]).*[/\\](\.cache[/\\]packs|build[/\\]emulators)[/\\]/;

const config = getDefaultConfig(__dirname);
config.watchFolders = [REPOSITORY_ROOT];
// The browser preview loads Skia as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, GENERATED_FILES].flat();

module.exports = config;
