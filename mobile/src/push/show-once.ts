import { ELSEWHERE_TAG, type PushMessage } from '@minha-luz/core/api/notices';
import { HOUR_MS } from '@minha-luz/core/time/days';

import type { Folder } from '../device/folder';
import { dismissNotification, readPermission, showNotification } from '../device/notifications';
import { shownNotices } from './stored';

const IDS_REMEMBERED = 400;

/** After one sound about other streets, the next ones change the notification silently. */
const QUIET_MS = 3 * HOUR_MS;

/** `unseen` is news that deserves the customer's attention, and that the system may not show. */
type Outcome = 'done' | 'unseen';

async function show(folder: Folder, message: PushMessage): Promise<Outcome> {
  const { id, type, elsewhere, createdAt } = message.data;
  const shown = (await shownNotices.read(folder)) ?? { ids: [], quietUntilMs: 0 };
  if (shown.ids.some((shownId) => shownId === id)) return 'done';

  const createdMs = Date.parse(createdAt);
  const quiet = elsewhere && createdMs < shown.quietUntilMs;
  const allowed = (await readPermission()) === 'granted';
  if (allowed) {
    // That one says that the customer's unit is not affected, which is no longer so.
    if (type === 'outage' && !elsewhere) await dismissNotification(ELSEWHERE_TAG);
    await showNotification(message, { quiet });
  }

  await shownNotices.write(folder, {
    ids: [...shown.ids, id].slice(-IDS_REMEMBERED),
    quietUntilMs: elsewhere && !quiet ? createdMs + QUIET_MS : shown.quietUntilMs,
  });
  return allowed || quiet ? 'done' : 'unseen';
}

// The socket and the background poll may bring one notice at the same moment, so they take turns.
let turn: Promise<unknown> = Promise.resolve();

/** Raises the system's notification, unless this notice has been here before. */
export function showOnce(folder: Folder, message: PushMessage): Promise<Outcome> {
  const outcome = turn.then(() => show(folder, message));
  turn = outcome.catch(() => undefined);
  return outcome;
}
