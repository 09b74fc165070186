import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { foldText } from '@minha-luz/core/formats/text';
import type { Profile } from '@minha-luz/core/profile';
import { addMonths, monthOf } from '@minha-luz/core/time/days';
import { type ImportKind, runImport } from '@minha-luz/server/imports/run-import';

import type { Stack } from '../stack';
import { PONTA_GROSSA } from './profile';
import { paranaGeoJson } from './reference/outlines';

// The centres and contacts are made up, and the streets' positions are approximate.

const MONTHS_OF_FLAGS = 24;

function lightingFile({ municipalities, name: utility, phones }: Profile): string {
  const rows = municipalities.map(({ id, name }) => {
    if (id === PONTA_GROSSA) return `${id};utility;${utility};${phones.service};`;
    const website = `https://${foldText(name).replaceAll(' ', '')}.example/iluminacao`;
    return `${id};city_hall;Prefeitura de ${name};156;${website}`;
  });
  return ['ibge_code;kind;name;phone;website', ...rows].join('\n');
}

function tariffsFile({ cnpj }: Profile, month: string): string {
  return [
    'NumCNPJDistribuidora;DatInicioVigencia;DscBaseTarifaria;DscSubGrupo;DscModalidadeTarifaria;DscClasse;DscSubClasse;DscDetalhe;DscUnidadeTerciaria;VlrTUSD;VlrTE',
    `${cnpj};${addMonths(month, -6)}-01;Tarifa de Aplicação;B1;Convencional;Residencial;Residencial;Não se aplica;MWh;480,00;320,00`,
  ].join('\n');
}

/** Runs ahead, so that a demo which is kept for months still has a flag. */
function flagsFile(month: string): string {
  const rows = Array.from(
    { length: MONTHS_OF_FLAGS },
    (_, ahead) => `${addMonths(month, ahead)}-01;Amarela;18,85`,
  );
  return ['DatCompetencia;NomBandeiraAcionada;VlrAdicionalBandeira', ...rows].join('\n');
}

/** Goes through the operator's importers. */
export async function seedReferenceData({ server }: Stack): Promise<void> {
  const { db, profile, today } = server.ctx;
  const load = (kind: ImportKind, content: string | Buffer): Promise<string> =>
    runImport(kind, Readable.from(Buffer.from(content)), { db, profile });

  await load('centres', await readFile(new URL('reference/centres.csv', import.meta.url)));
  await load('streets', await readFile(new URL('reference/streets.csv', import.meta.url)));
  await load('lighting', lightingFile(profile));
  await load('tariffs', tariffsFile(profile, monthOf(today())));
  await load('flags', flagsFile(monthOf(today())));
  await load('boundaries', await paranaGeoJson());
}
