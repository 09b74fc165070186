import * as SecureStore from 'expo-secure-store';

// The background poll for notices needs the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(name: string): Promise<string | null> {
  return SecureStore.getItemAsync(name, OPTIONS);
}

export function writeSecret(name: string, value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(name, OPTIONS)
    : SecureStore.setItemAsync(name, value, OPTIONS);
}

/** Nothing else writes to a phone app's keychain. */
export const onSecretsChangedElsewhere: (listener: () => void) => () => void = () => () =>
  undefined;
