const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** As Metro does, load these from source: the worklets plugin cannot transform their CommonJS builds. */
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', 'react-native-reorderable-list'];

function selectSourceEntry(manifest) {
  return SOURCE_PACKAGES.includes(manifest.name) ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    packageFilter: selectSourceEntry,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWorklets(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
