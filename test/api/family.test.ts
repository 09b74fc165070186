import { randomUUID } from 'node:crypto';

import { changeBillDelivery } from '@minha-luz/core/api/digital-bill';
import { changeDueDay } from '@minha-luz/core/api/due-day';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  endAccess,
  listPeople,
} from '@minha-luz/core/api/family';
import { getHome } from '@minha-luz/core/api/home';
import { followShutdown } from '@minha-luz/core/api/notices';
import { reportOutage } from '@minha-luz/core/api/outages';
import { requestReconnection } from '@minha-luz/core/api/reconnection';
import { submitReading } from '@minha-luz/core/api/self-reading';
import { unlinkUnit } from '@minha-luz/core/api/units';
import { DAY_MS } from '@minha-luz/core/time/days';
import { describe, expect, onTestFinished, test } from 'vitest';

import { refusalOf } from '../support/client';
import { deviceOf, listen } from '../support/devices';
import { invitationsOf, invite, link, relativeOf, strangerAt, unitsOf } from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld();

const onUnit = ({ call, unit }, route, params = {}) =>
  call(route, { params: { id: unit.id, ...params } });
const submit = ({ call, unit }, route, body) =>
  call(route, { params: { id: unit.id }, body: { requestId: randomUUID(), ...body } });
const answer = ({ call }, route, { id }) => call(route, { params: { invitationId: id } });
const codeOf = async (call) => (await refusalOf(call)).code;

async function invited() {
  const [ana, bia] = [await world.customer(), await world.account()];
  await invite(ana, bia.email);
  return { ana, bia, invitation: (await invitationsOf(bia))[0] };
}

describe('an invitation', () => {
  test('shows on Home, and gives access only once it is accepted', async () => {
    const { ana, bia, invitation } = await invited();
    expect(invitation).toMatchObject({ invitedBy: ana.email, address: ana.unit.address });
    expect(await bia.call(getHome)).toMatchObject({ invited: true, units: [] });

    await answer(bia, acceptInvitation, invitation);
    expect(await bia.call(getHome)).toMatchObject({
      invited: false,
      units: [{ id: ana.unit.id, role: 'relative' }],
    });
    expect(await onUnit(ana, listPeople)).toMatchObject({
      people: [{ email: bia.email, role: 'relative' }],
      invitations: [],
    });
  });

  test('looks the same with and without an account, and waits for a later sign-up', async () => {
    const { ana, bia } = await invited();
    const email = `sem.${bia.email}`;
    await invite(ana, ` ${email.toUpperCase()} `);
    await world.drain();

    const [known, unknown] = (await onUnit(ana, listPeople)).invitations;
    expect(unknown).toEqual({ ...known, id: unknown.id, email });
    expect(world.inbox.to(email)).toEqual([{ ...world.inbox.to(bia.email)[0], to: email }]);
    expect(world.inbox.to(email)[0].text).not.toContain(ana.unit.address);
    expect(await invitationsOf(await world.account({ email }))).toHaveLength(1);
  });

  test('can be answered by no one else, nor cancelled by another holder', async () => {
    const { bia, invitation } = await invited();
    const eve = await world.customer();
    expect(await codeOf(answer(eve, acceptInvitation, invitation))).toBe('not_found');
    expect(await codeOf(answer(eve, declineInvitation, invitation))).toBe('not_found');
    expect(await codeOf(onUnit(eve, cancelInvitation, { invitationId: invitation.id }))).toBe(
      'not_found',
    );
    expect(await invitationsOf(bia)).toHaveLength(1);
  });

  test.each([
    ['declined', ({ bia, invitation }) => answer(bia, declineInvitation, invitation)],
    [
      'cancelled',
      ({ ana, invitation }) => onUnit(ana, cancelInvitation, { invitationId: invitation.id }),
    ],
    ['14 days old', () => world.clock.advance(14 * DAY_MS)],
    ['left behind by a holder who unlinked', ({ ana }) => onUnit(ana, unlinkUnit)],
  ])('is void once %s', async (_, end) => {
    const scene = await invited();
    await end(scene);
    expect(await codeOf(answer(scene.bia, acceptInvitation, scene.invitation))).toBe('not_found');
    expect(await scene.bia.call(getHome)).toMatchObject({ invited: false, units: [] });
  });

  test('is not for oneself or for someone who has access', async () => {
    const ana = await world.customer();
    const bia = await relativeOf(world, ana);
    expect(await codeOf(invite(ana, ana.email))).toBe('already_has_access');
    expect(await codeOf(invite(ana, bia.email))).toBe('already_has_access');
  });

  test('goes to one person three times a day at most', async () => {
    const { ana, bia } = await invited();
    await invite(ana, bia.email);
    await invite(ana, bia.email);
    expect(await codeOf(invite(ana, bia.email))).toBe('rate_limited');
    expect(await invitationsOf(bia)).toHaveLength(1);
  });

  test('goes to ten people at most, however many are sent at once', async () => {
    const ana = await world.customer();
    const results = await Promise.allSettled(
      Array.from({ length: 12 }, (_, index) => invite(ana, `${index}.${ana.email}`)),
    );
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(2).fill('too_many_relatives'),
    );
  });
});

