import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

// React Native and Expo provide these globals. The standalone Hermes VM does not.
Object.assign(globalThis, { TextDecoder, TextEncoder, performance: { now: () => Date.now() } });
