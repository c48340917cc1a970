const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// @exodus/bytes takes a global Buffer as proof of Node's TextDecoder. Hermes has no Buffer, and Expo's is UTF-8 only.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

// React's development build captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 8;
