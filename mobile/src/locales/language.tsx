import './plural-rules';

import { type I18n, setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { Preference } from '../runtime/preferences';
import { usePreference } from '../runtime/runtime';
import { messages as portuguese } from './compiled/pt-BR';
import { loadEnglish } from './load-english';

export type Language = 'pt-BR' | 'en';

export const LANGUAGE: Preference<Language> = {
  name: 'language',
  schema: v.picklist(['pt-BR', 'en']),
  initial: 'pt-BR',
};

const PORTUGUESE = setupI18n({ locale: 'pt-BR', messages: { 'pt-BR': portuguese } });

/** Gives Portuguese if English cannot be fetched, since the app must open whatever the network. */
function setUpEnglish(): Promise<I18n> {
  return loadEnglish().then(
    ({ messages }) => setupI18n({ locale: 'en', messages: { en: messages } }),
    () => PORTUGUESE,
  );
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const [locale] = usePreference(LANGUAGE);
  // A start in English waits for it. A switch to it keeps the screen, and what was typed there.
  const [english, setEnglish] = useState(locale === 'en' ? null : PORTUGUESE);
  useEffect(() => {
    if (locale === 'en') void setUpEnglish().then(setEnglish);
  }, [locale]);

  const i18n = locale === 'en' ? english : PORTUGUESE;
  useEffect(() => {
    if (i18n && Platform.OS === 'web') document.documentElement.lang = i18n.locale;
  }, [i18n]);
  return i18n && <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
