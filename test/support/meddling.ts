import type { Meddling } from '@minha-luz/dev/utility/start-utility';
import { onTestFinished } from 'vitest';

import type { World } from './world';

/** Spoils the utility's calls to one path, until the test ends or calls what this returns. */
export function meddle({ utility }: World, meddling: Meddling) {
  const stop = () => void (utility.meddling = undefined);
  utility.meddling = meddling;
  onTestFinished(stop);
  return stop;
}

/** A promise that the test fulfils, at its end if no sooner. */
export function createLatch() {
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  onTestFinished(() => open());
  return { opened, open };
}
