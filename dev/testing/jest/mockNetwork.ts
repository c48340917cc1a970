import axios from 'axios';

export interface InterceptedRequest {
  readonly url: URL;
  readonly authorization: string | null;
  readonly body: unknown;
}

/** Answers every request of axios and `fetch` with the JSON that `handleRequest` returns. No socket is opened. */
export function mockNetwork(handleRequest: (request: InterceptedRequest) => unknown) {
  axios.defaults.adapter = async (config) => {
    const response = await handleRequest({
      url: new URL(axios.getUri(config)),
      authorization: config.headers.get('Authorization')?.toString() ?? null,
      body: JSON.parse(config.data),
    });
    return { status: 200, statusText: 'OK', headers: {}, data: JSON.stringify(response), config };
  };

  globalThis.fetch = async (url, options) => {
    const body = JSON.parse(String(options?.body));
    const response = await handleRequest({ url: new URL(String(url)), authorization: null, body });
    return new Response(JSON.stringify(response));
  };
}
