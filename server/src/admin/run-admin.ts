import * as v from 'valibot';

import { createDb, createPool } from '../db/database';
import { migrate } from '../db/migrate';
import { IMPORT_USAGE, importCommand } from '../imports/import-command';
import { ImportError } from '../imports/import-error';
import { createLog } from '../log';
import { readProfile } from '../read-profile';
import {
  blaming,
  readSettings,
  Settings,
  SettingsError,
  utilityAddressOf,
  UtilitySettings,
} from '../settings';
import { checkUtility } from './check-utility/check-utility';

const USAGE = `Commands:
  ${IMPORT_USAGE}
  check-utility [--unit NUMBER --tax-id NUMBER] [--cursor CURSOR] [--write]`;

/** Resolves to the exit code. */
type Command = (args: string[], environment: NodeJS.ProcessEnv) => Promise<number>;

const runImport: Command = async (args, environment) => {
  const env = readSettings(v.pick(Settings, ['DATABASE_URL', 'PROFILE_FILE']), environment);
  const profile = await blaming('PROFILE_FILE', readProfile(env.PROFILE_FILE));
  const pool = createPool(env.DATABASE_URL, 3, createLog('error'));
  try {
    await blaming('DATABASE_URL', pool.query('select'));
    await migrate(pool);
    await importCommand(args, { db: createDb(pool), profile });
    return 0;
  } finally {
    await pool.end();
  }
};

const runCheckUtility: Command = async (args, environment) => {
  const env = readSettings(UtilitySettings, environment);
  const profile = await blaming('PROFILE_FILE', readProfile(env.PROFILE_FILE));
  const tools = { address: utilityAddressOf(env), profile, print: console.log };
  return (await checkUtility(args, tools)) ? 0 : 1;
};

const COMMANDS = new Map([
  ['import', runImport],
  ['check-utility', runCheckUtility],
]);

export const runAdmin: Command = async ([name = '', ...args], environment) => {
  try {
    const command = COMMANDS.get(name);
    if (command) return await command(args, environment);
    console.error(USAGE);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code?.startsWith('ERR_PARSE_ARGS')) console.error(`${message}\n${USAGE}`);
    else if (error instanceof SettingsError || error instanceof ImportError) console.error(message);
    else console.error(error);
  }
  return 1;
};
