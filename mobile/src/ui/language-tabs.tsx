import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { LANGUAGE } from '../locales/language';
import { usePreference } from '../runtime/runtime';
import { Tabs } from './tabs';

// Each in its own language, so that whoever cannot read the current one finds theirs.
const LANGUAGES = [
  { value: 'pt-BR', label: 'Português' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageTabs(): ReactNode {
  const { t } = useLingui();
  const [language, setLanguage] = usePreference(LANGUAGE);
  return <Tabs label={t`Language`} options={LANGUAGES} value={language} onChange={setLanguage} />;
}
