import type { DeviceToggles, NoticeLanguage, PushMessage } from '@minha-luz/core/api/notices';
import type { Profile } from '@minha-luz/core/profile';

import { type Facts, type Notice, topicOf } from './notice';
import { messageOf } from './words/messages';

/** What ties a user to topics. */
export interface Interests {
  userId: string;
  units: { id: string; contractId: string; municipalityId: string; shutdownIds: string[] }[];
  followed: string[];
}

/** The columns of `Interests`, for the user whose id is this SQL expression. */
export function interestsOf(userId: string): string {
  return /* sql */ `
    ${userId} as "userId",
    array_to_json(array(
      select json_build_object('id', unit_id, 'contractId', contract_id,
        'municipalityId', municipality_id, 'shutdownIds', unit->'shutdownIds')
      from unit_access where user_id = ${userId} order by linked_at, unit_id
    )) as units,
    array(select shutdown_id from shutdown_follows where user_id = ${userId}) as followed`;
}

/** What one device hears. */
export interface Subscription extends DeviceToggles {
  language: NoticeLanguage;
  /** The one that only this user's devices hear. */
  ownTopic: string;
  /** Each topic, with the user's first unit that it concerns, if any does. */
  topics: Map<string, string | null>;
  followed: string[];
}

export function subscriptionOf(
  { userId, units, followed }: Interests,
  device: DeviceToggles & { language: NoticeLanguage },
): Subscription {
  const ownTopic = topicOf.user(userId);
  const topics: Subscription['topics'] = new Map([[ownTopic, null]]);
  for (const shutdownId of followed) topics.set(topicOf.shutdown(shutdownId), null);
  for (const { id, contractId, municipalityId, shutdownIds } of units.toReversed()) {
    topics.set(topicOf.unit(id, contractId), id).set(topicOf.municipality(municipalityId), id);
    for (const shutdownId of shutdownIds) topics.set(topicOf.shutdown(shutdownId), id);
  }
  const { language, regionalOutage, overdueReminder, protocolUpdates } = device;
  return { language, regionalOutage, overdueReminder, protocolUpdates, ownTopic, topics, followed };
}

/** Whether a notice on one of the subscription's topics is for it. */
export function wants(subscription: Subscription, facts: Facts): boolean {
  if (facts.kind === 'protocol') return subscription.protocolUpdates;
  if (facts.kind === 'overdue' || facts.kind === 'cutNotice') return subscription.overdueReminder;

  const { regionalOutage, topics, followed } = subscription;
  const affected = Boolean(topics.get(topicOf.shutdown(facts.shutdownId)));
  const following = followed.includes(facts.shutdownId);
  // Whoever follows an outage knows already that it began.
  if (facts.kind === 'nearby') return regionalOutage && !affected && !following;
  return (regionalOutage && affected) || (following && facts.kind !== 'outage');
}

/** A notice that is on two of the subscription's topics is given once. */
export function messagesFor(
  profile: Profile,
  subscription: Subscription,
  notices: Notice[],
): PushMessage[] {
  const { language, topics } = subscription;
  const wanted = notices.filter(({ facts }) => wants(subscription, facts));
  return [...new Map(wanted.map((notice) => [notice.key, notice])).values()].map((notice) =>
    messageOf(profile, notice, { language, unitId: topics.get(notice.topic) ?? null }),
  );
}
