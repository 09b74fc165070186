import type { Stack } from '../stack';
import { seedCustomers } from './seed-customers';
import { seedReferenceData } from './seed-reference-data';
import { seedShutdowns } from './seed-shutdowns';

/** Fills an empty stack. Every date is relative to the stack's clock. */
export async function seedDemo(stack: Stack): Promise<void> {
  await seedCustomers(stack);
  seedShutdowns(stack);
  await seedReferenceData(stack);
  await stack.server.ctx.background.drain();
}
