import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Profile } from '@minha-luz/core/profile';
import { noOfficialPdf, unitNotMatched, utilityContract } from '@minha-luz/core/utility/contract';
import { answerProblem } from '@minha-luz/server/http/problems';
import { serveRoute } from '@minha-luz/server/http/serve-route';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

import { BackOffice } from './back-office';
import { Grid } from './grid';
import type { Ledger } from './ledger';
import { officialPdf } from './official-pdf';
import { matchUnit, receiveRequest, withdrawRequest } from './receive-request';

const SLOW_MS = 12_000;
const SHUTDOWNS_A_PAGE = 500;

/** When `slow` or `garbled`, the utility does the work and only its answer goes wrong. */
export const AVAILABILITIES = ['up', 'slow', 'down', 'garbled'] as const;

/** A fault of one route, such as a firewall's or a bug's. */
export interface Meddling {
  path: string;
  /** May answer in the route's place. */
  before?: (request: FastifyRequest, reply: FastifyReply) => unknown;
  /** Gives the answer to send, once the work is done. */
  after?: (answer: unknown) => unknown;
}

export interface StandInUtility {
  url: string;
  apiKey: string;
  availability: (typeof AVAILABILITIES)[number];
  meddling?: Meddling;
  ledger: Ledger;
  office: BackOffice;
  grid: Grid;
  stop: () => Promise<void>;
}

function serveContract(fastify: FastifyInstance, office: BackOffice, profile: Profile): void {
  const { ledger } = office;
  const asChanges = (kind: string, records: (object | undefined)[]): object[] =>
    records.flatMap((record) => (record ? { kind, record } : []));

  serveRoute(fastify, utilityContract.matchUnit, ({ body }) => {
    const unit = matchUnit(ledger, body.unitNumber, body.taxId);
    if (!unit) throw unitNotMatched();
    return { unitId: unit.id };
  });

  serveRoute(fastify, utilityContract.readUnits, ({ query }) => ({
    changes: query.ids
      .split(',')
      .flatMap((id) => [
        ...asChanges('unit', [ledger.find('unit', id)]),
        ...asChanges('bill', ledger.billsOf(id)),
      ]),
  }));

  serveRoute(fastify, utilityContract.readShutdowns, ({ query }) => {
    const shutdowns = ledger.all('shutdown');
    const from = Number(query.cursor ?? 0);
    const to = from + SHUTDOWNS_A_PAGE;
    return {
      changes: asChanges('shutdown', shutdowns.slice(from, to)),
      cursor: to < shutdowns.length ? String(to) : null,
    };
  });

  serveRoute(fastify, utilityContract.readProtocols, ({ query }) => ({
    changes: asChanges(
      'protocol',
      query.ids.split(',').map((id) => ledger.find('protocol', id)),
    ),
  }));

  serveRoute(fastify, utilityContract.readChanges, ({ query }) =>
    ledger.changesAfter(query.cursor),
  );

  serveRoute(fastify, utilityContract.readBillPdf, ({ params }) => {
    const bill = ledger.find('bill', params.id);
    if (!bill?.hasOfficialPdf) throw noOfficialPdf();
    return officialPdf(profile, ledger, bill);
  });

  serveRoute(fastify, utilityContract.submitRequests, ({ body }) => ({
    outcomes: body.requests.map((request) => receiveRequest(office, request)),
  }));

  serveRoute(fastify, utilityContract.withdrawRequest, ({ params }) =>
    withdrawRequest(ledger, params.key),
  );
}

/** A utility that speaks the contract over HTTP on loopback, and can be made to fail. */
export async function startUtility(
  ledger: Ledger,
  profile: Profile,
  now: () => Date,
): Promise<StandInUtility> {
  const fastify = Fastify({ forceCloseConnections: true });
  const office = new BackOffice(ledger, now, profile.timeZone);

  fastify.setErrorHandler(answerProblem);
  fastify.addHook('onRequest', (request, reply, done) => {
    if (utility.availability === 'down') void reply.code(503).send('Service Unavailable');
    else if (request.headers.authorization === `Bearer ${utility.apiKey}`) done();
    else void reply.code(401).send('Unauthorized');
  });
  const meddlingWith = ({ routeOptions }: FastifyRequest): Meddling | undefined =>
    utility.meddling?.path === routeOptions.url ? utility.meddling : undefined;
  fastify.addHook('preHandler', async (request, reply) => {
    await meddlingWith(request)?.before?.(request, reply);
  });
  fastify.addHook(
    'preSerialization',
    async (request, _reply, answer) => (await meddlingWith(request)?.after?.(answer)) ?? answer,
  );
  fastify.addHook('onSend', async (_request, _reply, payload) => {
    if (utility.availability === 'slow') await sleep(SLOW_MS, undefined, { ref: false });
    return utility.availability === 'garbled' ? '{"outcomes": [<html>' : payload;
  });
  serveContract(fastify, office, profile);

  const utility: StandInUtility = {
    url: await fastify.listen({ host: '127.0.0.1', port: 0 }),
    apiKey: randomUUID(),
    availability: 'up',
    ledger,
    office,
    grid: new Grid(ledger, now),
    stop: () => fastify.close(),
  };
  return utility;
}
