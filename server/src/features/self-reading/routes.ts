import {
  getReadingTerms,
  outsideReadingWindow,
  readingNotConfirmed,
  submitReading,
} from '@minha-luz/core/api/self-reading';
import { Refusal } from '@minha-luz/core/http/refusal';
import { judgeReading, readingWindows, recentAverageKwh } from '@minha-luz/core/rules/self-reading';
import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';
import { instantOf } from '@minha-luz/core/time/wall-clock';

import { requireUnit } from '../../access/units';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { askUtility } from '../../requests/ask-utility';
import { admitUpload, PHOTO_TYPES } from '../../requests/attachments';
import { createUploadRoom } from '../../requests/upload-room';
import { findSentReading } from './queries';
import { findBills } from '../bills/queries';

/** How long an undecided reading holds back its correction, which must not overtake it. */
const CORRECTION_WAIT_MS = 10 * MINUTE_MS;

export function registerSelfReading(api: Api, ctx: Context): void {
  const { db, profile } = ctx;

  api.handle(getReadingTerms, async ({ caller, params }) => {
    const access = await requireUnit(db, caller, params.id, 'holder');
    const { unit } = access;
    const bills = await findBills(ctx, access);
    const { open } = readingWindows(unit.meter, ctx.today());
    const openedAt = open && instantOf({ day: open.startDate, time: '00:00' }, profile.timeZone);
    return {
      meter: unit.meter,
      connection: unit.connection,
      averageKwh: recentAverageKwh(bills),
      tariffMillicents: bills[0]?.tariffMillicents ?? profile.defaultTariffMillicents,
      sent: openedAt && (await findSentReading(db, caller.userId, unit.id, openedAt)),
      outdatedSince: await ctx.copy.outdatedSince(),
    };
  });

  api.handle(
    submitReading,
    async ({ caller, params, body }) => {
      const access = await requireUnit(db, caller, params.id, 'holder');
      const { unit } = access;
      const { value, confirmed, photo } = body;
      return askUtility(ctx, caller, { type: 'selfReading', unitId: unit.id, body }, async () => {
        const { open, next } = readingWindows(unit.meter, ctx.today());
        if (!open) throw outsideReadingWindow({ nextWindow: next });

        const averageKwh = recentAverageKwh(await findBills(ctx, access));
        const reading = judgeReading({ meter: unit.meter, averageKwh }, value);
        if (reading instanceof Refusal) throw reading;
        if (reading.doubts.length > 0 && !confirmed) throw readingNotConfirmed(reading);

        return {
          details: { type: 'selfReading', value, consumptionKwh: reading.consumptionKwh },
          attachment: photo ? await admitUpload(ctx, caller, photo, PHOTO_TYPES) : undefined,
          claim: { name: 'self-reading', expiresAt: addMs(ctx.now(), CORRECTION_WAIT_MS) },
        };
      });
    },
    { onRequest: [createUploadRoom()] },
  );
}
