import { beforeAll, describe, expect, it } from 'vitest';

import type { PackKind } from '../../src/domain/packs/dataPack';
import { type PackFiles, WORKLOADS } from './hermesParity.workload';
import { runOnHermes } from './runOnHermes';
import { readDeviceFiles } from './storedFormats/storedFormatFixtures';

const IS_HERMES_AVAILABLE = process.arch === 'x64';
/** The two engines' trigonometric functions differ in the last bits. */
const ABSOLUTE_TOLERANCE = 1e-7;
const RELATIVE_TOLERANCE = 1e-13;

function compareNumbers(first: unknown, second: unknown): boolean | undefined {
  if (typeof first !== 'number' || typeof second !== 'number') return undefined;
  return Math.abs(first - second) <= ABSOLUTE_TOLERANCE + RELATIVE_TOLERANCE * Math.abs(first);
}

function readPackFile(kind: PackKind): Uint8Array {
  const [, bytes] = [...readDeviceFiles()].find(([path]) => path.includes(`/packs/files/islet/${kind}/`));
  return bytes;
}

expect.addEqualityTesters([compareNumbers]);

if (!IS_HERMES_AVAILABLE) {
  process.stderr.write(`Skipping the Hermes comparison: hermes-engine-cli has no VM for ${process.arch}.\n`);
}

describe.runIf(IS_HERMES_AVAILABLE)('the Hermes VM', () => {
  const packFiles: PackFiles = {
    map: readPackFile('map'),
    elevation: readPackFile('elevation'),
    navdb: readPackFile('navdb'),
  };
  let hermesAnswers: Record<string, unknown>;

  beforeAll(async () => {
    hermesAnswers = await runOnHermes('dev/testing/hermesParity.workload.ts', packFiles);
  });

  it.each(Object.entries(WORKLOADS))('gives the same answers as Node for %s', async (subject, runWorkload) => {
    const nodeAnswer: unknown = JSON.parse(JSON.stringify(await runWorkload(packFiles)));

    expect(hermesAnswers[subject]).toEqual(nodeAnswer);
  });
});
