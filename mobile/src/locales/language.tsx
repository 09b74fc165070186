import './plural-rules';

import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { Preference } from '../runtime/preferences';
import { usePreference } from '../runtime/runtime';
import { messages as english } from './compiled/en';
import { messages as portuguese } from './compiled/pt-BR';

export type Language = 'pt-BR' | 'en';

export const LANGUAGE: Preference<Language> = {
  name: 'language',
  schema: v.picklist(['pt-BR', 'en']),
  initial: 'pt-BR',
};

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const [locale] = usePreference(LANGUAGE);
  const i18n = useMemo(
    () => setupI18n({ locale, messages: { en: english, 'pt-BR': portuguese } }),
    [locale],
  );
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
