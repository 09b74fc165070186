import type { LightingBody } from '@minha-luz/core/api/reference-data';
import { formatPhone, Phone } from '@minha-luz/core/formats/contact';
import * as v from 'valibot';

import { counted, type Importer } from '../importer';
import { replaceRows } from '../store-rows';
import { choiceCell, parsed, textCell } from '../table/cells';
import { DistinctRecords } from '../table/distinct-records';
import { optional } from '../table/header';
import { municipalityColumn } from '../table/municipality-column';
import { readRows } from '../table/read-rows';

const MAX_WEBSITE_LENGTH = 300;

/** Also the numbers that only services have: 156, 4004-0000 and 0800, whose zero spreadsheets drop. */
function parsePhone(text: string): string | undefined {
  const digits = text.replace(/[\s().-]/g, '');
  if (/^1\d{2,4}$/.test(digits)) return digits;
  if (/^[34]0\d{6}$/.test(digits)) return digits.replace(/^\d{4}/, '$&-');
  if (/^0?[38]00\d{6,7}$/.test(digits))
    return digits.replace(/^0?(\d00)(\d+)(\d{4})$/, '0$1 $2 $3');
  return v.safeParse(Phone, text).success ? formatPhone(text) : undefined;
}

/** The app opens this address, so it must be a web page and nothing else. */
function parseWebsite(text: string): string | undefined {
  const address = /^https?:\/\//i.test(text) ? text : `https://${text}`;
  const isPage = /^https?:\/\/[\p{L}\d.-]+\.\p{L}{2,}(:\d+)?([/?#]\S*)?$/iu.test(address);
  if (!isPage || address.length > MAX_WEBSITE_LENGTH || !URL.canParse(address)) return undefined;
  return new URL(address).href;
}

const PhoneCell = parsed(parsePhone, 'is not a phone such as 156, 0800 000 0116 or (41) 3350-0000');
const WebsiteCell = parsed(parseWebsite, 'is not the address of a web page');

const COLUMNS = {
  kind: {
    names: ['kind', 'tipo', 'responsavel'],
    cell: choiceCell<LightingBody['kind']>({
      city_hall: ['city_hall', 'prefeitura', 'municipio'],
      utility: ['utility', 'distribuidora'],
    }),
  },
  name: { names: ['name', 'nome', 'orgao', 'body'], cell: textCell(120) },
  phone: optional(PhoneCell, 'phone', 'telefone', 'fone'),
  website: optional(WebsiteCell, 'website', 'site', 'url'),
};

export const importLighting: Importer = async (text, settings) => {
  const columns = { ...COLUMNS, municipality: municipalityColumn(settings) };
  const bodies = new DistinctRecords<LightingBody>();
  for await (const row of readRows(text, columns)) {
    const body = {
      municipalityId: row.read('municipality'),
      kind: row.read('kind'),
      name: row.read('name'),
      phone: row.read('phone'),
      website: row.read('website'),
    };
    if (!body.phone && !body.website) throw row.refusal('phone', 'is empty, and so is the website');
    bodies.add(body.municipalityId, body, row, 'municipality');
  }
  await replaceRows(settings.db, 'lightingBodies', 'municipalityId', bodies.all());
  return counted(bodies.all().length, 'lighting body', 'lighting bodies');
};
