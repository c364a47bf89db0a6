import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';
import { listErrorCodes } from './logging';

export const MAX_BODY_BYTES = 512 * 1024;

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, cause } = toApiError(error);
  if (statusCode >= 500) request.log.error({ code, causes: listErrorCodes(cause) }, message);
  void reply.code(statusCode).send({ error: code, message });
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new ApiError('bodyTooLarge', `body: exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new ApiError('unsupportedMediaType', 'content-type: expected application/json');
  }
  if (error instanceof Error && 'statusCode' in error && error.statusCode === 400) {
    return new ApiError('invalidRequest', 'body: expected valid JSON');
  }
  return new ApiError('internalError', 'Unexpected error', { cause: error });
}
