import type { MonthlyFlag } from '@minha-luz/core/api/reference-data';
import { monthOf } from '@minha-luz/core/time/days';
import type { TariffFlag } from '@minha-luz/core/utility/records';

import { counted, type Importer } from '../importer';
import { replaceRows } from '../store-rows';
import { choiceCell, parsed, parseDay, PricePerMwhCell } from '../table/cells';
import { DistinctRecords } from '../table/distinct-records';
import { readRows } from '../table/read-rows';

/** ANEEL names a month by its first day. Any other day means that day and month were swapped. */
function parseMonth(text: string): string | undefined {
  const day = parseDay(text) ?? parseDay(`${text}-01`) ?? parseDay(`01/${text}`);
  return day?.endsWith('-01') ? monthOf(day) : undefined;
}

const COLUMNS = {
  month: {
    names: ['DatCompetencia'],
    cell: parsed(parseMonth, "is not a month's first day, such as 2027-02-01 or 01/02/2027"),
  },
  colour: {
    names: ['NomBandeiraAcionada'],
    cell: choiceCell<TariffFlag>({
      green: ['Verde'],
      yellow: ['Amarela'],
      red1: ['Vermelha P1', 'Vermelha Patamar 1', 'Vermelha 1'],
      red2: ['Vermelha P2', 'Vermelha Patamar 2', 'Vermelha 2'],
      scarcity: ['Escassez Hídrica'],
    }),
  },
  surcharge: { names: ['VlrAdicionalBandeira'], cell: PricePerMwhCell },
};

export const importFlags: Importer = async (text, { db }) => {
  const flags = new DistinctRecords<MonthlyFlag>();
  for await (const row of readRows(text, COLUMNS)) {
    const flag = {
      month: row.read('month'),
      colour: row.read('colour'),
      surchargeMillicents: row.read('surcharge'),
    };
    flags.add(flag.month, flag, row, 'month');
  }
  await replaceRows(db, 'tariffFlags', 'month', flags.all());
  const months = flags
    .all()
    .map(({ month }) => month)
    .sort();
  return `${counted(months.length, 'monthly flag')}, the last for ${months.at(-1) ?? ''}`;
};
