import assert from 'node:assert/strict';

import { acceptInvitation, inviteRelative, listInvitations } from '@minha-luz/core/api/family';
import { getHome } from '@minha-luz/core/api/home';
import { linkUnit } from '@minha-luz/core/api/units';

import { refusalOf } from './client';

// Steps that customers take with units, through the API.

export const link = ({ call, taxId }, unitId: string, billAmountCents?: number) =>
  call(linkUnit, { body: { unitId, taxId, billAmountCents } });

export const NOT_FOUND = { status: 404, code: 'unit_not_found' };

export async function miss(account, times: number) {
  for (let guess = 1; guess <= times; guess++) {
    assert.deepEqual(await refusalOf(link(account, String(guess))), NOT_FOUND);
  }
}

/** Strangers who know a tax number use up its thirty misses. */
export async function guessUnitsUnder(world, taxId: string) {
  for (let count = 0; count < 3; count++) await miss(await world.account({ taxId }), 10);
}

export const unitsOf = async ({ call }) => (await call(getHome)).units;

export const invite = ({ call, unit }, email: string) =>
  call(inviteRelative, { params: { id: unit.id }, body: { email } });

export const invitationsOf = async ({ call }) => (await call(listInvitations)).invitations;

/** A new account that this holder invited, and that accepted. */
export async function relativeOf(world, holder) {
  const relative = await world.account();
  await invite(holder, relative.email);
  const [{ id }] = await invitationsOf(relative);
  await relative.call(acceptInvitation, { params: { invitationId: id } });
  return { ...relative, unit: holder.unit };
}

/** A new account that linked this holder's unit by knowing its two numbers. */
export async function strangerAt(world, { taxId, unit }) {
  const stranger = await world.account({ taxId });
  await link(stranger, unit.id);
  return { ...stranger, unit };
}

export const undoUrlIn = (message) => /http\S+\/p\/\S+/.exec(message.text)?.[0];
