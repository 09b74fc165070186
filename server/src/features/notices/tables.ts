import type { AlertSwitches, DeviceToken } from '@minha-luz/core/api/notices';
import type { Generated } from 'kysely';

import type { Notice } from './notice';

declare module '../../db/tables' {
  interface Tables {
    notices: Omit<Notice, 'id'> & { id: Generated<number> };
    deviceTokens: DeviceToken & {
      sessionId: string;
      userId: string;
      /** The newest notice when the device registered, where it starts if it has no cursor. */
      firstCursor: number;
      seenAt: Date;
    };
    shutdownFollows: { userId: string; shutdownId: string; followedAt: Date };
    remindedBills: { billId: string };
    /** The units' `shutdownIds` turned around, so that a shutdown's units can be read in pages. */
    affectedUnits: { shutdownId: string; unitId: string };
    alertOptOuts: { userId: string; lane: keyof AlertSwitches };
    /** How far each kind of SMS and e-mail has been sent: up to this unit of this notice. */
    alertLanes: { name: keyof AlertSwitches; noticeId: number; unitId: string; busyUntil: Date };
  }
}
