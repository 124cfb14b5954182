import * as SecureStore from 'expo-secure-store';

// The background location task needs the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, options);
}

export function writeSecret(key: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, options);
}

export function removeSecret(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key, options);
}
