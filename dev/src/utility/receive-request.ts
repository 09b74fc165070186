import { billStatus } from '@minha-luz/core/rules/bill-status';
import type { Outcome } from '@minha-luz/core/utility/contract';
import type { Unit } from '@minha-luz/core/utility/records';
import type { ServiceRequest } from '@minha-luz/core/utility/requests';

import type { BackOffice } from './back-office';
import type { Ledger } from './ledger';

/** Here a unit's 15-digit number is its old one with zeros in front. */
export function matchUnit(ledger: Ledger, unitNumber: string, taxId: string): Unit | undefined {
  const unit = ledger.find('unit', unitNumber.replace(/^0+/, ''));
  return unit?.holder.taxId === taxId ? unit : undefined;
}

function isInArrears(office: BackOffice, { id, contractId }: Unit): boolean {
  return office.ledger
    .billsOf(id)
    .some(
      (bill) => bill.contractId === contractId && billStatus(bill, office.today()) === 'overdue',
    );
}

/** An outage report changes nothing of the holder's, and is wanted whoever sends it. */
function isFromFormerHolder(ledger: Ledger, request: ServiceRequest): boolean {
  const { unitId, contractId, details } = request;
  const contractAt = (id: string): string | undefined => ledger.find('unit', id)?.contractId;
  if (details.type === 'contact') {
    const unitIds = [...details.unitIds, ...details.unverifiedUnitIds];
    return unitIds.some((id) => details.contractIds[id] !== contractAt(id));
  }
  return details.type !== 'outage' && unitId !== null && contractId !== contractAt(unitId);
}

function reasonToRefuse(office: BackOffice, request: ServiceRequest): string | null {
  const { ledger } = office;
  const { unitId, details } = request;
  const unit = unitId === null ? undefined : ledger.find('unit', unitId);
  if (unitId !== null && !unit) return 'Unidade não encontrada.';
  if (isFromFormerHolder(ledger, request)) return 'A unidade mudou de titular.';
  if (details.type === 'outage' && details.unverified) {
    const { unitNumber, taxId } = details.unverified;
    return matchUnit(ledger, unitNumber, taxId)
      ? null
      : 'Unidade não encontrada para este documento.';
  }
  if (details.type === 'reconnection' && unit?.cut?.reason !== 'debt') {
    return 'A unidade não está suspensa por falta de pagamento.';
  }
  if (details.type === 'reconnection' && unit && isInArrears(office, unit)) {
    return 'Ainda há conta vencida nesta unidade.';
  }
  if (details.type === 'dueDate' && unit?.dueDay === details.dueDay) {
    return 'Este já é o dia de vencimento da unidade.';
  }
  return null;
}

/** Carries out what needs no agent. The rest stays open until someone moves it in the console. */
function carryOut(office: BackOffice, { protocolNumber, unitId, details }: ServiceRequest): void {
  const { ledger } = office;
  const finishWith = (change: Partial<Unit>): void => {
    ledger.update('unit', unitId ?? '', change);
    office.moveProtocol(protocolNumber, 'done');
  };

  if (details.type === 'selfReading') {
    // The meter's last reading moves only with the next bill.
    office.moveProtocol(protocolNumber, 'done');
  } else if (details.type === 'dueDate') {
    finishWith({ dueDay: details.dueDay, dueDayChangeDate: office.today() });
  } else if (details.type === 'digitalBill') {
    finishWith({ billEmail: details.email });
  } else if (details.type === 'contact') {
    const { email, mobile, landline } = details;
    for (const id of details.unitIds) {
      ledger.update('unit', id, {
        holder: { ...ledger.get('unit', id).holder, email, mobile, landline },
      });
    }
    if (details.unverifiedUnitIds.length === 0) office.moveProtocol(protocolNumber, 'done');
  }
}

export function receiveRequest(office: BackOffice, request: ServiceRequest): Outcome {
  const { state } = office.ledger;
  const earlier = state.outcomes.get(request.key);
  if (earlier) return earlier;

  const feedLength = state.feed.length;
  const reason = reasonToRefuse(office, request);
  state.requests.push(request);
  if (reason === null) carryOut(office, request);
  else office.moveProtocol(request.protocolNumber, 'rejected', reason);

  const verdict = reason === null ? 'accepted' : 'refused';
  const outcome: Outcome = {
    key: request.key,
    verdict,
    reason,
    changes: state.feed.slice(feedLength),
  };
  state.outcomes.set(request.key, outcome);
  return outcome;
}

export function withdrawRequest({ state }: Ledger, key: string): Outcome {
  const outcome = state.outcomes.get(key) ?? {
    key,
    verdict: 'withdrawn',
    reason: null,
    changes: [],
  };
  state.outcomes.set(key, outcome);
  return outcome;
}
