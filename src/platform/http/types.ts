interface HttpRequest {
  url: string;
  /** Else GET, or POST with a body. */
  method?: string;
  headers?: Record<string, string>;
  /** JSON text, unless a `content-type` says otherwise. */
  body?: string;
  timeoutMs: number;
  /** Does not wait for the reply's body. */
  statusOnly?: boolean;
  /** Gives the body as `text`, with these limits from when the answer begins. */
  download?: { timeoutMs: number; mostBytes: number };
}

export interface HttpReply {
  status: number;
  /** Undefined when the body is not JSON, or is too large. */
  json: unknown;
  /** A download, unless it is too large. */
  text?: string;
  /** From `Retry-After`, else 0. */
  retryAfterSeconds: number;
}

/** Gives null when no answer came. It never throws, since an error's text can hold an address with a token in it. */
export type Http = (request: HttpRequest) => Promise<HttpReply | null>;
