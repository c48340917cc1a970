import Flatbush from 'flatbush';

import { type BoundingBox, computeLongitudeSpanDeg } from '../../domain/geodesy/boundingBox';
import { getSection, type Sections } from './sectionFile';

/** A box across the antimeridian is stored with `east` above 180, so a query is repeated one revolution to each side. */
const QUERY_SHIFTS_DEG = [-360, 0, 360];

export function encodeBoxIndex(name: string, boxes: readonly BoundingBox[]): Sections {
  // Flatbush rejects an empty index.
  if (boxes.length === 0) return { [`${name}.boxes`]: new ArrayBuffer(0) };
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(box.west, box.south, box.west + computeLongitudeSpanDeg(box), box.north);
  index.finish();
  return { [`${name}.boxes`]: index.data };
}

/** Returns a query for the indexes, ascending, of the boxes that intersect its argument. */
export function openBoxIndex(sections: Sections, name: string): (box: BoundingBox) => number[] {
  const section = getSection(sections, `${name}.boxes`);
  if (section.byteLength === 0) return () => [];
  const index = Flatbush.from(section);
  return (box) => {
    const east = box.west + computeLongitudeSpanDeg(box);
    const rowIndexes = QUERY_SHIFTS_DEG.flatMap((shiftDeg) =>
      index.search(box.west + shiftDeg, box.south, east + shiftDeg, box.north),
    );
    return [...new Set(rowIndexes)].sort((first, second) => first - second);
  };
}
