import type { Stack } from '../stack';

export async function seedReferenceData(stack: Stack): Promise<void> {
  // Not built yet.
  await Promise.resolve(stack);
}
