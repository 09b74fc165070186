import { type Folder, openFolder } from '../device/folder';
import { readSecret, writeSecret } from '../device/secrets';

const TOKEN = 'session-token';

export interface StoredSession {
  /** Null for a visitor. */
  token: string | null;
  folder: Folder;
}

export function readToken(): Promise<string | null> {
  return readSecret(TOKEN);
}

export function storeToken(token: string | null): Promise<void> {
  return writeSecret(TOKEN, token);
}

/**
 * Its folder takes writes only while its token is the stored one. So nothing that ends late, be it
 * a download, the background poll or another tab, brings back what a sign-out erased.
 */
export function sessionOf(token: string | null): StoredSession {
  // The signature's tail tells sessions apart, and is far too little of it to sign in with.
  const folder = openFolder(token?.slice(-12) ?? 'visitor');
  const write: Folder['write'] = async (file, content) => {
    if ((await readToken()) !== token) throw new Error('The session has ended');
    await folder.write(file, content);
  };
  return { token, folder: { ...folder, write } };
}

export async function readStoredSession(): Promise<StoredSession> {
  return sessionOf(await readToken());
}
