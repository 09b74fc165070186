import type { PushMessage } from '@minha-luz/core/api/notices';
import { screenOfNotice } from '@minha-luz/core/rules/notice-screen';

import type { Context } from '../../../context';
import type { Gateway } from '../../../gateways/delivery';
import { signedText } from '../../../gateways/mailer';
import type { Sms } from '../../../gateways/sms';
import { messageOf } from '../words/messages';
import type { Lane, Recipient } from './recipients';

const OUTAGE_KINDS: Lane['kinds'] = [
  'outage',
  'cause',
  'estimate',
  'restored',
  'scheduled',
  'cancelled',
];
const OVERDUE_KINDS: Lane['kinds'] = ['overdue', 'cutNotice'];

export interface Alert {
  to: string;
  recipient: Recipient;
}

export interface Channel extends Gateway<Alert> {
  name: string;
  /** The more urgent first. */
  lanes: Lane[];
  addressOf: (recipient: Recipient) => string | null;
}

function inPortuguese({ profile }: Context, recipient: Recipient): PushMessage {
  return messageOf(profile, recipient, { language: 'pt-BR', unitId: recipient.unitId });
}

/** An SMS carries no link: customers are safer if one that does is never ours. */
function smsChannel(ctx: Context, sms: Sms): Channel {
  return {
    name: 'sms',
    lanes: [
      { name: 'outageSms', kinds: OUTAGE_KINDS },
      { name: 'overdueSms', kinds: OVERDUE_KINDS, keepsQuietHours: true },
    ],
    addressOf: ({ mobile }) => mobile,
    send({ to, recipient }) {
      const { title, body } = inPortuguese(ctx, recipient).notification;
      return sms.send({ to, text: `${ctx.profile.name}: ${title}. ${body}`, bulk: true });
    },
  };
}

function mailChannel(ctx: Context): Channel {
  const { bulkMailer, profile, settings } = ctx;
  return {
    name: 'mail',
    lanes: [
      { name: 'outageEmail', kinds: OUTAGE_KINDS },
      { name: 'overdueEmail', kinds: OVERDUE_KINDS, keepsQuietHours: true },
    ],
    addressOf: ({ email }) => email,
    send({ to, recipient }) {
      const { notification, data } = inPortuguese(ctx, recipient);
      const text = signedText(profile, [
        notification.body,
        `Veja em ${settings.publicUrl}${screenOfNotice(data)}`,
        `Para não receber estes avisos, desligue-os em ${settings.publicUrl}/settings`,
      ]);
      return bulkMailer.send({ to, subject: notification.title, text });
    },
  };
}

export function alertChannels(ctx: Context): Channel[] {
  return ctx.sms ? [smsChannel(ctx, ctx.sms), mailChannel(ctx)] : [mailChannel(ctx)];
}
