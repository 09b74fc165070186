import { fork } from 'node:child_process';
import path from 'node:path';

export default async function startBackend() {
  const backend = fork(path.join(__dirname, '../../../test/support/phone-backend.ts'), {
    cwd: path.join(__dirname, '../../..'),
    execArgv: ['--import', 'tsx'],
  });
  const { serverUrl, worldUrl } = await new Promise((resolve, reject) => {
    backend
      .once('message', resolve)
      .once('exit', () => reject(new Error('The backend did not start')));
  });
  Object.assign(process.env, { TEST_SERVER_URL: serverUrl, TEST_WORLD_URL: worldUrl });
  globalThis.backend = backend;
}
