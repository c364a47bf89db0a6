import { LogController, type FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

const MAX_CAUSE_DEPTH = 4;

/** Fastify's own request lines hold the client's address, so they are switched off. */
export function createLogOptions(
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return { logger: { stream }, logController: new LogController({ disableRequestLogging: true }) };
}

/**
 * Lists the type and code of `error` and of its causes. Messages are left out: those of
 * PostgreSQL and of a model endpoint can quote the request.
 */
export function listErrorCodes(error: unknown): string[] {
  const codes: string[] = [];
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    const { code, status } = cause as { code?: unknown; status?: unknown };
    codes.push([cause.constructor.name, status ?? code].join(' ').trim());
    if (codes.length === MAX_CAUSE_DEPTH) break;
  }
  return codes;
}
