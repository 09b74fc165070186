import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import type { Unit } from '@minha-luz/core/utility/records';
import type { Billing } from '@minha-luz/dev/demo/make-bills';
import { type AccountFields, addAccount, addLink, addUnit } from '@minha-luz/dev/demo/populate';
import { DEMO_PROFILE_FILE } from '@minha-luz/dev/demo/profile';
import { codeIn } from '@minha-luz/dev/inbox';
import { type StackOptions, startStack } from '@minha-luz/dev/stack';
import { createLog } from '@minha-luz/server/log';
import { readProfile } from '@minha-luz/server/read-profile';

import { clientOf } from './client';
import { createClock } from './clock';
import { createTestDatabase } from './database';
import { signToken } from './tokens';

type LinkFields = Parameters<typeof addLink>[3];

interface CustomerOptions {
  account?: Partial<AccountFields>;
  unit?: Partial<Unit>;
  billing?: Billing;
  link?: LinkFields;
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The dev stack on a database and a clock of its own, with no background work until `drain`. */
export async function startWorld(options: Partial<StackOptions> = {}) {
  const database = await createTestDatabase();
  const clock = createClock();
  const logLines: string[] = [];
  const write = (line: string) => {
    logLines.push(line);
    if (line.startsWith('{"level":50')) console.error(JSON.parse(line).err?.stack ?? line);
  };
  const stack = await startStack({
    databaseUrl: database.url,
    profile: await readProfile(DEMO_PROFILE_FILE),
    log: createLog('info', { write }),
    now: clock.now,
    ...options,
  });
  const { ctx, url } = stack.server;
  const drain = () => ctx.background.drain();
  await drain();
  let serial = 500_000;

  /** Another session of an account. */
  async function signIn(user: { id: string; authId: string }) {
    const { id: sessionId } = await ctx.db
      .insertInto('sessions')
      .values({ userId: user.id, createdAt: ctx.now(), lastUsedAt: ctx.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    const token = signToken(ctx.settings.signingKey, { sub: user.authId, sid: sessionId });
    return { sessionId, token, call: clientOf(url, token) };
  }

  /** A new account, signed in, with no units. */
  async function account(fields: Partial<AccountFields> = {}) {
    const identity = { email: `cliente${++serial}@example.com`, taxId: generateCpf(), ...fields };
    const user = await addAccount(ctx, identity);
    return { ...identity, ...user, ...(await signIn(user)) };
  }

  /** A new unit in the utility's books, held by this person and not linked. */
  function unitOf(
    { taxId, email }: { taxId: string; email: string | null },
    { unit, billing }: CustomerOptions = {},
  ) {
    const holder = { name: 'Ana Souza', taxId, email, mobile: null, landline: null };
    return addUnit(stack.utility, { id: String(++serial), holder, ...unit }, billing);
  }

  const link = (user: { id: string; authId: string }, unit: Unit, fields?: LinkFields) =>
    addLink(ctx, user, unit, fields);

  /** A new account, signed in, with one linked unit and its bills, newest first. */
  async function customer(options: CustomerOptions = {}) {
    const user = await account(options.account);
    const { unit, bills } = unitOf(user, options);
    await link(user, unit, options.link);
    return { ...user, unit, bills };
  }

  return {
    ...stack,
    ctx,
    url,
    clock,
    logLines,
    visitor: clientOf(url),
    drain,
    signIn,
    account,
    unitOf,
    link,
    customer,
    crowdOf: (length: number) => Promise.all(Array.from({ length }, () => customer())),
    /** The last one-time code sent to this address or mobile. */
    async codeSentTo(recipient: string) {
      await drain();
      return stack.inbox.to(recipient).map(codeIn).findLast(Boolean);
    },
    /** Undoes what a test may have broken or moved. */
    mend() {
      stack.utility.availability = 'up';
      stack.inbox.refusing = false;
      clock.set(createClock().now().toISOString());
    },
    async stop() {
      await stack.stop();
      await database.drop();
    },
  };
}
