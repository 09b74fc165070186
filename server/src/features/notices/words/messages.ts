import {
  ELSEWHERE_TAG,
  type NoticeData,
  type NoticeLanguage,
  type PushMessage,
} from '@minha-luz/core/api/notices';
import { municipalityName, type Profile } from '@minha-luz/core/profile';
import { formatInstant } from '@minha-luz/core/time/wall-clock';

import type { Facts, Notice, ShutdownFacts } from '../notice';
import { english } from './english';
import { type Phrasebook, sentences, type ShutdownTerms, type Words } from './phrasebook';
import { portuguese } from './portuguese';

const PHRASEBOOKS: Record<NoticeLanguage, Phrasebook> = { 'pt-BR': portuguese, en: english };

interface Reader {
  language: NoticeLanguage;
  /** The reader's unit that the notice concerns. */
  unitId: string | null;
}

type PlaceAndTimes = Pick<ShutdownTerms, 'city' | 'start' | 'end' | 'restoreAt'>;

/** Intl is slow, and one notice is worded for many readers. */
const writtenOut = new WeakMap<ShutdownFacts, PlaceAndTimes>();

function writeOut(profile: Profile, facts: ShutdownFacts): PlaceAndTimes {
  const written = (instant: string): string => formatInstant(new Date(instant), profile.timeZone);
  const terms = {
    city: municipalityName(profile, facts.municipalityId),
    start: written(facts.start),
    end: facts.end && written(facts.end),
    restoreAt: facts.restoreAt && written(facts.restoreAt),
  };
  writtenOut.set(facts, terms);
  return terms;
}

function wordsOf(profile: Profile, facts: Facts, { language, unitId }: Reader): Words {
  const book = PHRASEBOOKS[language];
  if (facts.kind === 'overdue') return book.overdue(facts, unitId ?? '');
  if (facts.kind === 'cutNotice') return book.cutNotice(facts);
  if (facts.kind === 'protocol') return book.protocol(facts);

  const { city, start, end, restoreAt } = writtenOut.get(facts) ?? writeOut(profile, facts);
  const others = facts.otherAreas > 0 ? book.andOthers(facts.otherAreas) : null;
  const areas = sentences(facts.areas.join(', '), others) || city;
  const { kind, cause } = facts;
  return book.shutdown[kind]({ unitId, city, areas, cause, start, end, restoreAt });
}

type Subject = Pick<NoticeData, 'type' | 'tag' | 'shutdownId' | 'billId' | 'protocolNumber'>;

function subjectOf(facts: Facts): Subject {
  switch (facts.kind) {
    case 'overdue':
      return { type: facts.kind, tag: `bill/${facts.billId}`, billId: facts.billId };
    case 'cutNotice':
      return { type: facts.kind, tag: `cut/${facts.unitId}` };
    case 'protocol': {
      const { protocolNumber } = facts;
      return { type: facts.kind, tag: `protocol/${protocolNumber}`, protocolNumber };
    }
    case 'nearby':
      return { type: 'outage', tag: ELSEWHERE_TAG, shutdownId: facts.shutdownId };
    default:
      return {
        type: facts.kind,
        tag: `shutdown/${facts.shutdownId}`,
        shutdownId: facts.shutdownId,
      };
  }
}

export function messageOf(profile: Profile, notice: Notice, reader: Reader): PushMessage {
  return {
    notification: wordsOf(profile, notice.facts, reader),
    // A spread here would be a quarter of the cost of a poll in a storm.
    data: Object.assign(subjectOf(notice.facts), {
      unitId: reader.unitId,
      elsewhere: notice.facts.kind === 'nearby',
      id: notice.key,
      createdAt: notice.createdAt.toISOString(),
    }),
  };
}
