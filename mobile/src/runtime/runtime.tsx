import type { Profile } from '@minha-luz/core/profile';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { watchConnection } from '../device/connection';
import type { Services } from '../services';
import {
  parsePreference,
  type Preference,
  type Preferences,
  restorePreferences,
  savePreference,
} from './preferences';
import { restoreSessions, type Session, type Sessions } from './sessions';

/** The running app: what it was handed, and what it found on the device. */
interface Runtime extends Services {
  sessions: Sessions;
  preferences: Preferences;
}

const RuntimeContext = createContext<Runtime | null>(null);
const DarkContext = createContext(false);

/** Reads only the device, never the network, so the first screen is drawn from cache at once. */
async function restoreRuntime(services: Services): Promise<Runtime> {
  const [sessions, preferences] = await Promise.all([
    restoreSessions(services.serverUrl),
    restorePreferences(),
    // A network whose state cannot be read is taken to be there.
    watchConnection().catch(() => undefined),
  ]);
  return { ...services, sessions, preferences };
}

export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => void restoreRuntime(services).then(setRuntime), [services]);
  useEffect(() => runtime?.sessions.stop, [runtime]);
  // Asked here only: a part that asked for itself could miss a change made while it was drawn.
  const dark = useColorScheme() === 'dark';
  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <DarkContext value={dark}>{children}</DarkContext>
      </RuntimeContext>
    )
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app must be started through start()');
  return runtime;
}

export function useProfile(): Profile {
  return useRuntime().profile;
}

export function useDarkMode(): boolean {
  return use(DarkContext);
}

export function useSession(): Session {
  return useStore(useRuntime().sessions.current);
}

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useRuntime();
  const json = useStore(preferences, (stored) => stored[preference.name]);
  return [
    useMemo(() => parsePreference(preference, json), [preference, json]),
    useCallback(
      (value) => void savePreference(preferences, preference, value),
      [preferences, preference],
    ),
  ];
}
