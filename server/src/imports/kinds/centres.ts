import type { ServiceCentre } from '@minha-luz/core/api/reference-data';
import { foldText } from '@minha-luz/core/formats/text';

import { counted, type Importer } from '../importer';
import { insertRows } from '../store-rows';
import { LatitudeCell, LongitudeCell, parsed, textCell } from '../table/cells';
import { DistinctRecords } from '../table/distinct-records';
import { municipalityColumn } from '../table/municipality-column';
import { readRows } from '../table/read-rows';
import { parseOpeningHours } from './parse-opening-hours';

// The app downloads the whole list.
const MAX_CENTRES = 2000;

const HoursCell = parsed(
  parseOpeningHours,
  'is not opening hours such as "seg-sex 08:00-12:00 13:00-17:00; sáb 08:00-12:00"',
);

const COLUMNS = {
  name: { names: ['name', 'nome', 'agencia'], cell: textCell(100) },
  address: { names: ['address', 'endereco'], cell: textCell(200) },
  lat: { names: ['lat', 'latitude'], cell: LatitudeCell },
  lng: { names: ['lng', 'longitude', 'lon', 'long'], cell: LongitudeCell },
  hours: { names: ['hours', 'horario', 'horarios', 'horario_de_atendimento'], cell: HoursCell },
};

/** The file is the whole list, so that a centre which has closed disappears. */
export const importCentres: Importer = async (text, settings) => {
  const columns = { ...COLUMNS, municipality: municipalityColumn(settings) };
  const centres = new DistinctRecords<ServiceCentre>();
  for await (const row of readRows(text, columns, MAX_CENTRES)) {
    const municipalityId = row.read('municipality');
    const name = row.read('name');
    const centre = {
      id: `${municipalityId}-${foldText(name).replaceAll(' ', '-')}`,
      municipalityId,
      name,
      address: row.read('address'),
      lat: row.read('lat'),
      lng: row.read('lng'),
      hours: row.read('hours'),
    };
    centres.add(centre.id, centre, row, 'name');
  }

  const { db, municipalityId } = settings;
  const old = db.deleteFrom('serviceCentres');
  await (municipalityId ? old.where('municipalityId', '=', municipalityId) : old).execute();
  await insertRows(db, 'serviceCentres', centres.all());
  return counted(centres.all().length, 'service centre');
};
