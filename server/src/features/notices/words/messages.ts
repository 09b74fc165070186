import {
  ELSEWHERE_TAG,
  type NoticeData,
  type NoticeLanguage,
  type PushMessage,
} from '@minha-luz/core/api/notices';
import { municipalityName, type Profile } from '@minha-luz/core/profile';
import { formatInstant } from '@minha-luz/core/time/wall-clock';

import type { Facts, Notice } from '../notice';
import { english } from './english';
import { type Phrasebook, sentences, type Words } from './phrasebook';
import { portuguese } from './portuguese';

const PHRASEBOOKS: Record<NoticeLanguage, Phrasebook> = { 'pt-BR': portuguese, en: english };

interface Reader {
  language: NoticeLanguage;
  /** The reader's unit that the notice concerns. */
  unitId: string | null;
}

function wordsOf(profile: Profile, facts: Facts, { language, unitId }: Reader): Words {
  const book = PHRASEBOOKS[language];
  if (facts.kind === 'overdue') return book.overdue(facts, unitId ?? '');
  if (facts.kind === 'cutNotice') return book.cutNotice(facts);
  if (facts.kind === 'protocol') return book.protocol(facts);

  const written = (instant: string): string => formatInstant(new Date(instant), profile.timeZone);
  const city = municipalityName(profile, facts.municipalityId);
  const others = facts.otherAreas > 0 ? book.andOthers(facts.otherAreas) : null;
  return book.shutdown[facts.kind]({
    unitId,
    city,
    areas: sentences(facts.areas.join(', '), others) || city,
    cause: facts.cause,
    start: written(facts.start),
    end: facts.end && written(facts.end),
    restoreAt: facts.restoreAt && written(facts.restoreAt),
  });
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
    data: {
      ...subjectOf(notice.facts),
      unitId: reader.unitId,
      elsewhere: notice.facts.kind === 'nearby',
      id: notice.key,
      createdAt: notice.createdAt.toISOString(),
    },
  };
}
