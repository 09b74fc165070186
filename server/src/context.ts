import type { Profile } from '@minha-luz/core/profile';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { wallClock } from '@minha-luz/core/time/wall-clock';
import type pg from 'pg';
import type { Logger } from 'pino';

import { createCodeMailer } from './access/code-mailer';
import { createSessions, type Sessions } from './access/sessions';
import { Background, type Enqueue } from './background/background';
import { Copy } from './copy/copy';
import { createDb, type Db } from './db/database';
import { type Gateway, sendOrDrop } from './gateways/delivery';
import type { Mail, Mailer } from './gateways/mailer';
import type { Sms, TextMessage } from './gateways/sms';
import type { Utility } from './gateways/utility';
import { type CommitRequest, createCommitRequest } from './requests/commit-request';

export interface ServerSettings {
  /** Signs session tokens, and keys every other digest that must not be guessable. */
  signingKey: string;
  /** Where customers reach this server, for links in mail. It has no trailing slash. */
  publicUrl: string;
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** The origins of a web app that is not served from here. */
  appOrigins?: string[];
  /** What Prometheus sends as its bearer token. Without one, there are no metrics to read. */
  metricsToken?: string;
  /** The folder of the exported web app. */
  webRoot?: string;
  /** How many notices go out each second by SMS, and how many by e-mail, from all copies together. */
  alertsPerSecond?: number;
  /** How many sockets one process holds. */
  maxSockets?: number;
}

/** The outside world, as an entry point hands it in. */
export interface Dependencies {
  pool: pg.Pool;
  /** For the job library and the loops' locks, which must not take requests' connections. */
  workerPool: pg.Pool;
  utility: Utility;
  /** For mail that a customer is waiting for. */
  mailer: Mailer;
  /** For mail in volume. */
  bulkMailer: Mailer;
  sms: Sms | undefined;
  now: () => Date;
  log: Logger;
  profile: Profile;
  settings: ServerSettings;
}

export interface Basics extends Dependencies {
  db: Db;
  background: Background;
  /** The present day in the distributor's time zone. */
  today: () => string;
}

/** What every feature is given. */
export interface Context extends Basics {
  sessions: Sessions;
  copy: Copy;
  commitRequest: CommitRequest;
  /** Sends soon or fails, and stores nothing. */
  codeMailer: Gateway<Mail>;
  /** Stored until it is sent, so not for one-time codes. */
  queueMail: Enqueue<Mail>;
  /** Absent where the distributor has no SMS gateway. */
  queueSms: Enqueue<TextMessage> | undefined;
}

/** Intl is too slow to ask on every request, and a day never changes within a minute. */
function createToday({ now, profile }: Dependencies): () => string {
  let known = { minute: NaN, day: '' };
  return () => {
    const instant = now();
    const minute = Math.floor(instant.getTime() / MINUTE_MS);
    if (minute !== known.minute) known = { minute, day: wallClock(instant, profile.timeZone).day };
    return known.day;
  };
}

export function createContext(dependencies: Dependencies): Context {
  const { pool, workerPool, mailer, bulkMailer, sms, now, log } = dependencies;
  const background = new Background(workerPool, log);
  const basics = {
    ...dependencies,
    background,
    db: createDb(pool),
    today: createToday(dependencies),
  };
  const sessions = createSessions(basics);
  return {
    ...basics,
    sessions,
    copy: new Copy(basics),
    commitRequest: createCommitRequest(basics, sessions),
    codeMailer: createCodeMailer(mailer, now),
    queueMail: background.job('send-mail', (mail: Mail) => sendOrDrop(bulkMailer, mail, log)),
    queueSms:
      sms && background.job('send-sms', (message: TextMessage) => sendOrDrop(sms, message, log)),
  };
}
