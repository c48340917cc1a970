import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import type { SourceOptions } from '../../pack-builder/sources/locateSource';

/** Fictional rows in the publishers' formats. */
export const OURAIRPORTS_TABLES = {
  airports: [
    'id,ident,type,name,latitude_deg,longitude_deg,elevation_ft,iso_country,municipality,icao_code,iata_code,gps_code,local_code',
    '1,XAAA,medium_airport,"Mesa ""North"", Régional",10.05,20.05,5885,NA,Mesa,XAAA,AAA,XAAA,AAA',
    '2,US-0001,heliport,Clinic Heliport,10.06,20.06,,US,,,,,42XX',
    '3,XCLO,closed,Former Field,10.07,20.07,100,US,,,,,',
    '4,XFAR,small_airport,Distant Strip,50,50,100,US,,,,,',
  ].join('\n'),
  runways: [
    'airport_ref,length_ft,width_ft,surface,lighted,closed,le_ident,he_ident,le_heading_degT',
    '1,2000,0,TURF-G,0,0,10,28,',
    '1,9000,150,CON,1,1,04,22,40',
    '1,7001,75,ASP,1,0,17R,35L,178.2',
  ].join('\n'),
  'airport-frequencies': 'airport_ref,type,description,frequency_mhz\n1,TWR,TWR,118.9',
  navaids:
    'ident,name,type,frequency_khz,latitude_deg,longitude_deg,elevation_ft,iso_country\nMSA,Mesa,VOR-DME,112500,10.04,20.04,,NA',
};

/** Places each text at its column, counted from 1. */
export function createFixedWidthLine(length: number, textsByColumn: Readonly<Record<number, string>>): string {
  return Object.entries(textsByColumn)
    .reduce((line, [column, text]) => line.padEnd(Number(column) - 1) + text, '')
    .padEnd(length);
}

/** `samples` are row-major from the north-west corner. */
export function encodeHgt(samples: readonly number[]): Buffer {
  return Buffer.from(Int16Array.from(samples).buffer).swap16();
}

/** Creates a directory with the given files, which is deleted after the current test. */
export async function createTemporaryDirectory(
  files: Readonly<Record<string, string | Uint8Array>> = {},
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hoverline-packs-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  return directory;
}

export function createOfflineSourceOptions(sourceDirectory: string, cacheDirectory: string): SourceOptions {
  return {
    sourceDirectory,
    cacheDirectory,
    buildDate: '2027-01-10',
    resolveDownloadUrl: () => null,
    reportProgress: () => undefined,
  };
}

/** Redirects every publisher's URL to `/<file name>` on a loopback server, which is closed after the current test. */
export async function createLoopbackSourceOptions(handleRequest: RequestListener): Promise<SourceOptions> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return {
    ...createOfflineSourceOptions(await createTemporaryDirectory(), await createTemporaryDirectory()),
    resolveDownloadUrl: (publisherUrl) => `http://127.0.0.1:${port}/${path.posix.basename(publisherUrl)}`,
  };
}
