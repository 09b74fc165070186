import type { Readable } from 'node:stream';

import type { Profile } from '@minha-luz/core/profile';

import type { Db } from '../db/database';

export interface ImportSettings {
  db: Db;
  profile: Profile;
  /** For a file that does not say which municipality it is about. */
  municipalityId?: string;
  /** Whose tariffs to take from ANEEL's file, if the profile's CNPJ does not find them. */
  distributor?: string;
}

/** Stores what the text holds, inside a transaction, and says what it stored: "12 centres". */
export type Importer = (text: Readable, settings: ImportSettings) => Promise<string>;

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}
