import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

const PREFIX = 'preference/';

/** Something that the device keeps, whoever is signed in. */
export interface Preference<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  initial: Value;
}

/** Each preference's stored JSON, by name. */
export type Preferences = StoreApi<Record<string, string | null>>;

async function readEntries(): Promise<readonly (readonly [string, string | null])[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  return AsyncStorage.multiGet(keys);
}

/** Where storage fails, preferences start afresh and last until the app closes. */
export async function restorePreferences(): Promise<Preferences> {
  const entries = await readEntries().catch(() => []);
  return createStore(() =>
    Object.fromEntries(entries.map(([key, json]) => [key.slice(PREFIX.length), json])),
  );
}

export function parsePreference<Value>(
  { schema, initial }: Preference<Value>,
  json: unknown,
): Value {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return stored.success ? stored.output : initial;
}

export function savePreference<Value>(
  preferences: Preferences,
  { name }: Preference<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  preferences.setState({ [name]: json });
  return AsyncStorage.setItem(PREFIX + name, json).catch(() => undefined);
}
