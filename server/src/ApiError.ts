const STATUS_CODES = {
  invalidRequest: 400,
  notFound: 404,
  bodyTooLarge: 413,
  unsupportedMediaType: 415,
  dailyLimit: 429,
  addressLimit: 429,
  internalError: 500,
  modelFailed: 502,
  databaseUnavailable: 503,
  globalLimit: 503,
  modelTimeout: 504,
} as const;

export type ApiErrorCode = keyof typeof STATUS_CODES;

/** A failure with a defined reply. `message` goes to the client, and to the log for a 5xx. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = STATUS_CODES[code];
  }
}
