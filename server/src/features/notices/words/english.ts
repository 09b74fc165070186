import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { formatDay } from '@minha-luz/core/time/days';

import { type Phrasebook, sentences, type ShutdownTerms } from './phrasebook';

const PROTOCOL_TITLES = {
  open: 'Your request is being looked at again',
  in_progress: 'We are working on your request',
  done: 'Your request was completed',
  rejected: 'Your request was not accepted',
};

const where = ({ unitId, areas, city }: ShutdownTerms): string =>
  unitId ? `Unit ${unitId}, area: ${areas}.` : `${city}, area: ${areas}.`;

const forecast = ({ restoreAt }: ShutdownTerms): string =>
  restoreAt ? `Expected back: ${restoreAt}.` : 'There is no estimate yet.';

const fullStory = (terms: ShutdownTerms): string =>
  sentences(where(terms), terms.cause && `Cause: ${terms.cause}.`, forecast(terms));

export const english: Phrasebook = {
  andOthers: (count) => `and ${count} more`,
  shutdown: {
    nearby: ({ city, areas }) => ({
      title: `Outage in ${city}`,
      body: `Area: ${areas}. So far, your unit is not among those affected.`,
    }),
    outage: (terms) => ({
      title: 'Outage at your unit',
      body: fullStory(terms),
    }),
    cause: (terms) => ({
      title: 'We know why the power went out',
      body: fullStory(terms),
    }),
    estimate: (terms) => ({
      title: 'The estimate has changed',
      body: sentences(forecast(terms), where(terms)),
    }),
    restored: (terms) => ({
      title: 'The lights are back on',
      body: sentences(where(terms), terms.unitId && 'If you still have no power, tell us.'),
    }),
    scheduled: (terms) => ({
      title: 'Power will be off for maintenance',
      body: sentences(`From: ${terms.start}.`, terms.end && `Until: ${terms.end}.`, where(terms)),
    }),
    cancelled: (terms) => ({
      title: 'The maintenance was called off',
      body: sentences(`Power will no longer be turned off on ${terms.start}.`, where(terms)),
    }),
  },
  overdue: ({ amountCents, dueDate }, unitId) => ({
    title: 'A bill is past its due date',
    body: sentences(
      `The bill of ${formatMoney(amountCents)} for unit ${unitId} was due on ${formatDay(dueDate)}.`,
      'If you have paid it, ignore this.',
    ),
  }),
  cutNotice: ({ unitId, cutDate }) => ({
    title: 'Notice of disconnection',
    body: sentences(
      `Power to unit ${unitId} may be cut from ${formatDay(cutDate)}.`,
      'Pay the overdue bills to prevent it.',
    ),
  }),
  protocol: ({ protocolNumber, status }) => ({
    title: PROTOCOL_TITLES[status],
    body: `See the details in protocol ${formatProtocolNumber(protocolNumber)}.`,
  }),
};
