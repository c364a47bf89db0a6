import { createTemporarySchema } from './createTemporarySchema';

/** Stops the run with one line when PostgreSQL is unreachable, before every test fails on it. */
export async function setup(): Promise<void> {
  try {
    await (await createTemporarySchema()).drop();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
