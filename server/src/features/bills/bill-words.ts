import type { BillStatus } from '@minha-luz/core/rules/bill-status';
import type { PayChannel, TariffFlag } from '@minha-luz/core/utility/records';

export const STATUS_NAMES: Record<BillStatus, string> = {
  open: 'Em aberto',
  overdue: 'Vencida',
  paid: 'Paga',
};

export const FLAG_NAMES: Record<TariffFlag, string> = {
  green: 'Verde',
  yellow: 'Amarela',
  red1: 'Vermelha 1',
  red2: 'Vermelha 2',
  scarcity: 'Escassez hídrica',
};

export const CHANNEL_NAMES: Record<PayChannel, string> = {
  pix: 'Pix',
  bank: 'Banco',
  lottery: 'Lotérica',
  direct_debit: 'Débito automático',
  card: 'Cartão',
  other: 'Outro meio',
};
