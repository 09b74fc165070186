import {
  confirmLink,
  linkUnit,
  listContactsOnFile,
  renameUnit,
  sendLinkCode,
  unlinkUnit,
} from '@minha-luz/core/api/units';

import { requireUnit } from '../../access/units';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { confirmByCode, confirmLinksOfNewContacts, sendCodeToHolder } from './confirm-link';
import { contactsOnFile, hintOf } from './contact-on-file';
import { linkAsHolder } from './link-unit';
import { changeAccess, deleteLink, updateLink } from './queries';
import { forgetExpiredUndoTokens } from './undo-link';
import { serveUndoPage } from './undo-page';
import { dropUnlinkedUnits, endLinksOfFormerHolders } from './unlinked-units';
import { readUser } from '../accounts/users';

function serveLinks(api: Api, ctx: Context): void {
  const { db } = ctx;

  api.handle(linkUnit, async ({ caller, body }) => {
    const id = await linkAsHolder(ctx, await readUser(db, caller), body);
    const { unit, nickname, role, confirmed } = await requireUnit(db, caller, id, 'holder');
    const { address, municipalityId, supplyStatus } = unit;
    return { id, address, municipalityId, supplyStatus, nickname, role, confirmed };
  });

  api.handle(unlinkUnit, async ({ caller, params }) => {
    const { userId, unitId } = await requireUnit(db, caller, params.id, 'linked');
    await changeAccess(db, unitId, (trx) => deleteLink(trx, userId, unitId));
  });

  api.handle(renameUnit, async ({ caller, params, body }) => {
    const access = await requireUnit(db, caller, params.id, 'linked');
    await updateLink(db, access, { nickname: body.nickname || null });
  });
}

function serveConfirmation(api: Api, ctx: Context): void {
  const { db } = ctx;

  api.handle(listContactsOnFile, async ({ caller, params }) => {
    const { unit } = await requireUnit(db, caller, params.id, 'holder');
    const contacts = contactsOnFile(ctx, unit.holder);
    return { contacts: contacts.map((to) => ({ channel: to.channel, hint: hintOf(to) })) };
  });

  api.handle(sendLinkCode, async ({ caller, params, body }) => {
    await sendCodeToHolder(ctx, await requireUnit(db, caller, params.id, 'holder'), body.channel);
  });

  api.handle(confirmLink, async ({ caller, params, body }) => {
    await confirmByCode(ctx, await requireUnit(db, caller, params.id, 'holder'), body.code);
  });
}

export async function registerUnits(api: Api, ctx: Context): Promise<void> {
  ctx.copy.onChanges(endLinksOfFormerHolders);
  ctx.copy.onChanges(confirmLinksOfNewContacts);
  ctx.background.schedule('drop-unlinked-units', '10 6 * * *', () => dropUnlinkedUnits(ctx));
  ctx.background.schedule('forget-undo-tokens', '15 6 * * *', () => forgetExpiredUndoTokens(ctx));

  serveLinks(api, ctx);
  serveConfirmation(api, ctx);
  // In a scope of its own, so that only this page takes a form's body.
  await api.fastify.register((scope) => serveUndoPage(scope, ctx));
}
