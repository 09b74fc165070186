import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  endAccess,
  inviteRelative,
  listInvitations,
  listPeople,
} from '@minha-luz/core/api/family';

import { requireUnit } from '../../access/units';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { findOtherPeople, removePerson } from './people';
import { accept, findReceivedInvitations, takeInvitation } from './received-invitations';
import {
  findSentInvitations,
  forgetExpiredInvitations,
  invite,
  takeBack,
} from './sent-invitations';

export function registerFamily(api: Api, ctx: Context): void {
  const { db } = ctx;

  ctx.background.schedule('forget-invitations', '20 6 * * *', () => forgetExpiredInvitations(ctx));

  api.handle(listPeople, async ({ caller, params }) => {
    const holder = await requireUnit(db, caller, params.id, 'confirmedHolder');
    return {
      people: await findOtherPeople(db, holder),
      invitations: await findSentInvitations(ctx, params.id),
    };
  });

  api.handle(endAccess, async ({ caller, params }) => {
    await requireUnit(db, caller, params.id, 'confirmedHolder');
    await removePerson(ctx, params.id, params.personId);
  });

  api.handle(inviteRelative, ({ caller, params, body }) =>
    invite(ctx, caller, params.id, body.email),
  );

  api.handle(cancelInvitation, async ({ caller, params }) => {
    await requireUnit(db, caller, params.id, 'confirmedHolder');
    await takeBack(ctx, params.id, params.invitationId);
  });

  api.handle(listInvitations, async ({ caller }) => ({
    invitations: await findReceivedInvitations(ctx, caller.userId),
  }));

  api.handle(acceptInvitation, async ({ caller, params }) => ({
    unitId: await accept(ctx, caller.userId, params.invitationId),
  }));

  api.handle(declineInvitation, async ({ caller, params }) => {
    await takeInvitation(ctx, caller.userId, params.invitationId);
  });
}
