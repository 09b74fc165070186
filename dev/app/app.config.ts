import path from 'node:path';

import { getConfig } from 'expo/config';

// Expo compiles only the config file that it loads itself, so the app's is read through Expo too.
export default () => {
  const { exp } = getConfig(path.resolve(__dirname, '../../mobile'), {
    isPublicConfig: true,
    skipPlugins: true,
  });
  // The icons' paths start from the app's folder, and nothing is installed from this one.
  return { ...exp, icon: undefined, android: { ...exp.android, adaptiveIcon: undefined } };
};
