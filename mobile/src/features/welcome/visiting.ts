import * as v from 'valibot';

import type { Preference } from '../../runtime/preferences';

/** Whoever chose to go on without an account is not shown Welcome again. */
export const VISITING: Preference<boolean> = {
  name: 'visiting',
  schema: v.boolean(),
  initial: false,
};
