import { HTTP_STATUS_BY_ERROR_CODE, type ServerErrorCode } from '../../src/contract/serverError';

/** An error whose `code` and `message` are returned to the caller. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: ServerErrorCode;
  readonly status: (typeof HTTP_STATUS_BY_ERROR_CODE)[ServerErrorCode];

  constructor(code: ServerErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
