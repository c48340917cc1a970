export const FLAG_BYTE = 0x7e;
export const ESCAPE_BYTE = 0x7d;
export const ESCAPE_MASK = 0x20;

const CRC_POLYNOMIAL = 0x1021;
const CRC_LENGTH = 2;
/** The longest message, an uplink, has 436 bytes. */
const MAX_FRAME_LENGTH = 512;

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, index) => {
  let crc = index << 8;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) crc = (crc << 1) ^ (crc & 0x8000 ? CRC_POLYNOMIAL : 0);
  return crc;
});

/** ICD 560-1058-00 section 2.2.3. Unlike CRC-16/XMODEM, the message byte is not part of the table index. */
export function computeGdl90Crc(message: Uint8Array): number {
  return message.reduce((crc, byte) => ((CRC_TABLE[crc >> 8] ?? 0) ^ (crc << 8) ^ byte) & 0xffff, 0);
}

/** Returns a function that extracts the unescaped messages with a valid CRC from consecutive chunks. */
export function createGdl90MessageReader(): (bytes: Uint8Array) => DataView[] {
  let frame: number[] = [];
  let isEscaped = false;

  return function readMessages(bytes) {
    const messages: DataView[] = [];
    for (const byte of bytes) {
      if (byte === FLAG_BYTE) {
        const message = extractMessage(frame);
        if (message) messages.push(message);
        frame = [];
      } else if (byte !== ESCAPE_BYTE && frame.length <= MAX_FRAME_LENGTH) {
        frame.push(isEscaped ? byte ^ ESCAPE_MASK : byte);
      }
      isEscaped = byte === ESCAPE_BYTE;
    }
    return messages;
  };
}

function extractMessage(frame: readonly number[]): DataView | null {
  const messageLength = frame.length - CRC_LENGTH;
  if (messageLength < 1 || frame.length > MAX_FRAME_LENGTH) return null;

  const bytes = new Uint8Array(frame);
  const receivedCrc = new DataView(bytes.buffer).getUint16(messageLength, true);
  const isIntact = receivedCrc === computeGdl90Crc(bytes.subarray(0, messageLength));
  return isIntact ? new DataView(bytes.buffer, 0, messageLength) : null;
}
