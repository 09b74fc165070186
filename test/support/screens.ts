import { readdirSync } from 'node:fs';

const NO_SUCH_SCREEN = 'no-such-screen';

/** The address of every screen in the app's routes folder, such as `/bills/[id]`. */
export function screensIn(routesFolder: string) {
  return readdirSync(routesFolder, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => ({
      pattern: `/${file.replace(/\(\w+\)\/|\/?index|\.tsx$/g, '').replace('+not-found', NO_SUCH_SCREEN)}`,
      forVisitors: file.startsWith('(entrance)'),
    }));
}

/** Fills a screen's parameter in. A new kind of parameter fails here until it is given a sample. */
export function addressOf(pattern: string, samples: Record<string, string>) {
  return pattern.replace(/(\w+)\/\[\w+\]/, (_, kind) => {
    if (!samples[kind]) throw new Error(`There is no sample for ${pattern}`);
    return `${kind}/${samples[kind]}`;
  });
}
