import { expect, test } from 'vitest';

import { leadWithOwn } from './shutdowns';

test("a customer's own shutdowns lead the list, once each and in their newest version", () => {
  const own = [
    { id: 'home', version: 1 },
    { id: 'shop', version: 9 },
  ];
  const listed = [
    { id: 'other', version: 1 },
    { id: 'shop', version: 2 },
    { id: 'home', version: 5 },
  ];
  expect(leadWithOwn(own, listed)).toEqual([listed[2], own[1], listed[0]]);
});
