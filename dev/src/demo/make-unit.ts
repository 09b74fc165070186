import { addDays } from '@minha-luz/core/time/days';
import type { Unit } from '@minha-luz/core/utility/records';

import type { Unversioned } from '../utility/ledger';
import { CURITIBA } from './profile';

export type UnitFields = Pick<Unit, 'id' | 'holder'> & Partial<Unit>;

/** A supplied home in Curitiba whose reading window is open today. */
export function makeUnit(fields: UnitFields, today: string): Unversioned<Unit> {
  return {
    contractId: `C${fields.id}`,
    address: 'R. XV de Novembro, 700',
    municipalityId: CURITIBA,
    zone: 'urban',
    connection: 'two_phase',
    supplyStatus: 'normal',
    cut: null,
    cutNoticeDate: null,
    reconnectionFeeCents: 1180,
    shutdownIds: [],
    dueDay: 10,
    dueDayChangeDate: null,
    billEmail: null,
    meter: {
      digits: 5,
      constant: 1,
      lastReading: 10_500,
      lastReadingDate: addDays(today, -28),
      readingWindows: [0, 30, 60].map((days) => ({
        startDate: addDays(today, days - 1),
        endDate: addDays(today, days + 4),
      })),
    },
    ...fields,
  };
}
