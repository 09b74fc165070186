import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { useOnline } from '../device/connection';
import { useSession } from '../runtime/runtime';
import { RowsSlice } from './card';
import { column, type FrameProps, ScreenFrame } from './screen-frame';
import { useColours } from './theme';

/** Scrolling that leaves a form usable above the keyboard, and refreshes when pulled. */
function useScrolling(): ScrollViewProps {
  const { queryClient } = useSession();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setRefreshing(false));
  };
  return {
    keyboardShouldPersistTaps: 'handled',
    ...(Platform.OS === 'web'
      ? { tabIndex: 0 }
      : {
          refreshControl: <RefreshControl refreshing={refreshing && online} onRefresh={refresh} />,
        }),
  };
}

interface ScreenProps extends FrameProps {
  /** What the screen is about, such as a unit's id. Another one is shown from its top. */
  subject?: string;
  children: ReactNode;
}

export function Screen({ subject, children, ...frame }: ScreenProps): ReactNode {
  const { banner } = useColours();
  const focused = useIsFocused();
  const scroller = useRef<ScrollView>(null);
  const shownSubject = useRef(subject);
  useEffect(() => {
    // A browser cannot scroll a screen while it is covered.
    if (!focused || subject === shownSubject.current) return;
    shownSubject.current = subject;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [focused, subject]);

  return (
    <ScreenFrame {...frame}>
      {frame.banner && focused && <StatusBar style="light" />}
      <ScrollView ref={scroller} {...useScrolling()}>
        {frame.banner && <View style={[styles.bannerTail, { backgroundColor: banner }]} />}
        <View style={[column, styles.content]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onEndReached?: () => void;
  /** The items are rows of one card, and not a card each. */
  joined?: boolean;
  /** Stays in view above the list, so that its own gestures never compete with scrolling. */
  pinned?: ReactNode;
  /** Goes above the items. */
  children?: ReactNode;
}

/** A screen whose list may be long: only the items in view are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  onEndReached,
  joined,
  pinned,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {pinned && <View style={[column, styles.aboveList]}>{pinned}</View>}
      <FlatList
        {...useScrolling()}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) =>
          joined ? (
            <RowsSlice first={index === 0} last={index === items.length - 1}>
              {renderItem(item)}
            </RowsSlice>
          ) : (
            renderItem(item)
          )
        }
        onEndReached={onEndReached}
        ListHeaderComponent={<View style={styles.stack}>{children}</View>}
        ListHeaderComponentStyle={joined && styles.aboveList}
        contentContainerStyle={[column, styles.content, joined && styles.joined]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingBottom: 32 },
  stack: { gap: 12 },
  aboveList: { paddingBottom: 12 },
  joined: { gap: 0 },
  // The banner's colour runs on behind the top of the first card.
  bannerTail: { height: 40, marginBottom: -40 },
});
