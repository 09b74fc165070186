import { readdir } from 'node:fs/promises';

/** The paths from a folder to the files in it, at any depth, that match. */
export async function filesIn(folder: string, pattern: RegExp): Promise<string[]> {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).sort();
}
