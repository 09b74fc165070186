import { createApiClient } from '../api/client';
import { defineBackgroundPoll } from '../device/background-poll';
import { readStoredSession } from '../runtime/stored-session';
import { poll } from './poll';
import { showOnce } from './show-once';
import { storedCursor } from './stored';

/** For an entry point to call, since the system runs the poll without drawing any screen. */
export function pollWhileClosed(serverUrl: string): void {
  defineBackgroundPoll(async () => {
    const { token, folder } = await readStoredSession();
    if (!token) return;
    const { messages, cursor } = await poll({ call: createApiClient(serverUrl, token), folder });
    const signedOutMeanwhile = (await readStoredSession()).token !== token;
    if (signedOutMeanwhile) return;
    for (const message of messages) await showOnce(folder, message);
    await storedCursor.write(folder, cursor);
  });
}
