import { changeAlertSettings, getAlertSettings } from '@minha-luz/core/api/notices';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { retryJobsNow } from '../support/jobs';
import { holdMail } from '../support/stalls';
import { useWorld } from '../support/use-world';

const world = await useWorld({ settings: { alertsPerSecond: 10 } });
const { inbox, clock } = world;
const { grid, office } = world.utility;

// Each test starts at the same instant, so it must not inherit the last one's spent allowance.
beforeEach(async () => {
  await world.ctx.db
    .updateTable('alertLanes')
    .set({ busyUntil: new Date(0) })
    .execute();
});

let serial = 0;
const withMobile = () => world.customer({ account: { mobile: `${41_988_880_000 + serial++}` } });
const outage = (customers) =>
  grid.open(
    { kind: 'emergency', municipalityId: CURITIBA, areas: ['Água Verde'] },
    customers.map(({ unit }) => unit.id),
  );
const texts = ({ mobile }) => inbox.to(mobile).map(({ text }) => text);
const subjects = ({ email }) => inbox.to(email).map(({ subject }) => subject);

test('a customer whose own unit is out gets an SMS and an e-mail, and a neighbour gets neither', async () => {
  const [ana, neighbour] = [await withMobile(), await withMobile()];
  const { id } = outage([ana]);
  await world.drain();
  grid.move(id, 'restored');
  await world.drain();

  expect(texts(ana)).toEqual([
    `Pinhao Energia: Falta de energia na sua unidade. Unidade ${ana.unit.id}, regiao: Agua Verde. Ainda sem previsao de retorno.`,
    expect.stringContaining('A luz voltou'),
  ]);
  expect(subjects(ana)).toEqual(['Falta de energia na sua unidade', 'A luz voltou']);
  expect(inbox.to(ana.email)[1].text).toContain(`${world.url}/shutdowns/${id}`);
  expect([texts(neighbour), subjects(neighbour)]).toEqual([[], []]);
});

test('several units in one outage, or a unit that the feed names late, make one SMS', async () => {
  const [landlord, late] = [await withMobile(), await withMobile()];
  const flat = world.unitOf(landlord);
  await world.link(landlord, flat.unit);

  inbox.refusing = true;
  const { id } = outage([landlord, flat]);
  await world.drain();
  office.ledger.update('unit', late.unit.id, { shutdownIds: [id] });
  inbox.refusing = false;
  await world.drain();
  expect([texts(landlord).length, texts(late).length]).toEqual([1, 1]);
});

test('each channel has its switch, for outages and for the reminder', async () => {
  const ana = await withMobile();
  await ana.call(changeAlertSettings, { body: { outageSms: false, overdueSms: false } });
  await ana.call(changeAlertSettings, { body: { overdueSms: true, overdueEmail: false } });
  expect(await ana.call(getAlertSettings)).toEqual({
    switches: { outageSms: false, outageEmail: true, overdueSms: true, overdueEmail: false },
    sms: 'ready',
  });

  outage([ana]);
  office.makeOverdue(ana.bills[0].id, 3);
  await world.drain();
  expect(texts(ana)).toEqual([expect.stringContaining('venceu em 04/01/2027')]);
  expect(subjects(ana)).toEqual(['Falta de energia na sua unidade']);
});

test('two copies together keep to the rate, and outages go first', async () => {
  const customers = await Promise.all(Array.from({ length: 25 }, withMobile));
  const debtor = await withMobile();
  const other = await world.addServer();
  onTestFinished(other.close);
  office.makeOverdue(debtor.bills[0].id, 3);
  outage(customers);

  const sent = [];
  for (let second = 0; second < 4; second++) {
    await world.drain();
    await other.ctx.background.drain();
    sent.push([customers.flatMap(texts).length, texts(debtor).length]);
    clock.advance(1000);
  }
  expect(sent.map(String)).toEqual(['10,0', '20,0', '25,1', '25,1']);
  expect(customers.every((customer) => subjects(customer).length === 1)).toBe(true);
});

