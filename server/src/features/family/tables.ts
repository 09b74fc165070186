import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    /** To an address and not to an account, which the person may only create later. */
    invitations: {
      id: Generated<string>;
      unitId: string;
      invitedBy: string;
      email: string;
      expiresAt: Date;
    };
  }
}
