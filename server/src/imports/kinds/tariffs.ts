import { formatPrice } from '@minha-luz/core/formats/numbers';
import * as v from 'valibot';

import { ImportError } from '../import-error';
import { counted, type Importer } from '../importer';
import { replaceRows } from '../store-rows';
import { choiceCell, DayCell, PricePerMwhCell, withoutZeroDecimals } from '../table/cells';
import { DistinctRecords } from '../table/distinct-records';
import { type Columns, compact } from '../table/header';
import { readRows } from '../table/read-rows';
import type { Row } from '../table/row';

/** A distributor's name or CNPJ, with or without the leading zeros that spreadsheets drop. */
function identity(text: string): string {
  return compact(withoutZeroDecimals(text)).replace(/^0+/, '');
}

/** The 3472 of "RESOLUÇÃO HOMOLOGATÓRIA Nº 3.472, DE 17 DE JUNHO DE 2025". */
function resolutionNumber(text: string): number {
  return Number(/\d+/.exec(text.replaceAll('.', ''))?.[0] ?? 0);
}

const Term = v.pipe(v.string(), v.transform(compact));
const Identity = v.pipe(v.string(), v.transform(identity));
const Resolution = v.pipe(v.string(), v.transform(resolutionNumber));

const COLUMNS = {
  resolution: { names: ['DscREH'], cell: Resolution, optional: true },
  agent: { names: ['SigAgente'], cell: Identity, optional: true },
  cnpj: { names: ['NumCNPJDistribuidora'], cell: Identity },
  validFrom: { names: ['DatInicioVigencia'], cell: DayCell },
  basis: { names: ['DscBaseTarifaria'], cell: Term },
  subgroup: { names: ['DscSubGrupo'], cell: Term },
  modality: { names: ['DscModalidadeTarifaria'], cell: Term },
  class: { names: ['DscClasse'], cell: Term },
  subclass: { names: ['DscSubClasse'], cell: Term },
  detail: { names: ['DscDetalhe'], cell: Term },
  unit: { names: ['DscUnidadeTerciaria'], cell: choiceCell({ mwh: ['MWh', 'R$/MWh'] }) },
  distribution: { names: ['VlrTUSD'], cell: PricePerMwhCell },
  energy: { names: ['VlrTE'], cell: PricePerMwhCell },
} satisfies Columns;

type TariffRow = Row<typeof COLUMNS>;

interface Ruling {
  resolution: number;
  validFrom: string;
  priceMillicents: number;
}

function isHousehold(row: TariffRow): boolean {
  return (
    row.read('subgroup') === 'b1' &&
    row.read('basis') === 'tarifadeaplicacao' &&
    row.read('modality') === 'convencional' &&
    row.read('class') === 'residencial' &&
    row.read('subclass') === 'residencial' &&
    row.read('detail') === 'naoseaplica'
  );
}

function readRuling(row: TariffRow): Ruling {
  // Reading it refuses a price in any other unit.
  row.read('unit');
  const priceMillicents = row.read('distribution') + row.read('energy');
  if (priceMillicents === 0) throw row.refusal('energy', 'makes the tariff zero');
  return { resolution: row.read('resolution'), validFrom: row.read('validFrom'), priceMillicents };
}

/** ANEEL's file has every tariff of every distributor. Only this one's household tariff is kept. */
export const importTariffs: Importer = async (
  text,
  { db, profile, distributor = profile.cnpj },
) => {
  const ours = identity(distributor);
  const rulings = new DistinctRecords<Ruling>();
  for await (const row of readRows(text, COLUMNS)) {
    if ((row.read('cnpj') !== ours && row.read('agent') !== ours) || !isHousehold(row)) continue;
    const ruling = readRuling(row);
    rulings.add(`${ruling.resolution}/${ruling.validFrom}`, ruling, row, 'validFrom');
  }

  // A later resolution can correct the price from the same day on.
  const inOrder = rulings
    .all()
    .sort((a, b) => a.validFrom.localeCompare(b.validFrom) || a.resolution - b.resolution);
  const tariffs = inOrder
    .filter(({ validFrom }, index) => validFrom !== inOrder[index + 1]?.validFrom)
    .map(({ validFrom, priceMillicents }) => ({ validFrom, priceMillicents }));
  const last = tariffs.at(-1);
  if (!last) {
    throw new ImportError(
      `no row has the B1 conventional residential tariff of "${distributor}". If column "NumCNPJDistribuidora" has another number, or a spreadsheet rounded it, pass the SigAgente with --distributor`,
    );
  }
  await replaceRows(db, 'tariffs', 'validFrom', tariffs);
  return `${counted(tariffs.length, 'tariff')}, the last ${formatPrice(last.priceMillicents)} a kWh from ${last.validFrom}`;
};
