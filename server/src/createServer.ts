import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { MILLISECONDS_PER_HOUR } from '../../mobile/src/core/calendar';
import { INSIGHTS_TIMEOUT_MILLISECONDS } from '../../mobile/src/core/insightsContract';
import { ApiError } from './ApiError';
import type { Config } from './config';
import { createInsightsHandler } from './createInsightsHandler';
import { createLogOptions, listErrorCodes, type LogStream } from './logging';
import { createCardWriter } from './model/createCardWriter';
import { getAddressKey } from './quota/getAddressKey';
import { UsageStore } from './quota/UsageStore';
import { MAX_BODY_BYTES, sendError } from './sendError';

export interface ServerOptions {
  logStream?: LogStream;
  getNow?: () => Date;
  /** Counted from the request's first byte. It covers the model's retry too. */
  deadlineMilliseconds?: number;
}

/** Leaves time to refund the quota and to deliver the error before the app stops waiting. */
const DEFAULT_DEADLINE_MILLISECONDS = INSIGHTS_TIMEOUT_MILLISECONDS - 5_000;
const UPLOAD_TIMEOUT_MILLISECONDS = 15_000;
const TRACKED_ADDRESS_COUNT = 100_000;

export async function createServer(
  config: Config,
  {
    logStream = process.stdout,
    getNow = () => new Date(),
    deadlineMilliseconds = DEFAULT_DEADLINE_MILLISECONDS,
  }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    ...createLogOptions(logStream),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MILLISECONDS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
  });
  const logError = (message: string) => (error: unknown) =>
    server.log.error({ causes: listErrorCodes(error) }, message);
  const getUtcDate = () => getNow().toISOString().slice(0, 10);

  const usageStore = new UsageStore(config.DATABASE_URL, logError('Lost a database connection'));
  const purgeUsage = () =>
    usageStore.deleteCountsBefore(getUtcDate()).catch(logError('Could not purge at DATABASE_URL'));
  const purgeTimer = setInterval(purgeUsage, MILLISECONDS_PER_HOUR);
  server.addHook('onReady', purgeUsage);
  server.addHook('onClose', async () => {
    clearInterval(purgeTimer);
    await usageStore.close();
  });

  await server.register(helmet);
  await server.register(rateLimit, {
    max: config.ADDRESS_HOURLY_LIMIT,
    timeWindow: MILLISECONDS_PER_HOUR,
    cache: TRACKED_ADDRESS_COUNT,
    keyGenerator: (request) => getAddressKey(request.ip),
    errorResponseBuilder: () => new ApiError('addressLimit', 'ADDRESS_HOURLY_LIMIT was reached'),
  });
  server.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    request.log.info({ statusCode, milliseconds: Math.round(elapsedTime) }, 'Request completed');
  });
  server.addHook('onSend', async (_request, reply) => {
    // Otherwise a shutdown waits for the keep-alive timeout of each request that it let finish.
    if (!server.server.listening) reply.header('connection', 'close');
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'The only route is POST /insights');
  });

  server.post(
    '/insights',
    createInsightsHandler({
      usageStore,
      writeCard: createCardWriter(config),
      getUtcDate,
      globalDailyLimit: config.GLOBAL_DAILY_LIMIT,
      deadlineMilliseconds,
    }),
  );
  return server;
}
