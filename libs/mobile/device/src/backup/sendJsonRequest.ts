import type { HttpResponse, JsonRequest } from '@holdall/services';
import axios from 'axios';

export async function sendJsonRequest(
  serverUrl: string,
  { method, path, headers, body, signal }: JsonRequest,
): Promise<HttpResponse> {
  const response = await axios.request<string>({
    url: serverUrl + path,
    method,
    headers,
    data: body,
    signal,
    responseType: 'text',
    validateStatus: () => true,
  });
  return { status: response.status, bodyText: response.data };
}
