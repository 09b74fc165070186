import type { Profile } from '@minha-luz/core/profile';
import type { FastifyInstance } from 'fastify';

import { API_PREFIX } from '../../http/api';

/** The files by which iOS and Android learn that a link to this server may open the app. */
export function serveAppLinks(fastify: FastifyInstance, app: Profile['app']): void {
  const { id, apple, androidCertificates } = app;

  if (apple) {
    const serverPaths = [`${API_PREFIX}/*`, '/p/*'].map((path) => ({ '/': path, exclude: true }));
    const components = [...serverPaths, { '/': '*' }];
    fastify.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${apple.teamId}.${id}`], components }] },
    }));
  }

  if (androidCertificates) {
    fastify.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
}
