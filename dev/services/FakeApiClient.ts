import type { ApiClient, CallOptions } from '../../src/api/ApiClient';
import { ApiError } from '../../src/api/ApiError';
import { runWithTimeout } from '../../src/api/runWithTimeout';
import type { Endpoint } from '../../src/contract/endpoint';

/** Validates both bodies against the endpoint's schemas. An endpoint without a handler rejects with `unreachable`. */
export class FakeApiClient implements ApiClient {
  private readonly handlers = new Map<string, (request: unknown) => unknown>();
  private readonly calls: { endpointName: string; request: unknown }[] = [];

  /** `handleRequest` throws an `ApiError` to simulate a failure. */
  setHandler<Request, Response>(
    endpoint: Endpoint<Request, Response>,
    handleRequest: (request: Request) => Response | Promise<Response>,
  ): void {
    this.handlers.set(endpoint.name, (request) => handleRequest(endpoint.requestSchema.parse(request)));
  }

  getRequests<Request, Response>(endpoint: Endpoint<Request, Response>): Request[] {
    return this.calls
      .filter((call) => call.endpointName === endpoint.name)
      .map((call) => endpoint.requestSchema.parse(call.request));
  }

  async callEndpoint<Request, Response>(
    endpoint: Endpoint<Request, Response>,
    request: Request,
    options?: CallOptions,
  ): Promise<Response> {
    this.calls.push({ endpointName: endpoint.name, request });
    const handleRequest = this.handlers.get(endpoint.name);
    if (!handleRequest) throw new ApiError('unreachable', `FakeApiClient has no handler for ${endpoint.name}`);
    return endpoint.responseSchema.parse(await runWithTimeout(async () => handleRequest(request), options?.signal));
  }
}
