import { randomUUID } from 'node:crypto';

import type { Call } from '@minha-luz/core/http/client';
import type { Profile } from '@minha-luz/core/profile';
import { Outcome, utilityContract } from '@minha-luz/core/utility/contract';
import type { ServiceRequest } from '@minha-luz/core/utility/requests';
import * as v from 'valibot';

import { type Checks, insist } from './check';
import { UNKNOWN_NUMBER } from './read-checks';
import type { KnownUnit } from './unit-checks';

const { matchUnit, submitRequests, withdrawRequest } = utilityContract;

/** A suggestion from the distributor to itself, under the last number that we would ever issue. */
function trialRequest({ cnpj, protocolRange }: Profile, now: Date): ServiceRequest {
  const protocolNumber = String(protocolRange.last);
  return {
    key: `${protocolNumber}.${randomUUID()}`,
    protocolNumber,
    unitId: null,
    contractId: null,
    customer: { taxId: cnpj, email: null, mobile: null },
    createdAt: now.toISOString(),
    deadline: null,
    details: {
      type: 'ombudsman',
      kind: 'suggestion',
      subject: 'Teste de integração',
      text: 'Enviado pelo comando check-utility. Pode ser encerrado sem resposta.',
      priorProtocol: null,
    },
    attachment: null,
  };
}

function insistOnVerdict(outcome: Outcome, verdict: Outcome['verdict'], what: string): void {
  insist(outcome.verdict === verdict, `${what} was ${outcome.verdict}, not ${verdict}`);
}

/** The rules that make a request take effect once. Trying them leaves requests in the utility. */
export function writeChecks(call: Call, profile: Profile, now: Date, unit?: KnownUnit): Checks {
  const withdraw = async ({ key }: ServiceRequest): Promise<Outcome> =>
    v.parse(Outcome, await call(withdrawRequest, { params: { key } }));

  async function submit(request: ServiceRequest): Promise<Outcome> {
    const { outcomes } = await call(submitRequests, { body: { requests: [request] } });
    const outcome = v.parse(v.array(Outcome), outcomes).find(({ key }) => key === request.key);
    insist(outcome, "The answer has no outcome for the request's key");
    return outcome;
  }

  return {
    async 'POST /requests refuses a request for an unknown unit by its verdict'() {
      const request = { ...trialRequest(profile, now), unitId: UNKNOWN_NUMBER };
      insistOnVerdict(await submit(request), 'refused', 'The request');
    },
    async 'A key that was seen before keeps its first outcome'() {
      const request = trialRequest(profile, now);
      insistOnVerdict(await submit(request), 'accepted', 'The request');
      // Judged afresh, this would be refused.
      const repeat = { ...request, unitId: UNKNOWN_NUMBER };
      insistOnVerdict(await submit(repeat), 'accepted', 'Its repeat');
      insistOnVerdict(await withdraw(request), 'accepted', 'On a late withdrawal, it');
    },
    async 'A withdrawn key takes no effect when it arrives later'() {
      const request = trialRequest(profile, now);
      insistOnVerdict(await withdraw(request), 'withdrawn', 'The unseen key');
      insistOnVerdict(await submit(request), 'withdrawn', 'The late request');
    },
    ...(unit && {
      async "POST /requests refuses a request under a contract that is not the unit's"() {
        const { unitId } = await call(matchUnit, { body: unit });
        const request = { ...trialRequest(profile, now), unitId, contractId: UNKNOWN_NUMBER };
        insistOnVerdict(await submit(request), 'refused', 'The request');
      },
    }),
  };
}
