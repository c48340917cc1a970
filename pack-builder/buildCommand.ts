import { parseArgs } from 'node:util';

import { AIRWAY_DIRECTORY } from '../src/formats/airways/airwayGraphFile';
import { buildAirwayNetworks } from './airways/buildAirwayNetworks';
import { buildRegion } from './buildRegion';
import { createSourceOptions, DEFAULT_STORE_DIRECTORY, reportCommandError } from './commandOptions';
import { getRegionDefinition, listRegionDefinitions } from './regionDefinitions';

async function runBuildCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      store: { type: 'string', default: DEFAULT_STORE_DIRECTORY },
      offline: { type: 'boolean', default: false },
    },
  });
  if (positionals.length === 0) {
    const targets = [...listRegionDefinitions().map(({ id }) => id), AIRWAY_DIRECTORY];
    throw new Error(`Usage: npm run packs:build -- <${targets.join('|')}>... [--store <directory>] [--offline]`);
  }

  for (const region of positionals.filter((target) => target !== AIRWAY_DIRECTORY).map(getRegionDefinition)) {
    const options = createSourceOptions(region.id, { isOffline: values.offline });
    const { packs } = await buildRegion(region, values.store, options);
    for (const { kind, version, sizeMb, expiresAt } of packs) {
      const expiry = expiresAt === null ? 'no expiry' : `valid until ${expiresAt.slice(0, 10)}`;
      options.reportProgress(`built ${kind}, version ${version}, ${sizeMb.toFixed(1)} MB, ${expiry}`);
    }
  }
  if (positionals.includes(AIRWAY_DIRECTORY)) {
    await buildAirwayNetworks(values.store, createSourceOptions(AIRWAY_DIRECTORY, { isOffline: values.offline }));
  }
}

runBuildCommand().catch(reportCommandError);
