import { createLog } from '@minha-luz/server/log';
import { readProfile } from '@minha-luz/server/read-profile';

import { DATABASE_URL } from '../database';
import { codeIn } from '../inbox';
import { type Stack, type StackOptions, startStack } from '../stack';
import { Ledger } from '../utility/ledger';
import { openDemoDatabase, saveLedger } from './demo-database';
import { DEMO_PROFILE_FILE } from './profile';
import { seedDemo } from './seed';

const SAVE_EVERY_MS = 500;

type DemoOptions = Pick<StackOptions, 'listen' | 'settings'> & { reset: boolean };

/** The stack with the demo's data, seeded on first use and kept from then on. */
export async function startDemo({ listen, settings, reset }: DemoOptions): Promise<Stack> {
  const saved = await openDemoDatabase({ reset });
  const ledger = new Ledger(saved.ledger);
  const stack = await startStack({
    databaseUrl: DATABASE_URL,
    profile: await readProfile(DEMO_PROFILE_FILE),
    log: createLog('error'),
    ledger,
    listen,
    settings: { ...settings, signingKey: saved.signingKey },
  });
  const { background } = stack.server.ctx;
  if (!saved.ledger) await seedDemo(stack);

  let savedWrites = -1;
  async function save(): Promise<'soon'> {
    const writes = ledger.state.version + ledger.state.outcomes.size;
    if (writes !== savedWrites) await saveLedger(ledger.state);
    savedWrites = writes;
    return 'soon';
  }
  background.loop({ name: 'save-demo', pauseMs: SAVE_EVERY_MS, step: save });
  await background.start();

  stack.inbox.on('message', (message) => {
    const code = codeIn(message);
    if (code) console.log(`One-time code for ${message.to}: ${code}`);
  });

  return {
    ...stack,
    async stop() {
      await stack.stop();
      await save();
    },
  };
}
