import { addDays } from '@minha-luz/core/time/days';
import { wallClock } from '@minha-luz/core/time/wall-clock';
import type {
  Bill,
  PayChannel,
  ProtocolProgress,
  ProtocolStatus,
  Unit,
} from '@minha-luz/core/utility/records';

import type { Ledger } from './ledger';

const CUT_NOTICE_DAYS = 15;

/** What the utility's agents do to bills, units and protocols. */
export class BackOffice {
  constructor(
    readonly ledger: Ledger,
    private readonly now: () => Date,
    private readonly timeZone: string,
  ) {}

  today(): string {
    return wallClock(this.now(), this.timeZone).day;
  }

  payBill(id: string, channel: PayChannel = 'pix'): Bill {
    const { amountCents } = this.ledger.get('bill', id);
    return this.ledger.update('bill', id, {
      payment: { paidDate: this.today(), amountCents, channel },
    });
  }

  makeOverdue(id: string, days: number): Bill {
    const dueDate = addDays(this.today(), -days);
    return this.ledger.update('bill', id, { dueDate, payableUntil: null, payment: null });
  }

  sendCutNotice(unitId: string): Unit {
    return this.ledger.update('unit', unitId, {
      cutNoticeDate: addDays(this.today(), CUT_NOTICE_DAYS),
    });
  }

  cut(unitId: string, reason: 'debt' | 'safety'): Unit {
    const cut = { reason, at: this.now().toISOString() };
    return this.ledger.update('unit', unitId, { supplyStatus: 'cut', cut });
  }

  reconnect(unitId: string): Unit {
    return this.ledger.update('unit', unitId, {
      supplyStatus: 'normal',
      cut: null,
      cutNoticeDate: null,
    });
  }

  changeHolder(unitId: string, holder: Unit['holder']): Unit {
    const contractId = `C${unitId}-${this.ledger.state.version}`;
    return this.ledger.update('unit', unitId, {
      holder,
      contractId,
      billEmail: null,
      dueDayChangeDate: null,
    });
  }

  /** Finishing a reconnection also turns the power back on. */
  moveProtocol(id: string, status: ProtocolStatus, note: string | null = null): ProtocolProgress {
    const [request] = this.ledger.requestsOf(id);
    const reconnects =
      request?.details.type === 'reconnection' || request?.details.type === 'paymentNotice';
    if (status === 'done' && reconnects && request.unitId) this.reconnect(request.unitId);

    const earlier = this.ledger.find('protocol', id)?.events ?? [];
    const events = [...earlier, { status, note, at: this.now().toISOString() }];
    return this.ledger.put('protocol', { id, status, events, deadline: null });
  }
}
