import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { checkUtility } from '@minha-luz/server/admin/check-utility/check-utility';
import { expect, onTestFinished, test } from 'vitest';

import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, grid, apiKey } = world.utility;
const { cursor } = ledger.changesAfter(undefined);
const { unit, bills } = world.unitOf({ taxId: '01234567890', email: null });
ledger.update('bill', bills[0].id, { hasOfficialPdf: true });
grid.open({ kind: 'emergency', municipalityId: CURITIBA, areas: ['Centro'] });

const READS = ['--unit', unit.id, '--tax-id', '012.345.678-90', '--cursor', cursor];

async function check(args: string[], address = {}) {
  const lines: string[] = [];
  const passed = await checkUtility(args, {
    address: { ...world.addresses.utility, ...address },
    profile: world.ctx.profile,
    print: (line) => lines.push(line),
  });
  return { passed, report: lines.join('\n') };
}

/** The stand-in, behind something that spoils each call or each answer's text. */
async function startBrokenUtility({ before = () => ({}), answer = (body) => body }) {
  const server = createServer(async (request, response) => {
    const sent = await text(request);
    const headers = { authorization: request.headers.authorization, ...before() };
    const sound = await fetch(world.utility.url + request.url, {
      method: request.method,
      headers: sent ? { ...headers, 'content-type': 'application/json' } : headers,
      body: sent || undefined,
    });
    response.writeHead(sound.status, { 'content-type': sound.headers.get('content-type') });
    response.end(answer(await sound.text()));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}` };
}

test('the stand-in conforms, and by default nothing in it changes', async () => {
  const before = structuredClone(ledger.state);
  const { passed, report } = await check(READS);
  expect(report).toContain('13 of 13 checks passed.\nRequests were not tried');
  expect(passed).toBe(true);
  expect(ledger.state).toEqual(before);
});

test('with --write, the stand-in takes each request once', async () => {
  expect((await check([...READS, '--write'])).report).toContain('17 of 17 checks passed.');
});

const replacing = (pattern, by) => ({ answer: (body) => body.replace(pattern, by) });

test.each([
  [
    'takes any key',
    { before: () => ({ authorization: `Bearer ${apiKey}` }) },
    'It answered 200, not 401 or 403',
  ],
  [
    'forgets keys',
    { before: () => ledger.state.outcomes.clear() },
    'Its repeat was refused, not accepted',
  ],
  [
    'writes days its own way',
    replacing(/"dueDate":"(\d+)-(\d+)-(\d+)"/g, '"dueDate":"$3/$2/$1"'),
    'changes[1] is not valid (record.dueDate: invalid_day)',
  ],
  ['leaves a field out', replacing(',"more":false', ''), 'wrong form (more: required)'],
  [
    'gives null for no changes',
    replacing('null,"changes":[]', 'null,"changes":null'),
    'changes: invalid',
  ],
  ['pages for ever', replacing('"cursor":null', '"cursor":"0"'), 'The pages never end'],
  ['names a stranger municipality', replacing(CURITIBA, '3550308'), 'which the profile lacks'],
  [
    'refuses in its own words',
    replacing('unit_not_matched', 'nope'),
    'It should be a 404 problem with the code unit_not_matched',
  ],
  ['sends a page for a PDF', replacing('%PDF-', '<html>'), 'The file is not a PDF'],
  ['cuts its answers short', { answer: (body) => body.slice(0, 5) }, 'The answer is not JSON'],
])('a utility that %s fails, and is told so', async (_, fault, finding) => {
  const { passed, report } = await check([...READS, '--write'], await startBrokenUtility(fault));
  expect(report).toContain(finding);
  expect(report).not.toContain('01234567890');
  expect(passed).toBe(false);
});

test('a utility that hangs fails, and is told so', async () => {
  world.utility.availability = 'slow';
  const { passed, report } = await check([], { timeoutMs: 20 });
  expect(report).toContain('No answer came in time');
  expect(passed).toBe(false);
});
