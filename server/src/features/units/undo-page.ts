import formBody from '@fastify/formbody';
import type { Profile } from '@minha-luz/core/profile';
import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../context';
import { HTML, renderPage } from '../../http/page';
import { readUser, type User } from '../accounts/users';
import { emailHint } from './contact-on-file';
import { findLinkToUndo, isUndone, UNDO_PATH, undoLink } from './undo-link';

function questionPage(profile: Profile, unitId: string, account: User | null): string {
  const who = account
    ? html`O cadastro <b>${emailHint(account.email)}</b>`
    : 'Um cadastro, já excluído,';
  return renderPage(
    profile,
    'Você reconhece este acesso?',
    html`<section>
      <p>${who} vinculou a sua unidade <b>${unitId}</b> no aplicativo ${profile.app.name}.</p>
      <p>Se foi você, ou alguém de sua confiança, basta fechar esta página.</p>
      <p>
        Ao desfazer, esse cadastro e quem ele convidou perdem o acesso na hora, e ele não poderá
        vincular a unidade de novo.
      </p>
      <form method="post"><button>Desfazer o vínculo</button></form>
    </section>`,
  );
}

function undonePage(profile: Profile, unitId: string): string {
  return renderPage(
    profile,
    'Vínculo desfeito',
    html`<section>
      <p>Esse cadastro perdeu o acesso à unidade <b>${unitId}</b> e não pode vinculá-la de novo.</p>
      <p>
        Se foi engano, ou para saber se algum pedido foi feito em seu nome, ligue para
        ${profile.phones.service}.
      </p>
    </section>`,
  );
}

function expiredPage(profile: Profile): string {
  return renderPage(
    profile,
    'Este link não vale mais',
    html`<section>
      <p>O link venceu ou está incompleto.</p>
      <p>
        Para ver e encerrar os acessos à sua unidade, vincule-a no aplicativo ${profile.app.name} e
        abra Acesso da família, ou ligue para ${profile.phones.service}.
      </p>
    </section>`,
  );
}

/** Mail scanners open every link, so a GET only asks, and the form's POST undoes. */
export async function serveUndoPage(fastify: FastifyInstance, ctx: Context): Promise<void> {
  const { db, profile } = ctx;
  await fastify.register(formBody);

  fastify.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: `${UNDO_PATH}/:token`,
    async handler({ method, params }, reply) {
      reply.type(HTML).header('cache-control', 'no-store').header('x-robots-tag', 'noindex');
      const link = await findLinkToUndo(ctx, params.token);
      if (!link) return reply.code(404).send(expiredPage(profile));

      if (method === 'POST') await undoLink(ctx, link);
      const { userId, unitId } = link;
      if (await isUndone(ctx, link)) return undonePage(profile, unitId);
      return questionPage(profile, unitId, userId ? await readUser(db, { userId }) : null);
    },
  });
}
