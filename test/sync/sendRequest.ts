import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

/** Uses node:http, because `fetch` needs WebAssembly, which the benchmarks' `--jitless` disables. */
export async function sendRequest(
  serverUrl: string,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse<string>> {
  const options = { method: config.method, headers: config.headers.toJSON(true) };
  const outgoingRequest = request(serverUrl + axios.getUri(config), options).end(config.data);
  const [response] = (await once(outgoingRequest, 'response')) as [IncomingMessage];
  return { status: response.statusCode ?? 0, statusText: '', headers: {}, config, data: await text(response) };
}
