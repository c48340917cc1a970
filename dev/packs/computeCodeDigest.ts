import { createHash } from 'node:crypto';

import { build } from 'esbuild';

const DIGEST_LENGTH = 16;

/** Returns a cache key that changes with the code reachable from `entryPath`, but not with comments or unused exports. */
export async function computeCodeDigest(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  const hash = createHash('sha256');
  for (const { contents } of outputFiles) hash.update(contents);
  return hash.digest('hex').slice(0, DIGEST_LENGTH);
}
