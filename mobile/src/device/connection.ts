import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the query cache when the network comes and goes, and when the app is looked at. */
export async function watchConnection(): Promise<void> {
  // On Android, a kind of network that the module does not know, such as USB, is not "connected".
  const report = ({ isConnected, isInternetReachable }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false || isInternetReachable === true);

  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // Android hides the network from an app that it has put to sleep, and may not say when it is back.
      if (state === 'active') void getNetworkStateAsync().then(report);
    });
    return () => subscription.remove();
  });
  report(await getNetworkStateAsync());
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
