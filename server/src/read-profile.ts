import { readFile } from 'node:fs/promises';

import { Profile } from '@minha-luz/core/profile';
import * as v from 'valibot';

export async function readProfile(file: string): Promise<Profile> {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), Profile),
    await readFile(file, 'utf8'),
  );
  if (!result.success)
    throw new Error(`${file} is not a valid profile:\n${v.summarize(result.issues)}`);
  return result.output;
}
