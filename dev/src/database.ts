import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/minha_luz';

const HOW_TO_FIX = `Set DATABASE_URL to a role that may create databases, or make the default work:
  Debian: sudo service postgresql start && sudo -u postgres psql -c "alter user postgres password 'postgres'"
  macOS:  brew services start postgresql@17 && sleep 3 && "$(brew --prefix postgresql@17)/bin/createuser" -s postgres`;

/** A fault in how the machine is set up. Its message says all; a stack trace would add nothing. */
export class SetupError extends Error {}

export function databaseNameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same PostgreSQL. */
export function siblingUrl(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: `/${encodeURIComponent(name)}` }).href;
}

export async function withClient<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 30_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const cause = message === '' ? code : message;
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(url).host}: ${cause ?? 'no answer'}.\n${HOW_TO_FIX}`,
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function administer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  return withClient(siblingUrl('postgres'), work);
}

export async function databaseExists(admin: pg.Client, name: string): Promise<boolean> {
  return (await admin.query('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  await administer(async (admin) => {
    if (await databaseExists(admin, name)) return;
    await admin.query(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await administer((admin) =>
    admin.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
