import type { FastifyReply, FastifyRequest } from 'fastify';
import { addDays, type LocalDate } from '../../mobile/src/core/calendar';
import {
  INSIGHTS_DAY_COUNT,
  insightsRequestSchema,
  type InsightsRequest,
  type InsightsResponse,
} from '../../mobile/src/core/insightsContract';
import { ApiError } from './ApiError';
import { findPatterns } from './findPatterns';
import { listErrorCodes } from './logging';
import { buildPrompt } from './model/buildPrompt';
import type { WriteCard } from './model/createCardWriter';
import { runWithinQuota } from './quota/runWithinQuota';
import type { UsageStore } from './quota/UsageStore';

interface HandlerDependencies {
  usageStore: UsageStore;
  writeCard: WriteCard;
  getUtcDate(): LocalDate;
  globalDailyLimit: number;
  deadlineMilliseconds: number;
}

const MAX_REPORTED_ISSUE_COUNT = 5;

export function createInsightsHandler({
  usageStore,
  writeCard,
  getUtcDate,
  globalDailyLimit,
  deadlineMilliseconds,
}: HandlerDependencies): (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<InsightsResponse> {
  return async (request, reply) => {
    const { installToken, language, ...series } = parseRequest(request.body);
    const signal = createRequestSignal(reply, deadlineMilliseconds - reply.elapsedTime);
    const day = getUtcDate();
    const onRefundError = (error: unknown) =>
      request.log.error({ causes: listErrorCodes(error) }, 'A failed generation stays counted');

    const body = await runWithinQuota(
      usageStore,
      { installToken, day, globalDailyLimit, onRefundError },
      () => writeCard(buildPrompt(findPatterns(series), language), signal),
    );
    return { body, periodStart: addDays(day, 1 - INSIGHTS_DAY_COUNT), periodEnd: day };
  };
}

function parseRequest(body: unknown): InsightsRequest {
  const result = insightsRequestSchema.safeParse(body);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  throw new ApiError('invalidRequest', problems.join('; '));
}

/** Aborts at the timeout or when the client disconnects: a card nobody receives must not count. */
function createRequestSignal(reply: FastifyReply, timeoutMilliseconds: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), Math.max(0, timeoutMilliseconds));
  reply.raw.once('close', () => {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) controller.abort();
  });
  return controller.signal;
}
