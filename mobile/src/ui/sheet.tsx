import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusReturn } from '../device/keyboard';
import { IconButton } from './button';
import { Text } from './text';
import { COLUMN_WIDTH, RADIUS, useColours, useWide } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the full height, for content that does its own scrolling. */
  tall?: boolean;
  children: ReactNode;
}

/** A dialog over the screen, open for as long as it is rendered. It serves for confirmations too. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  useFocusReturn();
  return (
    <Modal
      // A tapped notice may open another screen, which the sheet must not cover.
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          wide && styles.centred,
          { backgroundColor: colours.scrim, paddingTop: insets.top + 24 },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.fill,
            wide && styles.dialog,
            { backgroundColor: colours.background, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton label={t`Close`} icon={X} onPress={onClose} />
          </View>
          {tall ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dialog: { maxWidth: 480, maxHeight: '85%', borderRadius: RADIUS.card },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16 },
  content: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
