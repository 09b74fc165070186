import { createApiClient } from '../api/client';
import { defineBackgroundPoll } from '../device/background-poll';
import { readPermission } from '../device/notifications';
import { readStoredSession } from '../runtime/stored-session';
import { poll } from './poll';
import { showOnce } from './show-once';
import { storedCursor } from './stored';

/** For an entry point to call, since the system runs the poll without drawing any screen. */
export function pollWhileClosed(serverUrl: string): void {
  defineBackgroundPoll(async () => {
    const { token, folder } = await readStoredSession();
    // With no way to show them, the notices are left for the open app.
    if (!token || (await readPermission()) !== 'granted') return;
    const { messages, cursor } = await poll({ call: createApiClient(serverUrl, token), folder });
    const signedOutMeanwhile = (await readStoredSession()).token !== token;
    if (signedOutMeanwhile) return;
    const showings = await Promise.allSettled(messages.map((message) => showOnce(folder, message)));
    if (showings.every(({ status }) => status === 'fulfilled'))
      await storedCursor.write(folder, cursor);
  });
}
