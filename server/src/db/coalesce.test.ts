import { expect, test, vi } from 'vitest';

import { coalesce } from './coalesce';

function callAtOnce(length) {
  const run = vi.fn(async (inputs) => inputs.map((input) => -input));
  const inputs = Array.from({ length }, (_, index) => index + 1);
  const answers = Promise.all(inputs.map(coalesce(run)));
  return { run, answers, expected: inputs.map((input) => -input) };
}

test('the calls of one turn share a statement, and each gets its own answer', async () => {
  const { run, answers, expected } = callAtOnce(20);
  expect(await answers).toEqual(expected);
  expect(run).toHaveBeenCalledOnce();
});

test('a crowd is started on before the turn ends, in no more than two statements at once', async () => {
  const { run, answers, expected } = callAtOnce(5000);
  expect(run).toHaveBeenCalledTimes(2);
  expect(await answers).toEqual(expected);
});
