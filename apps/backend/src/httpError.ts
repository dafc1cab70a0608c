const STATUS_CODES = {
  invalidRequest: 400,
  invalidIdToken: 401,
  invalidSession: 401,
  notFound: 404,
  uploadDiscarded: 409,
  archiveTooLarge: 413,
  checksumMismatch: 422,
  tooManyRequests: 429,
  internalError: 500,
};

/** Becomes the response `{ "error": code }`. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(readonly code: keyof typeof STATUS_CODES) {
    super(code);
    this.statusCode = STATUS_CODES[code];
  }
}
