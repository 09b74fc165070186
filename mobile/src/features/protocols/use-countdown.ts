import { useLingui } from '@lingui/react/macro';
import { MINUTE_MS } from '@minha-luz/core/time/days';

import type { Tone } from '../../ui/theme';
import { useTime } from '../../ui/use-time';

const COUNT_HOURS_BELOW = 72;

/** The time left until a deadline, in words that keep up with the clock. */
export function useCountdown(deadline: string): { tone: Tone; text: string } {
  const { t } = useLingui();
  const time = useTime();
  const minutesLeft = Math.ceil((Date.parse(deadline) - time.now.getTime()) / MINUTE_MS);
  if (minutesLeft <= 0) {
    const age = time.age(deadline);
    return { tone: 'danger', text: t`It ended ${age}` };
  }
  const [hours, minutes] = [Math.floor(minutesLeft / 60), minutesLeft % 60];
  const days = Math.floor(hours / 24);
  const text = hours < COUNT_HOURS_BELOW ? t`${hours} h ${minutes} min left` : t`${days} days left`;
  return { tone: 'brand', text };
}
