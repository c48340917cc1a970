import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

import { omitUnusedModules } from './omitUnusedModules';

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES_PATH = path.resolve(
  'node_modules/hermes-engine-cli',
  HERMES_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermes',
);
/** Syntax that this VM lacks or implements incompletely. */
const LOWERED_FEATURES = [
  'transform-classes',
  'transform-block-scoping',
  'transform-arrow-functions',
  'transform-unicode-property-regex',
];
const MAX_OUTPUT_BYTES = 256 * 1024 ** 2;

function createEntrySource(modulePath: string): string {
  return `
    import ${JSON.stringify(path.resolve('dev/testing/hermesGlobals.ts'))};
    import runWorkload from ${JSON.stringify(path.resolve(modulePath))};

    const input = {};
    for (const [name, text] of Object.entries(LATIN1_INPUT)) {
      input[name] = new Uint8Array(text.length);
      for (let index = 0; index < text.length; index += 1) input[name][index] = text.charCodeAt(index);
    }
    Promise.resolve(input).then(runWorkload).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ error: String(error.stack) })),
    );`;
}

async function bundleForHermes(modulePath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: createEntrySource(modulePath), resolveDir: process.cwd() },
    bundle: true,
    write: false,
    target: 'es2016',
    platform: 'neutral',
    mainFields: ['browser', 'module', 'main'],
    // FlexSearch imports this Node module dynamically, for workers that are never started here.
    external: ['worker_threads'],
    supported: { 'dynamic-import': false },
    jsx: 'automatic',
    define: { 'process.env.NODE_ENV': '"production"' },
    plugins: [omitUnusedModules],
    logLevel: 'error',
  });
  const lowered = await transformAsync(outputFiles.map(({ text }) => text).join(''), {
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [['@babel/preset-env', { targets: { node: '20' }, modules: false, include: LOWERED_FEATURES }]],
  });
  if (!lowered?.code) throw new Error(`Babel produced no code for ${modulePath}`);
  return lowered.code;
}

/** Calls the default export of `modulePath` on the Hermes VM, with `input`, and returns its result through JSON. */
export async function runOnHermes<Result>(
  modulePath: string,
  input: Readonly<Record<string, Uint8Array>> = {},
): Promise<Result> {
  const latin1Input = Object.fromEntries(
    Object.entries(input).map(([name, bytes]) => [name, Buffer.from(bytes).toString('latin1')]),
  );
  const directory = await mkdtemp(path.join(tmpdir(), 'hoverline-hermes-'));
  try {
    const scriptPath = path.join(directory, 'script.js');
    await writeFile(
      scriptPath,
      `var LATIN1_INPUT = ${JSON.stringify(latin1Input)};\n${await bundleForHermes(modulePath)}`,
    );
    const { stdout } = await promisify(execFile)(HERMES_PATH, ['-O', '-w', scriptPath], {
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    const output = JSON.parse(stdout) as { result: Result } | { error: string };
    if ('error' in output) throw new Error(`${modulePath} failed on Hermes: ${output.error}`);
    return output.result;
  } finally {
    await rm(directory, { recursive: true });
  }
}
