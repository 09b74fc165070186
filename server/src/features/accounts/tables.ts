import type { ColumnType, Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    oneTimeCodes: {
      key: string;
      digest: string;
      payload: ColumnType<unknown, string>;
      /** Null for a long code, which cannot be guessed in any number of tries. */
      triesLeft: number | null;
      expiresAt: Date;
      unsent: Generated<boolean>;
    };
  }
}
