import { useLingui } from '@lingui/react/macro';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Row } from '../../ui/row';
import { useTime } from '../../ui/use-time';

const COUNT_HOURS_BELOW = 72;

/** A deadline, counting down. */
export function Deadline({ deadline }: { deadline: string }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const minutesLeft = Math.ceil((Date.parse(deadline) - time.now.getTime()) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(minutesLeft / 60), minutesLeft % 60];
  const days = Math.floor(hours / 24);
  const moment = time.moment(deadline);
  const age = time.age(deadline);

  const left = hours < COUNT_HOURS_BELOW ? t`${hours} h ${minutes} min left` : t`${days} days left`;
  return (
    <Row
      icon={Timer}
      tone={minutesLeft > 0 ? 'brand' : 'danger'}
      title={t`Deadline: ${moment}`}
      detail={minutesLeft > 0 ? left : t`It ended ${age}`}
    />
  );
}
