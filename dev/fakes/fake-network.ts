import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FakeConnectivity } from './fake-connectivity';

export const SERVER_FAULTS = ['none', 'timeout', 'refusal', 'unavailable', 'lost-response'] as const;

/** With `lost-response` the server handles the request, and the app sees a network error. */
export type ServerFault = (typeof SERVER_FAULTS)[number];

// Shorter than the client's timeout, so that nobody has to wait that out.
const TIMEOUT_MS = 2000;

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** The path between the app and `server`, with the errors that axios reports when that path fails. */
export class FakeNetwork {
  serverFault: ServerFault = 'none';
  /** Without a server, each connection is refused. */
  server: AxiosAdapter | null = null;
  private readonly connectivity: FakeConnectivity;

  constructor(connectivity: FakeConnectivity) {
    this.connectivity = connectivity;
  }

  readonly sendRequest: AxiosAdapter = async (config) => {
    const { server, serverFault } = this;
    if (!this.connectivity.isConnected || serverFault === 'refusal') throw createNetworkError(config);
    if (serverFault === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
    }
    if (serverFault === 'unavailable') {
      const response = { status: 503, statusText: 'Service Unavailable', headers: {}, data: '', config };
      const message = 'Request failed with status code 503';
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    if (!server) throw createNetworkError(config);

    const response = await server(config);
    if (serverFault === 'lost-response' || !this.connectivity.isConnected) throw createNetworkError(config);
    return response;
  };
}
