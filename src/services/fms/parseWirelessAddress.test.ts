import { expect, it } from 'vitest';

import { parseWirelessAddress } from './parseWirelessAddress';

it.each([
  ['127.0.0.1', 'http://127.0.0.1/'],
  [' LocalHost:8080/card ', 'http://localhost:8080/card/'],
  ['HTTPS://localhost/dav/', 'https://localhost/dav/'],
  ['[::1]:8080', 'http://[::1]:8080/'],
])('converts "%s" to %s', (address, expectedUrl) => {
  expect(parseWirelessAddress(address)).toBe(expectedUrl);
});

it.each([
  '',
  'http://',
  '127.0.1',
  '127.0.0.256',
  'local host',
  'ftp://localhost',
  'pilot:secret@localhost',
  'localhost:99999',
  'localhost/?a=1',
])('rejects "%s"', (address) => {
  expect(parseWirelessAddress(address)).toBeNull();
});
