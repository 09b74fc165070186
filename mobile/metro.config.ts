import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

const defaults = getDefaultConfig(__dirname);

export default {
  ...defaults,
  transformer: {
    ...defaults.transformer,
    // In a browser, a module runs when it is first used, so a screen pays only for what it shows.
    getTransformOptions: async (_entries, { platform }) => ({
      transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
    }),
  },
} satisfies MetroConfig;
