import { del, delMany, get, keys, set } from 'idb-keyval';

import type { Folder } from './folder';

export function openFolder(name: string): Folder {
  return {
    name,
    readText: async (file) => (await get<string>(`${name}/${file}`)) ?? null,
    readBytes: async (file) => (await get<Uint8Array>(`${name}/${file}`)) ?? null,
    write: (file, content) => set(`${name}/${file}`, content),
    remove: (file) => del(`${name}/${file}`),
    removeSubfolder: async (subfolder) =>
      delMany((await keys<string>()).filter((key) => key.startsWith(`${name}/${subfolder}/`))),
  };
}

export async function removeFoldersExcept(name: string): Promise<void> {
  await delMany((await keys<string>()).filter((key) => !key.startsWith(`${name}/`)));
}

/** A browser clears a site's secrets together with its files, so a first start finds nothing. */
export function noteFirstStart(): boolean {
  return false;
}
