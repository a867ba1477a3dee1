import {
  HTTP_STATUS_BY_ERROR_CODE,
  InvalidBackupError,
  type ErrorCode,
} from '@paperlatch/backup-protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function convertError(error: Error & Pick<FastifyError, 'statusCode'>): ApiError {
  const { statusCode = 500 } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError('invalidRequest', z.prettifyError(error));
  if (statusCode === HTTP_STATUS_BY_ERROR_CODE.tooLarge) {
    return new ApiError('tooLarge', error.message);
  }
  if (error instanceof InvalidBackupError || statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('serverError', 'Internal server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertError(error);
  if (code === 'serverError') request.log.error(error);
  reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message });
}
