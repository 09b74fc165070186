import { expect } from '@playwright/test';

import { PASSWORD } from './accounts';

export async function signInWithPassword(app, email: string, password = PASSWORD) {
  await app.field('E-mail').fill(email);
  await app.field('Password').fill(password);
  await app.button(/^Sign in$/).click();
}

export async function enterCode(app, world, recipient: string) {
  await expect.poll(() => world.codeSentTo(recipient)).toBeDefined();
  await app.field('Code').fill(await world.codeSentTo(recipient));
  await app.button(/^Confirm$/).click();
}
