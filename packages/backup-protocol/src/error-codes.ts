import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalidRequest',
  'hashMismatch',
  'invalidCredentials',
  'invalidToken',
  'forbidden',
  'registrationClosed',
  'quotaExceeded',
  'notFound',
  'emailTaken',
  'objectMissing',
  'objectReferenced',
  'manifestChanged',
  'tooLarge',
  'preconditionRequired',
  'rateLimited',
  'serverError',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });

export const HTTP_STATUS_BY_ERROR_CODE: Readonly<Record<ErrorCode, number>> = {
  invalidRequest: 400,
  hashMismatch: 400,
  invalidCredentials: 401,
  invalidToken: 401,
  forbidden: 403,
  registrationClosed: 403,
  quotaExceeded: 403,
  notFound: 404,
  emailTaken: 409,
  objectMissing: 409,
  objectReferenced: 409,
  manifestChanged: 412,
  tooLarge: 413,
  preconditionRequired: 428,
  rateLimited: 429,
  serverError: 500,
};
