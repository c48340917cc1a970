import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildFunctionsBundle, PRODUCTION_FUNCTIONS_PATHS } from './functionsBundle';

const APP_OUTPUT_DIRECTORY = 'build/app';
const PLATFORMS = ['android', 'ios'];
const PREBUILD_INPUT_PATHS = ['package.json', 'app.config.ts', 'tsconfig.json', 'assets', 'src/config'];

function runExpoCommand(cliArguments: readonly string[], workingDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function assertNoDevModule(bundleName: string, modulePaths: readonly string[]): void {
  const devModulePaths = modulePaths.filter((modulePath) => /^\/?dev\//.test(modulePath));
  if (devModulePaths.length > 0) throw new Error(`The ${bundleName} bundle contains ${devModulePaths.join(', ')}`);
  console.log(`The ${bundleName} bundle has ${modulePaths.length} modules, none from dev/.`);
}

function listBundledModules(platform: string): string[] {
  const directory = path.join(APP_OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (sourceMapName === undefined) throw new Error(`${directory} contains no source map`);
  return (JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')) as { sources: string[] }).sources;
}

function exportAppBundles(): void {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpoCommand(['export', '--source-maps', '--output-dir', APP_OUTPUT_DIRECTORY, ...bytecodeFlags]);
  for (const platform of PLATFORMS) assertNoDevModule(platform, listBundledModules(platform));
}

/** Runs the config plugins. Prebuild rewrites package.json, so it runs on a copy. */
function checkNativeProjects(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'hoverline-prebuild-'));
  try {
    for (const inputPath of PREBUILD_INPUT_PATHS)
      cpSync(inputPath, path.join(directory, inputPath), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    runExpoCommand(['prebuild', '--no-install'], directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

async function main(): Promise<void> {
  assertNoDevModule('functions', await buildFunctionsBundle(PRODUCTION_FUNCTIONS_PATHS));
  checkNativeProjects();
  exportAppBundles();
}

void main();
