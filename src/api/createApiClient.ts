import axios, { type AxiosResponse } from 'axios';

import type { Endpoint } from '../contract/endpoint';
import { serverErrorSchema } from '../contract/serverError';
import type { ApiClient } from './ApiClient';
import { ApiError } from './ApiError';
import { runWithTimeout } from './runWithTimeout';

interface ApiClientOptions {
  /** URL under which each function is served by its name. */
  readonly baseUrl: string;
  /** Resolves with null when no user is signed in. */
  readonly getIdToken: () => Promise<string | null>;
}

function parseResponse<Request, Response>(endpoint: Endpoint<Request, Response>, response: AxiosResponse): Response {
  if (response.status !== 200) {
    const serverError = serverErrorSchema.safeParse(response.data);
    if (serverError.success) throw new ApiError(serverError.data.code, serverError.data.message);
    // A captive portal, proxy or load balancer answered: its 401 or 403 says nothing about the account.
    throw new ApiError('unreachable', `${endpoint.name} returned status ${response.status} without an error body`);
  }
  if (typeof response.data !== 'object') {
    throw new ApiError('unreachable', `${endpoint.name} returned a body that is not JSON`);
  }
  const body = endpoint.responseSchema.safeParse(response.data);
  if (body.success) return body.data;
  throw new ApiError('invalidResponse', `${endpoint.name} returned an invalid body`, { cause: body.error });
}

export function createApiClient({ baseUrl, getIdToken }: ApiClientOptions): ApiClient {
  const httpClient = axios.create({ baseURL: baseUrl, validateStatus: null });

  async function postRequest(name: string, request: unknown, signal: AbortSignal): Promise<AxiosResponse> {
    try {
      const idToken = await getIdToken();
      const headers = idToken === null ? {} : { Authorization: `Bearer ${idToken}` };
      return await httpClient.post(name, request, { headers, signal });
    } catch (error) {
      throw new ApiError('unreachable', `${name} received no response`, { cause: error });
    }
  }

  return {
    async callEndpoint(endpoint, request, options) {
      const response = await runWithTimeout((signal) => postRequest(endpoint.name, request, signal), options?.signal);
      return parseResponse(endpoint, response);
    },
  };
}
