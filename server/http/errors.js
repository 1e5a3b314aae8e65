import {STATUS_CODES} from 'node:http';
import {STATUS_BY_CODE} from './statusByCode.js';

export class ApiError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}

const convertToApiError = (error, request) => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `body must have at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415) {
    return new ApiError('UNSUPPORTED_MEDIA_TYPE', error.message);
  }
  if (error.statusCode < 500) {
    return new ApiError('INVALID_REQUEST', error.message);
  }
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
};

/** Logs a server-side failure, and returns the response body for any error. */
export const reportError = (error, request) => {
  const {statusCode, code, message} = convertToApiError(error, request);
  if (statusCode >= 500) {
    // Other fields of database and SMTP errors can quote an address or a note.
    request.log.error(
      {
        route: request.routeOptions.url,
        causeCode: error.cause?.code,
        stack: statusCode === 500 ? error.stack : undefined,
      },
      message,
    );
  }
  return {statusCode, code, error: STATUS_CODES[statusCode], message};
};

export const sendError = (error, request, reply) => {
  const body = reportError(error, request);
  reply.code(body.statusCode).send(body);
};
