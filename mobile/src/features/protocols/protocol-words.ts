import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { isHazard } from '@minha-luz/core/rules/protocol-status';
import type { ProtocolStatus } from '@minha-luz/core/utility/records';
import type { DetailsOf, RequestType } from '@minha-luz/core/utility/requests';

export const TYPE_NAMES: Record<RequestType, MessageDescriptor> = {
  outage: msg`Power outage`,
  selfReading: msg`Self-reading`,
  dueDate: msg`Due date change`,
  reconnection: msg`Reconnection`,
  paymentNotice: msg`Payment notice`,
  contact: msg`Contact data`,
  digitalBill: msg`Digital bill`,
  ombudsman: msg`Ombudsman`,
};

export function nameOf({ type, requests }: Protocol): MessageDescriptor {
  return requests.some(isHazard) ? msg`Fallen wire` : TYPE_NAMES[type];
}

export const STATUS_NAMES: Record<ProtocolStatus, MessageDescriptor> = {
  open: msg({ message: 'Open', context: 'protocol' }),
  in_progress: msg({ message: 'In progress', context: 'protocol' }),
  done: msg({ message: 'Done', context: 'protocol' }),
  rejected: msg({ message: 'Rejected', context: 'protocol' }),
};

export const LETTER_KIND_NAMES: Record<DetailsOf<'ombudsman'>['kind'], MessageDescriptor> = {
  complaint: msg`Complaint`,
  praise: msg`Praise`,
  suggestion: msg`Suggestion`,
  report: msg({ message: 'Report', context: 'of wrongdoing' }),
};

/** What happens next while a protocol is open, and what holds once it is done. */
export const PROSPECTS: Record<RequestType, Record<'open' | 'done', MessageDescriptor>> = {
  outage: {
    open: msg`The operations centre will locate the fault and send a crew.`,
    done: msg`This report is closed. If you still have no power, report it again.`,
  },
  selfReading: {
    open: msg`Your reading is being checked.`,
    done: msg`Your reading will be used on the next bill.`,
  },
  dueDate: {
    open: msg`The new due day is being set up.`,
    done: msg`The new due day applies from the next bill.`,
  },
  reconnection: {
    open: msg`A crew will turn the power back on. Leave the way to the meter clear.`,
    done: msg`The power has been turned back on.`,
  },
  paymentNotice: {
    open: msg`If your proof of payment is accepted, the power returns by the deadline.`,
    done: msg`Your proof of payment was accepted.`,
  },
  contact: {
    open: msg`An agent will verify the change before it applies to your units.`,
    done: msg`Your contact data is up to date.`,
  },
  digitalBill: {
    open: msg`The way your bill is delivered is being changed.`,
    done: msg`The change applies from the next billing cycle.`,
  },
  ombudsman: {
    open: msg`The ombudsman will answer in writing, here.`,
    done: msg`The ombudsman has answered.`,
  },
};