describe('a relative', () => {
  test('sees the bills and reports an outage, and changes nothing in the contract', async () => {
    const ana = await world.customer({ billing: { unpaid: 1 } });
    const bia = await relativeOf(world, ana);
    expect((await unitsOf(bia))[0].unpaidBills).toMatchObject([{ barcode: ana.bills[0].barcode }]);
    expect(await submit(bia, reportOutage, { kind: 'house' })).toHaveProperty('protocol.number');

    const changes = [
      [changeBillDelivery, { email: bia.email }],
      [changeDueDay, { dueDay: 15 }],
      [submitReading, { value: 10_720 }],
      [requestReconnection, { phone: '41999990000' }],
    ];
    for (const [route, body] of changes) {
      expect(await codeOf(submit(bia, route, body)), route.path).toBe('holder_only');
    }
  });

  test.each([
    ['the holder ends it', (ana, bia) => onUnit(ana, endAccess, { personId: bia.id })],
    ['they leave', (_, bia) => onUnit(bia, unlinkUnit)],
    [
      'the holder unlinks, even to link again',
      (ana) => onUnit(ana, unlinkUnit).then(() => link(ana, ana.unit.id)),
    ],
  ])('loses access at once when %s', async (_, end) => {
    const ana = await world.customer();
    const bia = await relativeOf(world, ana);
    await end(ana, bia);
    expect(await unitsOf(bia)).toEqual([]);
    expect(await codeOf(submit(bia, reportOutage, { kind: 'house' }))).toBe('not_found');
    expect((await onUnit(ana, listPeople)).people).toEqual([]);
  });

  test('gets alerts on an open socket only until the holder ends the access', async () => {
    const { grid } = world.utility;
    const ana = await world.customer();
    const bia = await relativeOf(world, ana);
    const outage = async (municipalityId, unitIds = []) => {
      const { id } = grid.open({ kind: 'emergency', municipalityId, areas: ['Centro'] }, unitIds);
      await world.drain();
      return id;
    };
    await deviceOf(bia);
    const phone = await listen(world.url, bia);
    onTestFinished(() => phone.socket.terminate());
    await outage(ana.unit.municipalityId, [ana.unit.id]);
    expect((await phone.next()).data).toMatchObject({ type: 'outage', unitId: ana.unit.id });

    await onUnit(ana, endAccess, { personId: bia.id });
    await outage(ana.unit.municipalityId, [ana.unit.id]);

    // Notices keep their order, so none was sent if a later one is the next to arrive.
    const shutdownId = await outage('4100103');
    await bia.call(followShutdown, { params: { shutdownId } });
    grid.move(shutdownId, 'restored');
    await world.drain();
    expect((await phone.next()).data).toMatchObject({ type: 'restored', shutdownId });
  });

  test("with the holder's tax number becomes a holder by linking", async () => {
    const ana = await world.customer();
    const other = await world.account({ taxId: ana.taxId });
    await world.link(other, ana.unit, { role: 'relative', invitedBy: ana.id, nickname: 'Casa' });
    await link(other, ana.unit.id);
    await onUnit(ana, unlinkUnit);
    expect(await unitsOf(other)).toMatchObject([
      { role: 'holder', confirmed: false, nickname: 'Casa' },
    ]);
  });
});

test('only a confirmed holder sees, invites and removes people', async () => {
  const ana = await world.customer();
  const callers = {
    holder_only: await relativeOf(world, ana),
    link_not_confirmed: await strangerAt(world, ana),
    not_found: { ...(await world.account()), unit: ana.unit },
  };
  for (const [code, caller] of Object.entries(callers)) {
    expect(await codeOf(onUnit(caller, listPeople))).toBe(code);
    expect(await codeOf(invite(caller, 'alguem@example.com'))).toBe(code);
    expect(await codeOf(onUnit(caller, endAccess, { personId: ana.id }))).toBe(code);
  }
});

test('the holder sees who linked by typing the numbers, and ends that for good', async () => {
  const ana = await world.customer();
  const eve = await strangerAt(world, ana);
  const { people } = await onUnit(ana, listPeople);
  expect(people).toMatchObject([{ email: eve.email, role: 'holder', confirmed: false }]);

  await onUnit(ana, endAccess, { personId: people[0].id });
  expect(await unitsOf(eve)).toEqual([]);
  expect(await codeOf(link(eve, ana.unit.id))).toBe('link_undone');
});
