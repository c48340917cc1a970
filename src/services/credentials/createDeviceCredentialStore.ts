import * as SecureStore from 'expo-secure-store';

import type { CredentialStore } from './CredentialStore';

/** SecureStore keys must match `/^[\w.-]+$/`. The underscore is the escape character, so it is escaped too. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export function createDeviceCredentialStore(): CredentialStore {
  // The background location task can launch the app while the device is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(encodeKey(key), options),
    setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), options),
  };
}
