import { DeviceToken, NoticeBatch } from '@minha-luz/core/api/notices';
import * as v from 'valibot';

import type { Folder } from '../device/folder';

interface Stored<Value> {
  /** Null if there is none, or none that can be read. */
  read: (folder: Folder) => Promise<Value | null>;
  write: (folder: Folder, value: Value) => Promise<void>;
}

/** Kept in the session's folder, where the background poll finds it and a sign-out erases it. */
function storedAs<Value>(file: string, schema: v.GenericSchema<unknown, Value>): Stored<Value> {
  const Json = v.pipe(v.string(), v.parseJson(), schema);
  return {
    async read(folder) {
      const stored = v.safeParse(Json, await folder.readText(file));
      return stored.success ? stored.output : null;
    },
    write: (folder, value) => folder.write(file, JSON.stringify(value)),
  };
}

/** As it was last registered. */
export const storedDevice = storedAs('device.json', DeviceToken);

export const storedCursor = storedAs('notice-cursor.json', NoticeBatch.entries.cursor);

export const shownNotices = storedAs(
  'shown-notices.json',
  v.object({ ids: v.array(v.string()), quietUntilMs: v.number() }),
);

export const lastTappedNotice = storedAs('tapped-notice.json', v.string());
