import { parseArgs } from 'node:util';

import type { Profile } from '@minha-luz/core/profile';
import { utilityContract } from '@minha-luz/core/utility/contract';
import * as v from 'valibot';

import { createUtility, type UtilityAddress } from '../../gateways/utility';
import { SettingsError } from '../../settings';
import { type Checks, explain } from './check';
import { readChecks } from './read-checks';
import { unitChecks } from './unit-checks';
import { writeChecks } from './write-checks';

const OPTIONS = {
  unit: { type: 'string' },
  'tax-id': { type: 'string' },
  cursor: { type: 'string' },
  write: { type: 'boolean' },
} as const;

interface CheckTools {
  address: UtilityAddress;
  profile: Profile;
  print: (line: string) => void;
}

async function countFailures(checks: Checks, print: CheckTools['print']): Promise<number> {
  let failures = 0;
  for (const [rule, trial] of Object.entries(checks)) {
    try {
      await trial();
      print(`ok    ${rule}`);
    } catch (error) {
      failures++;
      print(`FAIL  ${rule}\n      ${explain(error)}.`);
    }
  }
  return failures;
}

/** Tries the contract with the server's own client, and resolves to whether all of it held. */
export async function checkUtility(
  args: string[],
  { address, profile, print }: CheckTools,
): Promise<boolean> {
  const { unit, 'tax-id': taxId, cursor, write } = parseArgs({ args, options: OPTIONS }).values;
  const known = v.safeParse(utilityContract.matchUnit.body, { unitNumber: unit, taxId });
  if (!known.success && (unit ?? taxId) !== undefined) {
    throw new SettingsError("--unit and --tax-id go together: a unit's number and its holder's.");
  }

  const { call } = createUtility(address);
  const checks = {
    ...readChecks(call, address, profile, cursor),
    ...(known.success && unitChecks(call, known.output)),
    ...(write && writeChecks(call, profile, new Date(), known.success ? known.output : undefined)),
  };
  const failures = await countFailures(checks, print);

  const total = Object.keys(checks).length;
  print(`\n${total - failures} of ${total} checks passed.`);
  if (!known.success) print('Units and bills were not tried: add --unit and --tax-id.');
  if (!write) print('Requests were not tried: add --write, which leaves test requests behind.');
  return failures === 0;
}
