import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { RADIUS, useColours } from './theme';

const SHORTEST_MS = 4000;
const READING_MS_A_LETTER = 90;
const ABOVE_NAVIGATION = 76;

const ToastContext = createContext<(message: string) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const show = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  useEffect(() => {
    if (!toast) return undefined;
    const shownMs = Math.max(SHORTEST_MS, toast.message.length * READING_MS_A_LETTER);
    const hiding = setTimeout(() => setToast(null), shownMs);
    return () => clearTimeout(hiding);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.place, { bottom: bottom + ABOVE_NAVIGATION }]}>
        {toast && (
          <View style={[styles.toast, { backgroundColor: colours.text }]}>
            <Text colour="background">{toast.message}</Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): (message: string) => void {
  return use(ToastContext);
}

/** Puts text on the clipboard, and says so. */
export function useCopy(): (text: string, confirmation: string) => void {
  const { t } = useLingui();
  const toast = useToast();
  return (text, confirmation) => {
    void setStringAsync(text).then((copied) => toast(copied ? confirmation : t`Could not copy`));
  };
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 420, padding: 16, borderRadius: RADIUS.control },
});
