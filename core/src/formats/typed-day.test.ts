import * as v from 'valibot';
import { expect, test } from 'vitest';

import { maskDay, TypedDay } from './typed-day';

test.each(['05012027', '5/1/2027', '05.01.2027', ' 05-01-2027 '])('"%s" is 5 January', (text) => {
  const typedKeyByKey = [...text].reduce((shown, key) => maskDay(shown + key), '');
  expect(v.parse(TypedDay, typedKeyByKey)).toBe('2027-01-05');
  expect(v.parse(TypedDay, maskDay(text))).toBe('2027-01-05');
});

test.each(['29/02/2027', '01/13/2027', '05/01/27', '05/01', ''])('"%s" is no day', (text) => {
  expect(v.safeParse(TypedDay, text).issues[0].message).toBe('invalid_day');
});
