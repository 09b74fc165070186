import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ChangeCause } from '@minha-luz/core/rules/bill-change';

/** Each cause's name, and how to say that it is mostly why a bill rose or fell. */
export const CAUSE_WORDS: Record<
  ChangeCause,
  Record<'name' | 'rose' | 'fell', MessageDescriptor>
> = {
  days: {
    name: msg`Days billed`,
    rose: msg`it covers more days`,
    fell: msg`it covers fewer days`,
  },
  dailyUse: {
    name: msg`Daily use`,
    rose: msg`you used more energy each day`,
    fell: msg`you used less energy each day`,
  },
  tariff: {
    name: msg`Tariff`,
    rose: msg`the tariff went up`,
    fell: msg`the tariff went down`,
  },
  flag: {
    name: msg`Flag`,
    rose: msg`the tariff flag cost more`,
    fell: msg`the tariff flag cost less`,
  },
  taxes: {
    name: msg`Taxes`,
    rose: msg`taxes were higher`,
    fell: msg`taxes were lower`,
  },
  other: {
    name: msg`Other charges`,
    rose: msg`other charges were higher`,
    fell: msg`other charges were lower`,
  },
};
