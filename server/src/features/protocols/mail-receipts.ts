import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { formatInstant } from '@minha-luz/core/time/wall-clock';
import type { ProtocolEvent } from '@minha-luz/core/utility/records';
import type { RequestType } from '@minha-luz/core/utility/requests';
import { sql } from 'kysely';

import type { Loop, NextStep } from '../../background/loops';
import type { Context } from '../../context';
import type { RequestState } from '../../db/tables';
import { createBatchSender } from '../../gateways/delivery';
import { type Mail, signedText } from '../../gateways/mailer';

const BATCH_SIZE = 25;

const SUBJECT_OF: Record<RequestType, string> = {
  outage: 'Falta de energia',
  selfReading: 'Autoleitura',
  dueDate: 'Mudança de vencimento',
  reconnection: 'Religação',
  paymentNotice: 'Aviso de pagamento',
  contact: 'Dados de contato',
  digitalBill: 'Conta digital',
  ombudsman: 'Ouvidoria',
};

interface DueReceipt {
  userId: string;
  requestId: string;
  email: string | null;
  number: string;
  type: RequestType;
  unitId: string | null;
  createdAt: Date;
  deadline: Date | null;
  state: RequestState;
  events: ProtocolEvent[];
  /** False for a customer's repeat of their own report, whose number they have already. */
  news: boolean;
}

/** Why nothing will come of the request. A refusal gives its reason in writing (art. 416). */
function setbackOf({ state, events }: DueReceipt): string | null {
  if (state === 'withdrawn') {
    return 'A sua solicitação não chegou aos nossos sistemas, e nada foi alterado. Por favor, faça o pedido de novo.';
  }
  if (state !== 'refused') return null;
  return `A sua solicitação foi recusada. ${events.at(-1)?.note ?? ''}`.trim();
}

function receiptMail({ profile, settings }: Context, to: string, receipt: DueReceipt): Mail {
  const { number, type, unitId, createdAt, deadline } = receipt;
  const setback = setbackOf(receipt);
  const facts = [
    `Protocolo: ${formatProtocolNumber(number)}`,
    `Assunto: ${SUBJECT_OF[type]}`,
    unitId && `Unidade: ${unitId}`,
    `Registrado em: ${formatInstant(createdAt, profile.timeZone)}`,
    !setback && deadline && `Prazo: ${formatInstant(deadline, profile.timeZone)}`,
  ];
  return {
    to,
    subject: `Protocolo ${number}: ${SUBJECT_OF[type]}`,
    text: signedText(profile, [
      setback ?? 'Registramos a sua solicitação.',
      facts.filter(Boolean).join('\n'),
      `Acompanhe em ${settings.publicUrl}${screenOfProtocol(number)}`,
    ]),
  };
}

/** E-mails each new protocol (art. 403), at a pace that leaves a storm's CPU to the reports. */
export function receiptMailer(ctx: Context): Loop {
  const { db, bulkMailer, log } = ctx;
  const sendBatch = createBatchSender(bulkMailer, log);

  /** A request that was refused while its receipt was on the way is still owed the reason. */
  async function markSent({ userId, requestId, state }: DueReceipt): Promise<void> {
    await db
      .updateTable('requests')
      .set({ receiptDue: false })
      .where('userId', '=', userId)
      .where('requestId', '=', requestId)
      .where('state', 'in', [state, 'accepted'])
      .execute();
  }

  async function step(stopping: AbortSignal): Promise<NextStep> {
    const due = await db
      .selectFrom('requests')
      .innerJoin('protocols', 'number', 'protocolNumber')
      .innerJoin('users', 'users.id', 'userId')
      .select([
        'userId',
        'requestId',
        'email',
        'number',
        'type',
        'unitId',
        'requests.createdAt',
        'deadline',
        'state',
        'events',
      ])
      .select(
        sql<boolean>`not exists (
          select from requests earlier
          where (earlier.protocol_number, earlier.user_id) = (requests.protocol_number, requests.user_id)
            and (earlier.repeated, earlier.created_at, earlier.request_id)
              < (requests.repeated, requests.created_at, requests.request_id))`.as('news'),
      )
      .where('receiptDue', '=', true)
      .where('state', '<>', 'pending')
      .orderBy('requests.createdAt')
      .limit(BATCH_SIZE)
      .execute();
    const mails = due.flatMap((receipt) =>
      receipt.email && receipt.news ? receiptMail(ctx, receipt.email, receipt) : [],
    );
    for (const mail of await sendBatch(mails, stopping)) await ctx.queueMail(db, mail);
    for (const receipt of due) await markSent(receipt);
    return due.length > 0 ? 'soon' : 'whenWoken';
  }

  return { name: 'mail-receipts', pauseMs: 500, step };
}
