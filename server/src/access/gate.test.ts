import { expect, test } from 'vitest';

import { createProcessorGate } from './gate';

test('whatever is waiting for the processor runs between two pieces of a burst', async () => {
  const gate = createProcessorGate();
  const order: string[] = [];
  const piece = (): Promise<void> => {
    order.push('piece');
    setImmediate(() => order.push('other'));
    return Promise.resolve();
  };
  await Promise.all([gate(piece), gate(piece), gate(piece)]);
  expect(order).toEqual(['piece', 'other', 'piece', 'other', 'piece']);
});
