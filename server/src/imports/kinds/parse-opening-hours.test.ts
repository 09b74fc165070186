import { expect, test } from 'vitest';

import { parseOpeningHours } from './parse-opening-hours';

const brief = (text) =>
  parseOpeningHours(text)?.map(({ weekday, opens, closes }) => `${weekday} ${opens}-${closes}`);

test.each([
  ['Seg-Ter 08:00-17:00', ['1 08:00-17:00', '2 08:00-17:00']],
  ['De quinta-feira a sexta-feira, das 8h às 16h30', ['4 08:00-16:30', '5 08:00-16:30']],
  ['terças e quintas: 9h-12h', ['2 09:00-12:00', '4 09:00-12:00']],
  ['qua. 13-17 e 8-12', ['3 08:00-12:00', '3 13:00-17:00']],
  ['sáb a dom 0h-24h', ['0 00:00-24:00', '6 00:00-24:00']],
  ['domingo fechado; sábado 8h até 12h', ['6 08:00-12:00']],
])('reads "%s"', (text, periods) => {
  expect(brief(text)).toEqual(periods);
});

test.each([
  '',
  '8h-17h',
  'seg-sex',
  'seg 8-12; sáb',
  'seg 17-8',
  'seg 8-25',
  'seg 8:60-12',
  'seg-sex 8-17; qua 9-12',
  'seg-sex 8-17 exceto quarta',
])('refuses "%s"', (text) => {
  expect(parseOpeningHours(text)).toBeUndefined();
});
