import * as v from 'valibot';

import { Email } from '../formats/contact';
import { Uuid } from '../formats/ids';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Instant } from '../time/days';
import { Unit } from '../utility/records';
import { holderOnly, linkNotConfirmed, Role, UnitParams } from './access';
import { notFound, rateLimited } from './refusals';
import { tooManyUnits } from './units';

/** Relatives and open invitations together. */
export const MAX_RELATIVES_A_UNIT = 10;
export const INVITATION_DAYS = 14;

export const alreadyHasAccess = defineRefusal(
  'already_has_access',
  409,
  'This person already has access to the unit',
);

export const tooManyRelatives = defineRefusal(
  'too_many_relatives',
  409,
  `A unit is shared with at most ${MAX_RELATIVES_A_UNIT} people`,
);

const holderRefusals = [notFound, holderOnly, linkNotConfirmed] as const;

const Person = v.object({
  id: Uuid,
  email: Email,
  role: Role,
  confirmed: v.boolean(),
  linkedAt: Instant,
});
export type Person = v.InferOutput<typeof Person>;

const SentInvitation = v.object({ id: Uuid, email: Email, expiresAt: Instant });
export type SentInvitation = v.InferOutput<typeof SentInvitation>;

const ReceivedInvitation = v.object({
  id: Uuid,
  invitedBy: Email,
  ...v.pick(Unit, ['address', 'municipalityId']).entries,
});
export type ReceivedInvitation = v.InferOutput<typeof ReceivedInvitation>;

const InvitationParams = v.object({ invitationId: Uuid });

export const listPeople = defineRoute({
  method: 'GET',
  path: '/units/:id/people',
  summary: 'Everyone else who has access to a unit, and the open invitations to it',
  params: UnitParams,
  response: v.object({ people: v.array(Person), invitations: v.array(SentInvitation) }),
  refusals: holderRefusals,
});

export const endAccess = defineRoute({
  method: 'DELETE',
  path: '/units/:id/people/:personId',
  summary: "End someone's access at once. A link that was never confirmed is undone for good",
  params: v.object({ ...UnitParams.entries, personId: Uuid }),
  refusals: holderRefusals,
});

export const inviteRelative = defineRoute({
  method: 'POST',
  path: '/units/:id/invitations',
  summary: 'Invite someone by e-mail. The answer is the same whether or not they have an account',
  params: UnitParams,
  body: v.object({ email: Email }),
  status: 202,
  refusals: [...holderRefusals, alreadyHasAccess, tooManyRelatives, rateLimited],
});

export const cancelInvitation = defineRoute({
  method: 'DELETE',
  path: '/units/:id/invitations/:invitationId',
  summary: 'Take an invitation back',
  params: v.object({ ...UnitParams.entries, ...InvitationParams.entries }),
  refusals: holderRefusals,
});

export const listInvitations = defineRoute({
  method: 'GET',
  path: '/invitations',
  summary: "The oldest open invitations to the account's e-mail",
  response: v.object({ invitations: v.array(ReceivedInvitation) }),
});

export const acceptInvitation = defineRoute({
  method: 'POST',
  path: '/invitations/:invitationId/acceptance',
  summary: "Accept an invitation, and get a relative's access to its unit",
  params: InvitationParams,
  response: v.object({ unitId: Unit.entries.id }),
  refusals: [notFound, tooManyUnits],
});

export const declineInvitation = defineRoute({
  method: 'DELETE',
  path: '/invitations/:invitationId',
  summary: 'Decline an invitation',
  params: InvitationParams,
  refusals: [notFound],
});
