import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';

import { readBuiltNetworks } from './airways/airwayStore';
import { AIRWAY_NETWORK_IDS } from './airways/buildAirwayNetworks';
import { publishAirwayNetworks } from './airways/publishAirwayNetworks';
import { DEFAULT_STORE_DIRECTORY, reportCommandError } from './commandOptions';
import { readBuiltRegions } from './output/packStore';
import { publishRegions } from './output/publishRegions';
import { createConsoleProgressReporter } from './progressReporter';
import { listRegionDefinitions } from './regionDefinitions';

async function runPublishCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { bucket: { type: 'string' }, store: { type: 'string', default: DEFAULT_STORE_DIRECTORY } },
  });
  if (!values.bucket) throw new Error('Usage: npm run packs:publish -- --bucket <name> [--store <directory>]');

  // The store can also hold regions that exist only for development.
  const regionIds = listRegionDefinitions().map(({ id }) => id);
  const regions = (await readBuiltRegions(values.store)).filter(({ id }) => regionIds.includes(id));
  const networks = (await readBuiltNetworks(values.store)).filter(({ id }) => AIRWAY_NETWORK_IDS.includes(id));
  const builtIds = [...regions, ...networks].map(({ id }) => id);
  if (builtIds.length === 0) throw new Error(`${values.store} has no built region: run npm run packs:build first`);

  const reportProgress = createConsoleProgressReporter(values.bucket);
  const bucket = getStorage(initializeApp()).bucket(values.bucket);
  await publishRegions(values.store, regions, bucket, reportProgress);
  await publishAirwayNetworks(values.store, networks, bucket);
  reportProgress(`published ${builtIds.join(', ')}`);
}

runPublishCommand().catch(reportCommandError);
