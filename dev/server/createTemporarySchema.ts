import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { DATABASE_URL } from './databaseUrl';

export interface TemporarySchema {
  /** Connections to this URL see only the temporary schema, and carry its name. */
  databaseUrl: string;
  name: string;
  queryRows(text: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

export async function createTemporarySchema(): Promise<TemporarySchema> {
  const client = new Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is unreachable (${error.code ?? error.message}): start it, or set DATABASE_URL to a database in which this user can create a schema.`,
    );
  });
  const name = `temporary_${randomBytes(8).toString('hex')}`;
  await client.query(`CREATE SCHEMA ${name}; SET search_path TO ${name}`);

  const url = new URL(DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${name}`);
  url.searchParams.set('application_name', name);
  return {
    databaseUrl: url.href,
    name,
    queryRows: async (text) => (await client.query(text)).rows,
    async drop() {
      await client.query(`DROP SCHEMA ${name} CASCADE`);
      await client.end();
    },
  };
}
