import type { Plugin } from 'esbuild';

const NATIVE_PACKAGE = /^(react-native|@react-|expo|@expo|@gorhom|@shopify|lucide-react-native)/;
const USER_INTERFACE_PATH = /[\\/]src[\\/](features|components|hooks)[\\/]/;

/** Lets a workload use a feature's pure functions: it drops the components that the feature's index also exports. */
export const omitUnusedModules: Plugin = {
  name: 'omit-unused-modules',
  setup(build) {
    build.onResolve({ filter: NATIVE_PACKAGE }, ({ path }) => ({ path, external: true, sideEffects: false }));
    build.onResolve({ filter: /./ }, async ({ path, importer, kind, resolveDir }) => {
      if (!USER_INTERFACE_PATH.test(importer)) return undefined;
      // This call has no importer, so it does not return to this callback's resolution.
      return { ...(await build.resolve(path, { kind, resolveDir })), sideEffects: false };
    });
  },
};
