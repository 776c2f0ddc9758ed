interface HttpRequestOptions {
  accept: string;
  maxByteCount: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  /** The URL after redirects. */
  finalUrl: string;
  contentType: string;
  bytes: Uint8Array;
}

export interface HttpClient {
  /**
   * Sends no cookies. Rejects after 8 s, on a non-2xx status, or with `ResponseTooLargeError` above
   * `maxByteCount`.
   */
  getBytes(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
}

export class ResponseTooLargeError extends Error {
  override name = 'ResponseTooLargeError';
}
