import { Platform } from 'react-native';

// The router ships as plain CommonJS, so Jest spares it Babel, which would have filled this in.
Object.assign(process.env, { EXPO_OS: Platform.OS });
