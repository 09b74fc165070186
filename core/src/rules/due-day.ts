import { dueDayChangedRecently, dueDayNotOffered, dueDayUnchanged } from '../api/due-day';
import type { Refusal } from '../http/refusal';
import { addDays, addMonths, monthOf } from '../time/days';
import type { Unit } from '../utility/records';

type DueDay = Pick<Unit, 'dueDay' | 'dueDayChangeDate'>;

/** Art. 338. */
const MONTHS_BETWEEN_CHANGES = 12;

/** After a change on 29 February it is 1 March, since the 28th would be a day short. */
export function nextChangeDateAfter(changeDate: string): string {
  const month = addMonths(monthOf(changeDate), MONTHS_BETWEEN_CHANGES);
  return addDays(`${month}-01`, Number(changeDate.slice(8)) - 1);
}

/** The day from which the due day may change again, or null if it may today. */
export function dueDayFixedUntil({ dueDayChangeDate }: DueDay, today: string): string | null {
  const nextChangeDate = dueDayChangeDate && nextChangeDateAfter(dueDayChangeDate);
  return nextChangeDate && today < nextChangeDate ? nextChangeDate : null;
}

export function dueDayRefusal(
  unit: DueDay,
  dueDay: number,
  dueDays: number[],
  today: string,
): Refusal | null {
  if (!dueDays.includes(dueDay)) return dueDayNotOffered({ dueDays });
  const nextChangeDate = dueDayFixedUntil(unit, today);
  if (nextChangeDate) return dueDayChangedRecently({ nextChangeDate });
  return dueDay === unit.dueDay ? dueDayUnchanged() : null;
}
