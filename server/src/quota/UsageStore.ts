import { Pool } from 'pg';
import type { LocalDate } from '../../../mobile/src/core/calendar';
import { ApiError } from '../ApiError';

/** Applies to connecting and to each statement, so that an outage cannot hold a request. */
const DATABASE_TIMEOUT_MILLISECONDS = 2_000;

// The statements share one transaction. Its lock serializes instances that start together,
// which IF NOT EXISTS alone does not.
const CREATE_TABLE = `
  SELECT pg_advisory_xact_lock(hashtext('daily_usage'));
  CREATE TABLE IF NOT EXISTS daily_usage (
    day date NOT NULL,
    token_hash text NOT NULL,
    count integer NOT NULL,
    PRIMARY KEY (day, token_hash)
  )`;

const INCREMENT_COUNT = `
  INSERT INTO daily_usage (day, token_hash, count) VALUES ($1, $2, 1)
  ON CONFLICT (day, token_hash) DO UPDATE SET count = daily_usage.count + 1
  WHERE daily_usage.count < $3`;

const DECREMENT_COUNT = `
  UPDATE daily_usage SET count = count - 1 WHERE day = $1 AND token_hash = $2 AND count > 0`;

/** Counters per UTC day in PostgreSQL. Each method rejects with `databaseUnavailable`. */
export class UsageStore {
  private readonly pool: Pool;
  private hasTable = false;

  constructor(databaseUrl: string, onIdleConnectionError: (error: Error) => void) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MILLISECONDS,
      query_timeout: DATABASE_TIMEOUT_MILLISECONDS,
      // The server cancels first, so that a statement does not count after the client gave up.
      statement_timeout: DATABASE_TIMEOUT_MILLISECONDS - 200,
    });
    this.pool.on('error', onIdleConnectionError);
  }

  /** Atomic. Returns `false`, and changes nothing, when the count has reached `limit`. */
  async incrementCount(day: LocalDate, tokenHash: string, limit: number): Promise<boolean> {
    return (await this.runStatement(INCREMENT_COUNT, [day, tokenHash, limit])) === 1;
  }

  async decrementCount(day: LocalDate, tokenHash: string): Promise<void> {
    await this.runStatement(DECREMENT_COUNT, [day, tokenHash]);
  }

  async deleteCountsBefore(day: LocalDate): Promise<void> {
    await this.runStatement('DELETE FROM daily_usage WHERE day < $1', [day]);
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  /** Creates the table on first use, so that an instance can start during a database outage. */
  private async runStatement(text: string, values: unknown[]): Promise<number | null> {
    try {
      if (!this.hasTable) await this.pool.query(CREATE_TABLE);
      this.hasTable = true;
      return (await this.pool.query(text, values)).rowCount;
    } catch (cause) {
      throw new ApiError('databaseUnavailable', 'The database at DATABASE_URL failed', { cause });
    }
  }
}
