import { type NoticeBatch, pollNotices, registerDevice } from '@minha-luz/core/api/notices';

import type { PushSession } from './push-gateway';
import { storedCursor, storedDevice } from './stored';

/** What the device has missed. If the server has dropped its token, it registers again. */
export async function poll({
  call,
  folder,
}: Pick<PushSession, 'call' | 'folder'>): Promise<NoticeBatch> {
  const query = { cursor: (await storedCursor.read(folder)) ?? undefined };
  const answer = await call(pollNotices, { query });
  const forgotten = answer.registered ? null : await storedDevice.read(folder);
  if (!forgotten) return answer;
  await call(registerDevice, { body: forgotten });
  return call(pollNotices, { query });
}
