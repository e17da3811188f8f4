const STATUS_CODES = {
  invalid_request: 400,
  invalid_purchase: 401,
  not_found: 404,
  body_too_large: 413,
  model_refused: 422,
  rate_limited: 429,
  // The client never receives this status. It appears only in the log.
  client_disconnected: 499,
  internal_error: 500,
  invalid_model_reply: 502,
  model_unavailable: 502,
  store_unavailable: 502,
  rate_limiter_unavailable: 503,
  deadline_exceeded: 504,
} as const;

type RelayErrorCode = keyof typeof STATUS_CODES;

interface RelayErrorDetails {
  /** The path of the invalid request field, such as `messages.0.body`. */
  field?: string;
  retryAfterSeconds?: number;
  /** The HTTP status that the model or the store returned. Only the log receives it. */
  upstreamStatus?: number;
}

/**
 * A failure with a stable `code`. It has no `cause`, because a vendor's error can contain the
 * prompt or the purchase proof.
 */
export class RelayError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: RelayErrorCode,
    message: string,
    readonly details: RelayErrorDetails = {},
  ) {
    super(message);
    this.name = 'RelayError';
    this.statusCode = STATUS_CODES[code];
  }
}
