/** An account's link to one contract of a unit. */
export interface LinkKey {
  userId: string;
  unitId: string;
  contractId: string;
}

/** What is left of a link once its account is deleted. */
interface OrphanedLink extends Omit<LinkKey, 'userId'> {
  userId: null;
  barDigests: string[];
}

export type UndoableLink = LinkKey | OrphanedLink;

declare module '../../db/tables' {
  interface Tables {
    undoTokens: Omit<OrphanedLink, 'userId'> & {
      userId: string | null;
      digest: string;
      expiresAt: Date;
    };
    /** Digests of a contract with an account, or with an e-mail, that may not link it again. */
    undoneLinks: { digest: string };
  }
}
