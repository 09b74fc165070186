import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { UnpaidBill } from '@minha-luz/core/api/home';
import { billStatus, isCarriedOver } from '@minha-luz/core/rules/bill-status';
import { daysBetween } from '@minha-luz/core/time/days';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { useTime } from '../../ui/use-time';

export function DueBadge({ bill }: { bill: UnpaidBill }): ReactNode {
  const { t } = useLingui();
  const { today } = useTime();
  if (bill.status === 'paid') return <Badge tone="brand" icon={Check} label={t`Paid`} />;
  if (isCarriedOver(bill))
    return <Badge tone="muted" icon={Calendar} label={t`Goes on a later bill`} />;

  // Counted here, because a status from the cache may be days old.
  if (billStatus(bill, today) === 'overdue') {
    const days = daysBetween(bill.dueDate, today);
    const label = t`Overdue by ${plural(days, { one: '# day', other: '# days' })}`;
    return <Badge tone="danger" icon={TriangleAlert} label={label} />;
  }
  const lastDay = today > bill.dueDate ? (bill.payableUntil ?? bill.dueDate) : bill.dueDate;
  const days = daysBetween(today, lastDay);
  if (days === 0) return <Badge tone="warning" icon={Calendar} label={t`Due today`} />;
  const label = days === 1 ? t`Due tomorrow` : t`Due in ${days} days`;
  return <Badge tone="brand" icon={Calendar} label={label} />;
}
