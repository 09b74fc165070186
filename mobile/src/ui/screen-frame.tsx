import { useLingui } from '@lingui/react/macro';
import { router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '../device/connection';
import { useScreenFocus } from '../device/keyboard';
import { useProfile } from '../runtime/runtime';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { COLUMN_WIDTH, useColours } from './theme';

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** One of the navigation's own screens, which has no way back. */
  topLevel?: boolean;
  /** An icon button at the header's end. */
  action?: ReactNode;
  /** Replaces the usual header, on the brand's colour. */
  banner?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function Header({ title, subtitle, topLevel, action }: FrameProps): ReactNode {
  const { t } = useLingui();
  return (
    <View
      style={[column, styles.header, !topLevel && styles.withBack, !!action && styles.withAction]}
    >
      {!topLevel && <IconButton label={t`Back`} icon={ArrowLeft} onPress={goBack} />}
      <View style={styles.fill}>
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

function OfflineStrip(): ReactNode {
  const { t } = useLingui();
  return (
    <View role="alert" style={[styles.offline, { backgroundColor: useColours().warningTint }]}>
      <Icon glyph={WifiOff} colour="warning" size={16} />
      <Text variant="label" colour="warning">{t`No connection`}</Text>
    </View>
  );
}

/** What surrounds every screen's content, clear of the status bar and the keyboard. */
export function ScreenFrame({
  children,
  ...frame
}: FrameProps & { children: ReactNode }): ReactNode {
  const colours = useColours();
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  const header = useRef<View>(null);
  useScreenFocus(header);
  const pageTitle = `${frame.title} · ${useProfile().app.name}`;
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = pageTitle;
    }, [pageTitle]),
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.fill, { backgroundColor: colours.background }]}
    >
      <View
        ref={header}
        {...(Platform.OS === 'web' && { tabIndex: -1 })}
        style={[
          styles.top,
          { paddingTop: top, backgroundColor: frame.banner ? colours.banner : undefined },
        ]}
      >
        {!online && <OfflineStrip />}
        {frame.banner ? <View style={column}>{frame.banner}</View> : <Header {...frame} />}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The centred column that all content keeps to. */
export const column = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 16,
  },
}).column;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It takes the focus only to be read out, so it has no ring.
  top: { outlineWidth: 0, outlineStyle: 'solid' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 72, paddingVertical: 8 },
  withBack: { paddingLeft: 4 },
  withAction: { paddingRight: 4 },
  offline: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 8,
    padding: 8,
  },
});
