import { readdirSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../../src/app');
const files = readdirSync(FOLDER, { recursive: true }).filter((file) => file.endsWith('.tsx'));

/**
 * What Metro's `require.context` makes of the routes folder. The router's testing library has one
 * too, but it loads Reanimated and Gesture Handler, which the app does not use, for each test file.
 */
export const routes = Object.assign((key: string) => jest.requireActual(path.join(FOLDER, key)), {
  id: FOLDER,
  keys: () => files.map((file) => `./${file}`),
  resolve: (key: string) => key,
});
