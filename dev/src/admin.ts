import { runAdmin } from '@minha-luz/server/admin/run-admin';
import { readProfile } from '@minha-luz/server/read-profile';

import { DATABASE_URL, SetupError } from './database';
import { openDemoDatabase, type SavedDemo } from './demo/demo-database';
import { DEMO_PROFILE_FILE } from './demo/profile';
import { startDemo } from './demo/start-demo';
import { Ledger } from './utility/ledger';
import { startUtility } from './utility/start-utility';

// The admin command on the demo's database, and on a stand-in with a copy of the demo's books.

/** Seeds the demo first if it never ran, or its first run would wipe what is imported now. */
async function readDemo(): Promise<SavedDemo> {
  const saved = await openDemoDatabase({ reset: false });
  if (saved.ledger) return saved;
  const demo = await startDemo({ reset: false });
  await demo.stop();
  return openDemoDatabase({ reset: false });
}

try {
  const profile = await readProfile(DEMO_PROFILE_FILE);
  const { ledger, signingKey } = await readDemo();
  const utility = await startUtility(new Ledger(ledger), profile, () => new Date());
  process.exitCode = await runAdmin(process.argv.slice(2), {
    DATABASE_URL,
    PROFILE_FILE: DEMO_PROFILE_FILE,
    SIGNING_KEY: signingKey,
    UTILITY_URL: utility.url,
    UTILITY_API_KEY: utility.apiKey,
  });
  await utility.stop();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
