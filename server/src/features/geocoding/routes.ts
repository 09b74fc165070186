import { geocode } from '@minha-luz/core/api/geocoding';
import { MINUTE_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createGeocoder } from './geocoder';

// Generous, since a mobile carrier puts thousands of customers behind one address.
const SEARCHES: RateLimit = { name: 'geocode', max: 3000, windowMs: MINUTE_MS };

export function registerGeocoding(api: Api, ctx: Context): void {
  const find = createGeocoder(ctx.db, ctx.profile);

  api.handle(geocode, async ({ query, request, reply }) => {
    // The text is often somebody's home.
    reply.header('cache-control', 'no-store');
    await spendAttempt(ctx, SEARCHES, request.ip);
    return find(query.q, query.municipalityId);
  });
}
