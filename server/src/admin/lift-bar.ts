import { parseArgs } from 'node:util';

import { Email } from '@minha-luz/core/formats/contact';
import { UnitNumber } from '@minha-luz/core/formats/ids';
import * as v from 'valibot';

import { findUser } from '../features/accounts/users';
import { type BarKeeper, liftBar } from '../features/units/link-bars';
import { fetchUnit, matchUnit } from '../features/units/match-unit';
import type { Utility } from '../gateways/utility';

export const LIFT_BAR_USAGE = 'lift-bar --unit NUMBER --email ADDRESS';

const OPTIONS = { unit: { type: 'string' }, email: { type: 'string' } } as const;
const Arguments = v.object({ unit: UnitNumber, email: Email });

/** Its message tells the operator why nothing was lifted. */
export class LiftBarError extends Error {}

/** Lets an account link a unit again, after the holder undid its link by mistake. */
export async function liftBarCommand(
  args: string[],
  ctx: BarKeeper & { utility: Utility },
): Promise<void> {
  const given = v.safeParse(Arguments, parseArgs({ args, options: OPTIONS }).values);
  if (!given.success) throw new LiftBarError(`Usage: ${LIFT_BAR_USAGE}`);
  const { email, unit: number } = given.output;

  const account = await findUser(ctx.db, { email });
  if (!account) throw new LiftBarError(`No account has the e-mail ${email}.`);
  // From the utility, since the copy drops a unit the night after its last link ends.
  const unitId = await matchUnit(ctx.utility, { unitId: number, taxId: account.taxId });
  const unit = unitId && (await fetchUnit(ctx.utility, unitId));
  if (!unit)
    throw new LiftBarError(`The utility has no unit ${number} under this account's tax number.`);

  const link = { userId: account.id, unitId: unit.id, contractId: unit.contractId };
  if (!(await liftBar(ctx, link)))
    throw new LiftBarError(`${email} is not barred from unit ${unit.id}.`);
  console.log(`${email} may link unit ${unit.id} again.`);
}
