import path from 'node:path';

import { getConfig } from 'expo/config';

// Expo compiles only the config file that it loads itself, so the app's is read through Expo too.
export default () => {
  const { exp } = getConfig(path.resolve(__dirname, '../../mobile'), {
    isPublicConfig: true,
    skipPlugins: true,
  });
  return exp;
};
