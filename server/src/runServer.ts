import { readConfig } from './config';
import { createServer } from './createServer';

/** Serves until SIGINT or SIGTERM, then finishes the open requests. Exits with 1 if it cannot start. */
export async function runServer(environment: Record<string, string | undefined>): Promise<void> {
  try {
    const config = readConfig(environment);
    const server = await createServer(config);
    await server.listen({ host: config.HOST, port: config.PORT });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
