import { expect, test } from 'vitest';

import { formatPhone } from './contact';
import { maskEdit } from './mask-edit';

test.each([
  ['a digit at the end', '(41) 9999-9000', '(41) 9999-90000', '(41) 99999-0000'],
  ['a paste', '', '+55 41 99999-0000', '(41) 99999-0000'],
  ['a paste over a like number', '(41) 99999-0000', '43999990000', '(43) 99999-0000'],
])('%s is masked', (_edit, before, after, masked) => {
  expect(maskEdit(formatPhone, before, after)).toBe(masked);
});

test.each([
  ['erasing a digit', '(41) 99999-0000', '(4) 99999-0000'],
  ['erasing one of several alike at the end', '(41) 99999-0000', '(41) 99999-000'],
  ['adding a digit inside', '(41) 9999-0000', '(41) 98999-0000'],
  ['typing over a selection', '(41) 99999-0000', '(4) 99999-0000'],
])('%s moves nothing else', (_edit, before, after) => {
  expect(maskEdit(() => 'masked', before, after)).toBe(after);
});
