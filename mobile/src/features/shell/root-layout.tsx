import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanguageProvider } from '../../locales/language';
import { useSession } from '../../runtime/runtime';
import { useColours, useWide } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';
import { NoticeListener } from '../notices/notice-listener';
import { UnitForgetter } from '../units/unit-forgetter';
import { UpdateGate } from '../update/update-gate';
import { BrokenScreen } from './broken-screen';
import { Navigation } from './navigation';

/** Routes in this group of `src/app` need an account. */
const ACCOUNT_GROUP = '(account)';

/** The navigation's own screens, which change places rather than slide over one another. */
const TOP_LEVEL = /^(\(account\)\/)?((bills|shutdowns|protocols|settings)\/)?index$/;

/** What is inside starts afresh when the session changes, with that session's cache. */
function SessionScope({ children }: { children: ReactNode }): ReactNode {
  const { folder, queryClient } = useSession();
  return (
    <QueryClientProvider key={folder.name} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}

function SignInFirst(): ReactNode {
  return <Redirect href={{ pathname: '/sign-in', params: { next: useUnstableGlobalHref() } }} />;
}

function AccountOnly({ children }: { children: ReactNode }): ReactNode {
  return useSession().token ? children : <SignInFirst />;
}

function layOutScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  return (
    <SessionScope>
      <UpdateGate>
        {route.name.startsWith(ACCOUNT_GROUP) ? <AccountOnly>{children}</AccountOnly> : children}
      </UpdateGate>
    </SessionScope>
  );
}

export function RootLayout(): ReactNode {
  const backgroundColor = useColours().background;
  const flexDirection = useWide() ? 'row-reverse' : 'column';
  return (
    <LanguageProvider>
      <ToastProvider>
        <StatusBar style="auto" />
        <View style={[styles.fill, { flexDirection, backgroundColor }]}>
          <View style={styles.fill}>
            <Stack
              screenLayout={layOutScreen}
              unstable_screenErrorBoundary={BrokenScreen}
              screenOptions={({ route }) => ({
                headerShown: false,
                contentStyle: { backgroundColor },
                animation: TOP_LEVEL.test(route.name) ? 'none' : 'default',
              })}
            />
          </View>
          <Navigation />
        </View>
        <SessionScope>
          <NoticeListener />
          <UnitForgetter />
        </SessionScope>
      </ToastProvider>
    </LanguageProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
