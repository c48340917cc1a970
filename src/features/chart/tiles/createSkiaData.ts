import { Skia, type SkData } from '@shopify/react-native-skia';

/** On a device `Skia.Data.fromBytes` reads the whole underlying buffer and ignores `byteOffset`, so a view is copied. */
export function createSkiaData(bytes: Uint8Array): SkData {
  return Skia.Data.fromBytes(bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes));
}
