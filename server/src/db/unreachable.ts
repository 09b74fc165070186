import pg from 'pg';

/** Connection faults, a lack of resources, a shutdown, and a primary that has become a standby. */
const SQL_STATES = /^(08|53|57P|25006)/;

const NETWORK_CODES =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

/** The driver gives these no code. */
const DRIVER_MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether a query failed for want of a database, which is no bug and will pass. */
export function isDatabaseUnreachable(error: NodeJS.ErrnoException): boolean {
  const codes = error instanceof pg.DatabaseError ? SQL_STATES : NETWORK_CODES;
  return codes.test(error.code ?? '') || DRIVER_MESSAGES.test(error.message);
}
