import {
  getTariff,
  listBoundaries,
  listLightingBodies,
  listServiceCentres,
  type Tariff,
} from '@minha-luz/core/api/reference-data';
import { monthOf } from '@minha-luz/core/time/days';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createPublicCache } from '../../http/public-cache';

const FRESH_SECONDS = 5;

async function readTariff({ db, profile, today }: Context): Promise<Tariff> {
  const tariff = await db
    .selectFrom('tariffs')
    .selectAll()
    .where('validFrom', '<=', today())
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
  const flag = await db
    .selectFrom('tariffFlags')
    .selectAll()
    .where('month', '=', monthOf(today()))
    .executeTakeFirst();
  return {
    ...(tariff ?? { priceMillicents: profile.defaultTariffMillicents, validFrom: null }),
    flag: flag ?? null,
  };
}

export function registerReferenceData(api: Api, ctx: Context): void {
  const { db } = ctx;
  const cache = createPublicCache(api, ctx, FRESH_SECONDS);

  cache.handle(getTariff, () => readTariff(ctx));

  cache.handle(listServiceCentres, async () => ({
    centres: await db
      .selectFrom('serviceCentres')
      .selectAll()
      .orderBy('name')
      .orderBy('id')
      .execute(),
  }));

  cache.handle(listLightingBodies, async () => ({
    bodies: await db.selectFrom('lightingBodies').selectAll().orderBy('municipalityId').execute(),
  }));

  cache.handle(listBoundaries, async () => {
    const rows = await db.selectFrom('boundaries').selectAll().orderBy('municipalityId').execute();
    return {
      boundaries: rows.map(({ municipalityId, rings }) => ({ municipalityId, rings })),
      credits: [...new Set(rows.flatMap(({ credit }) => credit ?? []))],
    };
  });
}
