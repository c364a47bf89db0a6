/** The local PostgreSQL for development and tests. `DATABASE_URL` overrides it. */
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://cadra:cadra@127.0.0.1:5432/cadra';
