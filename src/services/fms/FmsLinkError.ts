export type FmsLinkErrorCode =
  | 'disconnected'
  | 'refused'
  | 'cardFull'
  | 'authenticationRequired'
  | 'notWebDav'
  | 'notCardRoot'
  | 'verificationFailed';

export class FmsLinkError extends Error {
  readonly code: FmsLinkErrorCode;

  constructor(code: FmsLinkErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'FmsLinkError';
    this.code = code;
  }
}
