import type { Profile } from '@minha-luz/core/profile';
import type { Logger } from 'pino';

import { CODE_MAIL_CONNECTIONS } from './access/code-mailer';
import type { Dependencies } from './context';
import { createPool } from './db/database';
import { createMailer } from './gateways/mailer';
import { createKannelSms } from './gateways/sms';
import { createUtility, type UtilityAddress } from './gateways/utility';

const REQUEST_CONNECTIONS = 12;
const WORKER_CONNECTIONS = 12;
/** A connection carries one mail at a time, so at 20 ms each these carry 2,000 a second. */
const BULK_MAIL_CONNECTIONS = 40;

export interface Addresses {
  databaseUrl: string;
  utility: UtilityAddress;
  smtpUrl: string;
  mailFrom: string;
  smsUrl?: string;
}

export type Clients = Omit<Dependencies, 'now' | 'log' | 'profile' | 'settings'>;

/** The real clients. Development and tests run these too, against stand-ins' addresses. */
export function connect(addresses: Addresses, profile: Profile, log: Logger): Clients {
  const sender = { name: profile.name, address: addresses.mailFrom };
  return {
    pool: createPool(addresses.databaseUrl, REQUEST_CONNECTIONS, log),
    workerPool: createPool(addresses.databaseUrl, WORKER_CONNECTIONS, log),
    utility: createUtility(addresses.utility),
    mailer: createMailer(addresses.smtpUrl, sender, CODE_MAIL_CONNECTIONS),
    bulkMailer: createMailer(addresses.smtpUrl, sender, BULK_MAIL_CONNECTIONS),
    sms: addresses.smsUrl ? createKannelSms(addresses.smsUrl) : undefined,
  };
}

export async function disconnect({ pool, workerPool, mailer, bulkMailer }: Clients): Promise<void> {
  mailer.close();
  bulkMailer.close();
  await Promise.all([pool.end(), workerPool.end()]);
}
