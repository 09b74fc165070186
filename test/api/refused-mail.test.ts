import { randomUUID } from 'node:crypto';

import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { expect, onTestFinished, test, vi } from 'vitest';

import { newMobile } from '../support/accounts';
import { countJobsEverMade, countWaitingJobs, retryJobsNow } from '../support/jobs';
import { useWorld } from '../support/use-world';

const MAILBOX_FULL = '452 4.2.2 Mailbox full';
const NO_SUCH_USER = '550 5.1.1 No such user';
const RELAY_DENIED = '554 5.7.1 Relay access denied';
const THROTTLED = '451 4.7.0 Slow down';

const world = await useWorld();
const { inbox, ctx } = world;
const { grid, office } = world.utility;

const withMobile = () => world.customer({ account: { mobile: newMobile() } });
const mailCounts = (customers) => customers.map(({ email }) => inbox.to(email).length);
const write = ({ call }) =>
  call(writeToOmbudsman, {
    body: { requestId: randomUUID(), kind: 'praise', subject: 'Equipe', text: 'Obrigada.' },
  });
const warn = ({ email }) =>
  ctx.queueMail(ctx.db, { to: email, subject: 'Sua senha foi alterada', text: 'Olá' });
const outage = (customers) =>
  grid.open(
    { kind: 'emergency', municipalityId: CURITIBA, areas: [] },
    customers.map(({ unit }) => unit.id),
  );

test("a full mailbox holds back no one else's receipts, and gets its own later", async () => {
  const [ana, bia] = [await world.account(), await world.account()];
  inbox.bouncing.set(ana.email, MAILBOX_FULL);
  await Promise.all(Array.from({ length: 25 }, () => write(ana)));
  world.clock.advance(1);
  await write(bia);
  await world.drain();
  await world.drain();
  expect(inbox.to(bia.email)).toHaveLength(1);

  inbox.bouncing.clear();
  await retryJobsNow(world);
  expect(inbox.to(ana.email)).toHaveLength(25);
});

test.each([
  ['email', MAILBOX_FULL],
  ['mobile', '403 Not routable. Do not try again.'],
])("an alert to one %s that gets %j holds back no one else's reminder", async (contact, reply) => {
  const [ana, bia] = [await withMobile(), await withMobile()];
  inbox.bouncing.set(ana[contact], reply);
  outage([ana]);
  office.makeOverdue(bia.bills[0].id, 3);
  await world.drain();
  expect(inbox.to(bia[contact])).toMatchObject([{ text: expect.stringContaining('venceu') }]);

  inbox.bouncing.clear();
  await retryJobsNow(world);
  expect(inbox.to(ana[contact])).toMatchObject([{ text: expect.stringContaining('retorno') }]);
});

test('whatever can never arrive is dropped, and logged without the address', async () => {
  const ana = await withMobile();
  inbox.bouncing.set(ana.email, NO_SUCH_USER);
  inbox.bouncing.set(
    ana.mobile,
    '400 Number(s) has/have been denied by white- and/or black-lists.',
  );
  outage([ana]);
  await write(ana);
  await warn(ana);
  await ctx.queueSms(ctx.db, { to: ana.mobile, text: 'Olá' });
  await world.drain();

  expect(await countWaitingJobs(world)).toBe(0);
  const drops = world.logLines.filter((line) => line.includes('A message was dropped'));
  expect(drops.map((line) => JSON.parse(line).reason).sort()).toEqual([
    ...Array(2).fill('The SMS gateway answered 400'),
    ...Array(3).fill('The mail server answered 550 5.1.1 to RCPT TO'),
  ]);
  expect(world.logLines.join()).not.toMatch(new RegExp(`${ana.email}|${ana.mobile}`));
});

test.each([RELAY_DENIED, '550 Relay not permitted', '550 5.1.8 Sender address rejected'])(
  'a reply that is not about the mailbox loses no mail: %s',
  async (reply) => {
    const ana = await world.customer();
    inbox.bouncing.set(ana.email, reply);
    outage([ana]);
    await write(ana);
    await warn(ana);
    await world.drain();

    inbox.bouncing.clear();
    await retryJobsNow(world);
    expect(inbox.to(ana.email)).toHaveLength(3);
  },
);

test.each([THROTTLED, RELAY_DENIED])(
  'when everyone gets %j, alerts and receipts wait in place, and make no jobs',
  async (reply) => {
    const [gone, ...crowd] = await world.crowdOf(5);
    inbox.bouncing.set(gone.email, NO_SUCH_USER);
    for (const { email } of crowd) inbox.bouncing.set(email, reply);
    outage([gone, ...crowd]);
    await Promise.all(crowd.map(write));
    await world.drain();
    expect(await countWaitingJobs(world)).toBe(0);

    inbox.bouncing.clear();
    await world.drain();
    expect(mailCounts(crowd)).toEqual([2, 2, 2, 2]);
  },
);

test('a whole batch of full mailboxes gives way in the end, and none of its mail is lost', async () => {
  const [bia, ...full] = await world.crowdOf(6);
  for (const { email } of full) inbox.bouncing.set(email, MAILBOX_FULL);
  outage(full);
  office.makeOverdue(bia.bills[0].id, 3);
  for (let turn = 0; turn < 10; turn++) await world.drain();
  expect(mailCounts([bia])).toEqual([1]);

  inbox.bouncing.clear();
  await retryJobsNow(world);
  expect(mailCounts(full)).toEqual([1, 1, 1, 1, 1]);
});

test('a mail server that takes only some at a time sets the pace, and each is told once', async () => {
  const crowd = await world.crowdOf(6);
  outage(crowd);
  const replies = vi.spyOn(inbox.bouncing, 'get');
  onTestFinished(() => replies.mockRestore());
  for (let count = 0; count < 4; count++) replies.mockReturnValueOnce(THROTTLED);

  const jobsBefore = await countJobsEverMade(world);
  await world.drain();
  expect(mailCounts(crowd)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(await countJobsEverMade(world)).toBe(jobsBefore);
});
