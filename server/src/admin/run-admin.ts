import * as v from 'valibot';

import { createDb, createPool, type Db } from '../db/database';
import { migrate } from '../db/migrate';
import { createUtility } from '../gateways/utility';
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
import { LIFT_BAR_USAGE, liftBarCommand, LiftBarError } from './lift-bar';

const USAGE = `Commands:
  ${IMPORT_USAGE}
  check-utility [--unit NUMBER --tax-id NUMBER] [--cursor CURSOR] [--write]
  ${LIFT_BAR_USAGE}`;

/** Their messages are written for the operator, who has no use for a stack. */
const EXPLAINED = [SettingsError, ImportError, LiftBarError];

/** Resolves to the exit code. */
type Command = (args: string[], environment: NodeJS.ProcessEnv) => Promise<number>;

async function withDatabase(url: string, work: (db: Db) => Promise<void>): Promise<void> {
  const pool = createPool(url, 3, createLog('error'));
  try {
    await blaming('DATABASE_URL', pool.query('select'));
    await migrate(pool);
    await work(createDb(pool));
  } finally {
    await pool.end();
  }
}

const runImport: Command = async (args, environment) => {
  const env = readSettings(v.pick(Settings, ['DATABASE_URL', 'PROFILE_FILE']), environment);
  const profile = await blaming('PROFILE_FILE', readProfile(env.PROFILE_FILE));
  await withDatabase(env.DATABASE_URL, (db) => importCommand(args, { db, profile }));
  return 0;
};

const runLiftBar: Command = async (args, environment) => {
  const env = readSettings(v.pick(Settings, ['DATABASE_URL', 'SIGNING_KEY']), environment);
  const utility = createUtility(utilityAddressOf(readSettings(UtilitySettings, environment)));
  const settings = { signingKey: env.SIGNING_KEY };
  await withDatabase(env.DATABASE_URL, (db) => liftBarCommand(args, { db, settings, utility }));
  return 0;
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
  ['lift-bar', runLiftBar],
]);

export const runAdmin: Command = async ([name = '', ...args], environment) => {
  try {
    const command = COMMANDS.get(name);
    if (command) return await command(args, environment);
    console.error(USAGE);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code?.startsWith('ERR_PARSE_ARGS')) console.error(`${message}\n${USAGE}`);
    else if (EXPLAINED.some((kind) => error instanceof kind)) console.error(message);
    else console.error(error);
  }
  return 1;
};
