import { geocode } from '@minha-luz/core/api/geocoding';
import { MINUTE_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createGeocoder } from './geocoder';
import { createGate } from '../../access/gate';
import { networkOf } from '../../access/network';

// Generous, since a mobile carrier puts thousands of customers behind one address.
const SEARCHES: RateLimit = { name: 'geocode', max: 3000, windowMs: MINUTE_MS };
// Anyone may search, and a crowd must not take every connection from outage reports.
const SEARCHING = { atOnce: 3, waiting: 100 };

export function registerGeocoding(api: Api, ctx: Context): void {
  const find = createGeocoder(ctx.db, ctx.profile);
  const gate = createGate(SEARCHING);

  api.handle(geocode, ({ query, request, reply }) => {
    // The text is often somebody's home.
    reply.header('cache-control', 'no-store');
    return gate(async () => {
      await spendAttempt(ctx, SEARCHES, networkOf(request));
      return find(query.q, query.municipalityId);
    });
  });
}
