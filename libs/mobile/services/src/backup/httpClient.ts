export interface HttpRequest {
  /** Relative to the server's address: "/backups". */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface JsonRequest extends HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  body?: object;
}

export interface FileRequest extends HttpRequest {
  filePath: string;
  /** Receives the number of bytes transferred so far. */
  onProgress: (byteCount: number) => void;
}

export interface HttpResponse {
  status: number;
  /** Empty for a download. */
  bodyText: string;
}

/**
 * Every method resolves for any HTTP status, and rejects on a network error. The caller enforces
 * the timeout through `signal`; after an abort, the promise may never settle.
 */
export interface HttpClient {
  sendJson(request: JsonRequest): Promise<HttpResponse>;
  /** Streams the file as the body of a POST. */
  uploadFile(request: FileRequest): Promise<HttpResponse>;
  /** Streams the body of a successful GET to the file. */
  downloadFile(request: FileRequest): Promise<HttpResponse>;
}
