import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatDay } from '@minha-luz/core/time/days';
import type { Bill, PayChannel, TariffFlag } from '@minha-luz/core/utility/records';

export const FLAG_NAMES: Record<TariffFlag, MessageDescriptor> = {
  green: msg({ message: 'green', context: 'flag' }),
  yellow: msg({ message: 'yellow', context: 'flag' }),
  red1: msg({ message: 'red 1', context: 'flag' }),
  red2: msg({ message: 'red 2', context: 'flag' }),
  scarcity: msg({ message: 'water scarcity', context: 'flag' }),
};

export const CHANNEL_NAMES: Record<PayChannel, MessageDescriptor> = {
  pix: msg`Pix`,
  bank: msg`Bank`,
  lottery: msg`Lottery outlet`,
  direct_debit: msg`Direct debit`,
  card: msg`Card`,
  other: msg`Other means`,
};

/** "Paga em 13/11/2026 · Pix". */
export function usePaymentText(): (payment: NonNullable<Bill['payment']>) => string {
  const { t } = useLingui();
  return (payment) => {
    const day = formatDay(payment.paidDate);
    const channel = t(CHANNEL_NAMES[payment.channel]);
    return t`Paid on ${day} · ${channel}`;
  };
}
