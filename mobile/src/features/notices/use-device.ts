import { ALL_TOGGLES_ON, type DeviceToggles, type DeviceToken } from '@minha-luz/core/api/notices';
import { reconnectDelayMs } from '@minha-luz/core/rules/reconnect-delay';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { useOnline } from '../../device/connection';
import { LANGUAGE } from '../../locales/language';
import type { PushGateway } from '../../push/push-gateway';
import { storedDevice } from '../../push/stored';
import { usePreference, useRuntime, useSession } from '../../runtime/runtime';

const DEVICE = 'notice-device';

/** A visitor has none. */
export function usePushGateways(): PushGateway[] {
  const { serverUrl, pushGateways } = useRuntime();
  const { token, call, folder } = useSession();
  return useMemo(
    () => (token ? pushGateways.map((open) => open({ serverUrl, token, call, folder })) : []),
    [pushGateways, serverUrl, token, call, folder],
  );
}

/** Null until the device has registered, and undefined until that is known. */
export function useDevice(): DeviceToken | null | undefined {
  const { folder } = useSession();
  const queryFn = (): Promise<DeviceToken | null> => storedDevice.read(folder);
  return useQuery({ queryKey: [DEVICE], queryFn, networkMode: 'always' }).data;
}

export function useRegisterDevice(): UseMutationResult<void, Error, Partial<DeviceToggles>> {
  const { folder, queryClient } = useSession();
  const [language] = usePreference(LANGUAGE);
  const gateways = usePushGateways();
  return useMutation({
    scope: { id: DEVICE },
    async mutationFn(toggles) {
      // The system's own push token would need Firebase, so the app makes one.
      const known = (await storedDevice.read(folder)) ?? { token: randomUUID(), ...ALL_TOGGLES_ON };
      const device = { ...known, ...toggles, platform: Platform.OS, language };
      await Promise.all(gateways.map((gateway) => gateway.register(device)));
      await storedDevice.write(folder, device);
      queryClient.setQueryData([DEVICE], device);
    },
  });
}

/** Registers after a sign-in and after a change of language, so an ordinary start writes nothing. */
export function useKeepRegistered(): void {
  const device = useDevice();
  const [language] = usePreference(LANGUAGE);
  const { mutateAsync: register } = useRegisterDevice();
  const due = useOnline() && device !== undefined && device?.language !== language;

  useEffect(() => {
    if (!due) return undefined;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    function attempt(failures: number): void {
      register({}).catch(() => {
        if (!wanted) return;
        retry = setTimeout(() => attempt(failures + 1), reconnectDelayMs(failures, Math.random()));
      });
    }
    attempt(0);
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [due, language, register]);
}
