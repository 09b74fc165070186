import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';

import { runImport } from '@minha-luz/server/imports/run-import';

import type { World } from './world';

const MANUAL = readFileSync(new URL('../../docs/imports.md', import.meta.url), 'utf8');
const PAST_THE_CACHE_MS = 10_000;

/** The sample files that the manual shows for this kind. */
export function samplesOf(kind: string) {
  const section = MANUAL.split(/^## /m).find((text) => text.startsWith(`${kind}\n`));
  return [...section.matchAll(/```\w+\n([^`]+)```/g)].map(([, sample]) => sample);
}

/** Imports a text or bytes, and moves the clock on so that no cached answer hides the result. */
export function importerOf(world: World) {
  let imports = 0;
  return (kind, content, options = {}) => {
    // Each test starts at the same instant, so each import must move to one of its own.
    world.mend();
    world.clock.advance(++imports * PAST_THE_CACHE_MS);
    const bytes = content instanceof Readable ? content : Readable.from(Buffer.from(content));
    return runImport(kind, bytes, { ...world.ctx, ...options });
  };
}
