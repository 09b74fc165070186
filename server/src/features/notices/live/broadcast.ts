import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';

import type { NoticeBatch, NoticeLanguage } from '@minha-luz/core/api/notices';
import type { Profile } from '@minha-luz/core/profile';

import { wants } from '../audience';
import type { Notice } from '../notice';
import { messageOf } from '../words/messages';
import type { Listeners } from './listeners';
import { toBytes } from './write-frame';

const LISTENERS_PER_TURN = 200;

/** Stands for the reader's unit. No text from the utility can contain it. */
const UNIT_GAP = randomUUID();

type FrameFor = (language: NoticeLanguage, unitId: string | null) => string;

/** A notice is worded and encoded once for each language. Only the unit's id, in ASCII, is filled in. */
function framesOf(profile: Profile, notice: Notice): FrameFor {
  const withUnit: Partial<Record<NoticeLanguage, string[]>> = {};
  const withoutUnit: typeof withUnit = {};

  function build(language: NoticeLanguage, unitId: string | null): string[] {
    const messages = [messageOf(profile, notice, { language, unitId })];
    const batch: NoticeBatch = { messages, cursor: `${notice.id}` };
    return toBytes(JSON.stringify(batch)).split(UNIT_GAP);
  }

  return (language, unitId) => {
    const built = unitId ? withUnit : withoutUnit;
    return (built[language] ??= build(language, unitId && UNIT_GAP)).join(unitId ?? '');
  };
}

/** Of a burst about other streets, a device would keep only the last. */
function withoutReplaced(notices: Notice[]): Notice[] {
  const last = new Map(notices.map((notice) => [notice.topic, notice]));
  return notices.filter(
    (notice) => notice.facts.kind !== 'nearby' || last.get(notice.topic) === notice,
  );
}

export async function broadcast(
  profile: Profile,
  listeners: Listeners,
  notices: Notice[],
): Promise<void> {
  let visited = 0;
  for (const notice of withoutReplaced(notices)) {
    const frameFor = framesOf(profile, notice);
    for (const listener of listeners.of(notice.topic)) {
      const { subscription } = listener;
      if (notice.id > listener.cursor && wants(subscription, notice.facts)) {
        listener.cursor = notice.id;
        const unitId = subscription.topics.get(notice.topic) ?? null;
        listeners.send(listener, frameFor(subscription.language, unitId));
      }
      if (++visited % LISTENERS_PER_TURN === 0) await yieldToRequests();
    }
  }
}
