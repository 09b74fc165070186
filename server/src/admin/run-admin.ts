import { readProfile } from '../read-profile';
import {
  blaming,
  readSettings,
  SettingsError,
  utilityAddressOf,
  UtilitySettings,
} from '../settings';
import { checkUtility } from './check-utility/check-utility';

const USAGE = `Commands:
  check-utility [--unit NUMBER --tax-id NUMBER] [--cursor CURSOR] [--write]`;

/** Resolves to the exit code. */
type Command = (args: string[], environment: NodeJS.ProcessEnv) => Promise<number>;

const runCheckUtility: Command = async (args, environment) => {
  const env = readSettings(UtilitySettings, environment);
  const profile = await blaming('PROFILE_FILE', readProfile(env.PROFILE_FILE));
  const tools = { address: utilityAddressOf(env), profile, print: console.log };
  return (await checkUtility(args, tools)) ? 0 : 1;
};

const COMMANDS = new Map([['check-utility', runCheckUtility]]);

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
