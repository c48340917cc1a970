import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

// React Native and Expo provide these globals. The standalone Hermes VM does not.
Object.assign(globalThis, { TextDecoder, TextEncoder, performance: { now: () => Date.now() } });

// The app's Hermes has Array.prototype.at; the standalone VM is an older version.
Reflect.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number): unknown {
    return this[index < 0 ? this.length + index : index];
  },
});

// @date-fns/utc constructs date formats when it loads, and uses them only in toString. A device's Hermes has this class.
Object.assign(globalThis, { Intl: { DateTimeFormat: Object } });
