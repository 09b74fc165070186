/** An account's link to one contract of a unit. */
export interface LinkKey {
  userId: string;
  unitId: string;
  contractId: string;
}

declare module '../../db/tables' {
  interface Tables {
    undoTokens: LinkKey & { digest: string; expiresAt: Date };
    /** Digests of a contract with an account, or with an e-mail, that may not link it again. */
    undoneLinks: { digest: string };
  }
}
