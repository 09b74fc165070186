import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

// One catalogue for each feature, and one for the rest. They compile to one file a language.
export default defineConfig({
  sourceLocale: 'en',
  locales: ['en', 'pt-BR'],
  catalogs: [
    { path: '<rootDir>/src/locales/{locale}/{name}', include: ['<rootDir>/src/features/{name}/'] },
    {
      path: '<rootDir>/src/locales/{locale}/ui',
      include: ['<rootDir>/src'],
      exclude: ['<rootDir>/src/features/**', '<rootDir>/src/locales/**'],
    },
  ],
  catalogsMergePath: '<rootDir>/src/locales/compiled/{locale}',
  format: formatter({ origins: false }),
  orderBy: 'message',
});
