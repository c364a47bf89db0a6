import type { FastifyInstance } from 'fastify';
import { afterEach, beforeEach } from 'vitest';
import { readConfig } from '../../server/src/config';
import { createServer, type ServerOptions } from '../../server/src/createServer';
import { createTemporarySchema, type TemporarySchema } from './createTemporarySchema';
import { startStandInModel, type StandInModel } from './startStandInModel';

export interface ProxyInstance {
  baseUrl: string;
  /** Sends a string as it is, and anything else as JSON. */
  postInsights(body: unknown, init?: RequestInit): Promise<Response>;
  close(): Promise<void>;
}

export interface ProxyFixture {
  schema: TemporarySchema;
  model: StandInModel;
  logLines: string[];
  /** Starts an instance on a loopback port. All instances of a test share its schema and model. */
  startProxy(settings?: Record<string, string>, options?: ServerOptions): Promise<ProxyInstance>;
}

/** Gives each test of the calling file its own schema and stand-in model. */
export function setUpProxyFixture(): ProxyFixture {
  const servers: FastifyInstance[] = [];
  const fixture = { startProxy } as ProxyFixture;

  async function startProxy(settings = {}, options: ServerOptions = {}): Promise<ProxyInstance> {
    const { schema, model, logLines } = fixture;
    const config = readConfig({ DATABASE_URL: schema.databaseUrl, ...model.settings, ...settings });
    const logStream = { write: (line: string) => void logLines.push(line) };
    const server = await createServer(config, { logStream, ...options });
    servers.push(server);
    const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    return {
      baseUrl,
      postInsights: (body, init) =>
        fetch(`${baseUrl}/insights`, {
          ...init,
          method: 'POST',
          headers: { 'content-type': 'application/json', ...init?.headers },
          body: typeof body === 'string' ? body : JSON.stringify(body),
        }),
      close: () => server.close(),
    };
  }

  beforeEach(async () => {
    fixture.schema = await createTemporarySchema();
    fixture.model = await startStandInModel();
    fixture.logLines = [];
  });
  afterEach(async () => {
    await fixture.model.close();
    for (const server of servers.splice(0)) {
      server.server.closeAllConnections();
      await server.close();
    }
    await fixture.schema.drop();
  });
  return fixture;
}
