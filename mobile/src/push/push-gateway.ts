import type { DeviceToken, PushMessage } from '@minha-luz/core/api/notices';
import type { Call } from '@minha-luz/core/http/client';

import type { Folder } from '../device/folder';

export type MessageHandler = (message: PushMessage) => Promise<void>;

/** A way for notices to reach the app. It may give the same notice more than once. */
export interface PushGateway {
  register: (token: DeviceToken) => Promise<void>;
  /** Delivers until the function that it gives back is called. */
  onMessage: (handler: MessageHandler) => () => void;
}

/** The sign-in that a gateway serves. */
export interface PushSession {
  serverUrl: string;
  token: string;
  call: Call;
  folder: Folder;
}

export type OpenPushGateway = (session: PushSession) => PushGateway;