test('a copy that wakes after another took over its lane does not send it all again', async () => {
  const [ana, bia] = [await world.customer(), await world.customer()];
  const other = await world.addServer();
  onTestFinished(other.close);
  outage([ana]);
  const mail = holdMail(inbox, 1);
  const frozen = world.drain();
  await mail.arrived;
  await world.ctx.pool.query(`
    select pg_terminate_backend(pid, 5000) from pg_locks join pg_database on oid = database
    where locktype = 'advisory' and datname = current_database()`);

  outage([bia]);
  await other.ctx.background.drain();
  mail.release();
  await frozen;
  expect(subjects(bia)).toHaveLength(1);
});

test('while one copy is in the middle of sending, another tells nobody again', async () => {
  const ana = await world.customer();
  const other = await world.addServer();
  onTestFinished(other.close);
  outage([ana]);

  const mail = holdMail(inbox, 1);
  const sending = world.drain();
  await mail.arrived;
  await other.ctx.background.drain();
  mail.release();
  await sending;
  expect(subjects(ana)).toEqual(['Falta de energia na sua unidade']);
});

test('at night an outage is told at once, and a debt waits for the morning', async () => {
  const ana = await withMobile();
  clock.set('2027-01-08T03:00:00-03:00');
  office.makeOverdue(ana.bills[0].id, 3);
  office.sendCutNotice(ana.unit.id);
  outage([ana]);
  await world.drain();
  clock.set('2027-01-08T07:59:00-03:00');
  await world.drain();
  expect(texts(ana)).toEqual([expect.stringContaining('Falta de energia')]);
  expect(subjects(ana)).toEqual(['Falta de energia na sua unidade']);

  clock.set('2027-01-08T08:00:00-03:00');
  await world.drain();
  expect(texts(ana)).toHaveLength(3);
  expect(subjects(ana).slice(1)).toEqual(['Lembrete de conta em atraso', 'Aviso de corte']);
});

test('a cut notice that failed by day is not tried again at night', async () => {
  const ana = await withMobile();
  inbox.bouncing.set(ana.mobile, '403 Not routable. Do not try again.');
  office.sendCutNotice(ana.unit.id);
  await world.drain();

  inbox.bouncing.clear();
  clock.set('2027-01-07T21:00:00-03:00');
  await retryJobsNow(world);
  expect(texts(ana)).toEqual([]);
  clock.set('2027-01-08T08:00:00-03:00');
  await retryJobsNow(world);
  expect(texts(ana)).toEqual([expect.stringContaining('Aviso de corte')]);
});

test('what waited for a gateway goes out when it is back, unless it is no longer wanted', async () => {
  const [ana, restored, unlinked, payer] = await Promise.all(Array.from({ length: 4 }, withMobile));
  inbox.refusing = true;
  outage([ana, unlinked]);
  const brief = outage([restored]);
  office.makeOverdue(payer.bills[0].id, 3);
  await world.drain();

  grid.move(brief.id, 'restored');
  office.payBill(payer.bills[0].id);
  await world.ctx.db.deleteFrom('unitLinks').where('userId', '=', unlinked.id).execute();
  await world.drain();
  clock.set('2027-01-07T22:00:00Z');
  inbox.refusing = false;
  await world.drain();

  const counts = [ana, restored, unlinked, payer].map(
    (to) => texts(to).length + subjects(to).length,
  );
  expect(counts).toEqual([2, 0, 0, 0]);
});

test('one SMS that fails is tried again by itself', async () => {
  const customers = [await withMobile(), await withMobile()];
  outage(customers);
  for (const { call } of customers)
    await call(changeAlertSettings, { body: { outageEmail: false } });
  const refusing = vi.spyOn(inbox, 'refusing', 'get').mockReturnValue(false);
  refusing.mockReturnValueOnce(true);
  onTestFinished(() => refusing.mockRestore());

  await world.drain();
  expect(customers.map((customer) => texts(customer).length)).toEqual([1, 1]);
  expect(refusing).toHaveBeenCalledTimes(3);
});
