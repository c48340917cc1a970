import type { ElevationReader } from './elevationReader';

/** Presents several packs as one. Where they overlap, the highest known sample applies. */
export function mergeElevationReaders(readers: readonly ElevationReader[]): ElevationReader {
  return {
    coverage: readers.flatMap(({ coverage }) => coverage),
    findBlocks: (box, level) => readers.flatMap((reader) => reader.findBlocks(box, level)),
    async loadSampler(positions) {
      const samplers = await Promise.all(readers.map((reader) => reader.loadSampler(positions)));
      return {
        getElevationM(position) {
          let maxElevationM: number | null = null;
          for (const sampler of samplers) {
            const elevationM = sampler.getElevationM(position);
            if (elevationM !== null) maxElevationM = Math.max(elevationM, maxElevationM ?? elevationM);
          }
          return maxElevationM;
        },
      };
    },
  };
}
