import type { NoticeData } from '../api/notices';
import { screenOfBill, screenOfDebts } from './bill-screen';
import { screenOfProtocol } from './protocol-screen';

/** The address in the app that a notice leads to, from a tap or from a link in an e-mail. */
export function screenOfNotice(notice: NoticeData): string {
  const { type, unitId, shutdownId = '', billId = '', protocolNumber = '' } = notice;
  switch (type) {
    case 'outage':
      return '/shutdowns?tab=emergency';
    case 'overdue':
      return screenOfBill(unitId ?? '', billId);
    case 'cutNotice':
      return screenOfDebts(unitId ?? '');
    case 'protocol':
      return screenOfProtocol(protocolNumber);
    default:
      return `/shutdowns/${shutdownId}`;
  }
}
