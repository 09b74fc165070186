import * as v from 'valibot';

import { ProtocolNumber, RecordId } from '../formats/ids';
import { requiredText } from '../formats/text';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Instant } from '../time/days';
import { notFound } from './refusals';

const NoticeType = v.picklist([
  'outage',
  'cause',
  'estimate',
  'restored',
  'scheduled',
  'cancelled',
  'overdue',
  'cutNotice',
  'protocol',
]);
export type NoticeType = v.InferOutput<typeof NoticeType>;

export const NoticeData = v.object({
  type: NoticeType,
  /** Null for a shutdown that is only followed, and for a protocol. */
  unitId: v.nullable(RecordId),
  shutdownId: v.optional(RecordId),
  billId: v.optional(RecordId),
  protocolNumber: v.optional(ProtocolNumber),
  /** The outage is in the unit's municipality, and the unit is not among those affected. */
  elsewhere: v.boolean(),
  /** The same by socket and by poll, so that a device can show each notice once. */
  id: v.string(),
  /** On a device, a notice replaces the one before it with the same tag. */
  tag: v.string(),
  createdAt: Instant,
});
export type NoticeData = v.InferOutput<typeof NoticeData>;

/** All notices about other streets share this tag. */
export const ELSEWHERE_TAG = 'elsewhere';

export const PushMessage = v.object({
  notification: v.object({ title: v.string(), body: v.string() }),
  data: NoticeData,
});
export type PushMessage = v.InferOutput<typeof PushMessage>;

const NoticeLanguage = v.optional(v.picklist(['pt-BR', 'en']), 'pt-BR');
export type NoticeLanguage = v.InferOutput<typeof NoticeLanguage>;

const Cursor = v.pipe(v.string(), v.regex(/^\d{1,15}$/));

export const DeviceToggles = v.object({
  regionalOutage: v.boolean(),
  overdueReminder: v.boolean(),
  protocolUpdates: v.optional(v.boolean(), true),
});
export type DeviceToggles = v.InferOutput<typeof DeviceToggles>;

export const ALL_TOGGLES_ON: DeviceToggles = {
  regionalOutage: true,
  overdueReminder: true,
  protocolUpdates: true,
};

export const DeviceToken = v.object({
  token: requiredText(512),
  platform: requiredText(20),
  ...DeviceToggles.entries,
  language: NoticeLanguage,
});
export type DeviceToken = v.InferOutput<typeof DeviceToken>;

export const registerDevice = defineRoute({
  method: 'POST',
  path: '/device-tokens',
  summary: "Register this session's device for notices, or change its toggles",
  body: DeviceToken,
});

/** What a device is given, by poll and in each frame of the socket. */
export const NoticeBatch = v.object({ messages: v.array(PushMessage), cursor: Cursor });
export type NoticeBatch = v.InferOutput<typeof NoticeBatch>;

export const pollNotices = defineRoute({
  method: 'GET',
  path: '/notifications',
  summary: 'What still matters to this device since the cursor, or else since it registered',
  query: v.object({ cursor: v.optional(Cursor) }),
  response: v.object({ ...NoticeBatch.entries, registered: v.boolean() }),
});

/**
 * The device sends one `SocketHello`. The server answers with a `NoticeBatch` of what was missed,
 * then with one for each notice, and with an empty one as its heartbeat.
 */
export const NOTICE_SOCKET = {
  path: '/notifications/socket',
  heartbeatMs: 30_000,
  closeCodes: { badHello: 4400, signInRequired: 4401, notRegistered: 4404, replaced: 4409 },
} as const;

/** `token` is the session's Bearer token, which must stay out of URLs and so out of proxies' logs. */
export const SocketHello = v.object({ token: v.string(), cursor: v.optional(Cursor) });

export const listNotices = defineRoute({
  method: 'GET',
  path: '/notices',
  summary: "The caller's notices of the last 30 days, newest first, whatever the toggles say",
  query: v.object({ cursor: v.optional(Cursor), language: NoticeLanguage }),
  response: v.object({ messages: v.array(PushMessage), cursor: v.nullable(Cursor) }),
});

const AlertSwitches = v.object({
  outageSms: v.boolean(),
  outageEmail: v.boolean(),
  overdueSms: v.boolean(),
  overdueEmail: v.boolean(),
});
export type AlertSwitches = v.InferOutput<typeof AlertSwitches>;

const AlertSettings = v.object({
  switches: AlertSwitches,
  sms: v.picklist(['ready', 'no_mobile', 'not_offered']),
});
export type AlertSettings = v.InferOutput<typeof AlertSettings>;

export const getAlertSettings = defineRoute({
  method: 'GET',
  path: '/alert-settings',
  summary: 'Which notices the caller also gets by SMS and by e-mail',
  response: AlertSettings,
});

export const changeAlertSettings = defineRoute({
  method: 'PATCH',
  path: '/alert-settings',
  summary: 'Turn notices by SMS or by e-mail on or off',
  body: v.partial(AlertSwitches),
  response: AlertSettings,
});

export const MAX_FOLLOWED_SHUTDOWNS = 20;

export const tooManyFollowed = defineRefusal(
  'too_many_followed',
  409,
  `At most ${MAX_FOLLOWED_SHUTDOWNS} shutdowns can be followed at a time`,
);

const Followed = v.object({ shutdownIds: v.array(RecordId) });
export type Followed = v.InferOutput<typeof Followed>;

export const listFollowed = defineRoute({
  method: 'GET',
  path: '/followed-shutdowns',
  summary: 'The active and planned shutdowns that the caller follows',
  response: Followed,
});

export const followShutdown = defineRoute({
  method: 'PUT',
  path: '/followed-shutdowns/:shutdownId',
  summary: 'Get notices about an active or planned shutdown until it ends',
  params: v.object({ shutdownId: RecordId }),
  response: Followed,
  refusals: [notFound, tooManyFollowed],
});

export const unfollowShutdown = defineRoute({
  method: 'DELETE',
  path: followShutdown.path,
  summary: 'Stop following a shutdown',
  params: followShutdown.params,
  response: Followed,
});
