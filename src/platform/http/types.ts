interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  /** JSON text. A request that has it is a POST. */
  body?: string;
  timeoutMs: number;
  /** Does not wait for the reply's body. */
  statusOnly?: boolean;
}

export interface HttpReply {
  status: number;
  /** Undefined when the body is not JSON, or is too large. */
  json: unknown;
  /** From `Retry-After`, else 0. */
  retryAfterSeconds: number;
}

/** Gives null when no answer came. It never throws, since an error's text can hold an address with a token in it. */
export type Http = (request: HttpRequest) => Promise<HttpReply | null>;
