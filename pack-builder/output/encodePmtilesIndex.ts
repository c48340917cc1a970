import { PbfWriter } from 'pbf';
import { Compression, type Entry, type TileType } from 'pmtiles';

import { normalizeSignedAngleDeg } from '../../src/domain/geodesy/angles';
import { type BoundingBox, computeLongitudeSpanDeg } from '../../src/domain/geodesy/boundingBox';

// The layout is that of the PMTiles v3 specification. The `pmtiles` package only reads it.

const MAGIC_AND_VERSION = 'PMTiles\u0003';
const HEADER_LENGTH = 127;
/** The header and the root directory must fit into 16,384 bytes, and an entry takes at most 16. */
const MAX_ROOT_ENTRY_COUNT = 1000;
const COORDINATE_SCALE = 1e7;

export interface ArchiveDescription {
  readonly bounds: BoundingBox;
  readonly maxZoom: number;
  readonly tileType: TileType;
  readonly tileCompression: Compression;
  readonly metadata: unknown;
}

function encodeDirectory(entries: readonly Entry[]): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) => writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) writer.writeVarint(runLength);
  for (const { length } of entries) writer.writeVarint(length);
  for (const { offset } of entries) writer.writeVarint(offset + 1);
  return writer.finish();
}

function encodeDirectories(entries: readonly Entry[]): { root: Uint8Array; leaves: Uint8Array } {
  if (entries.length <= MAX_ROOT_ENTRY_COUNT) return { root: encodeDirectory(entries), leaves: new Uint8Array() };

  const leafEntryCount = Math.max(MAX_ROOT_ENTRY_COUNT, Math.ceil(entries.length / MAX_ROOT_ENTRY_COUNT));
  const rootEntries: Entry[] = [];
  const leaves: Uint8Array[] = [];
  let offset = 0;
  entries.forEach(({ tileId }, index) => {
    if (index % leafEntryCount !== 0) return;
    const leaf = encodeDirectory(entries.slice(index, index + leafEntryCount));
    // A run length of 0 marks a reference to a leaf directory.
    rootEntries.push({ tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  });
  return { root: encodeDirectory(rootEntries), leaves: Buffer.concat(leaves) };
}

function encodeCoordinates(...anglesDeg: number[]): Buffer {
  return Buffer.from(Int32Array.from(anglesDeg, (angleDeg) => Math.round(angleDeg * COORDINATE_SCALE)).buffer);
}

/** Returns all that precedes the tile data: the header, the root directory, the metadata and the leaf directories. */
export function encodePmtilesIndex(
  description: ArchiveDescription,
  entries: readonly Entry[],
  tileDataLength: number,
): Buffer {
  const { bounds, maxZoom, tileType, tileCompression } = description;
  const { root, leaves } = encodeDirectories(entries);
  const metadata = Buffer.from(JSON.stringify(description.metadata));

  const sectionRanges: number[] = [];
  let offset = HEADER_LENGTH;
  for (const length of [root.length, metadata.length, leaves.length, tileDataLength]) {
    sectionRanges.push(offset, length);
    offset += length;
  }
  const tileCounts = [entries.length, entries.length, new Set(entries.map((entry) => entry.offset)).size];
  const [isClustered, minZoom] = [1, 0];
  const centerLon = normalizeSignedAngleDeg(bounds.west + computeLongitudeSpanDeg(bounds) / 2);

  return Buffer.concat([
    Buffer.from(MAGIC_AND_VERSION),
    Buffer.from(BigUint64Array.from([...sectionRanges, ...tileCounts], BigInt).buffer),
    Uint8Array.of(isClustered, Compression.None, tileCompression, tileType, minZoom, maxZoom),
    encodeCoordinates(bounds.west, bounds.south, bounds.east, bounds.north),
    Uint8Array.of(minZoom),
    encodeCoordinates(centerLon, (bounds.south + bounds.north) / 2),
    root,
    metadata,
    leaves,
  ]);
}
