import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, HttpStatusCode } from 'axios';

import { type FmsCard, type FmsLink, splitCardPath } from './FmsLink';
import { FmsLinkError, type FmsLinkErrorCode } from './FmsLinkError';
import { parseWirelessAddress } from './parseWirelessAddress';

const REQUEST_TIMEOUT_MS = 15_000;
const TEMPORARY_FILE_NAME = 'HOVERLIN.TMP';
const WRITE_STATUSES = [HttpStatusCode.Ok, HttpStatusCode.Created, HttpStatusCode.NoContent];
const ERROR_CODES_BY_STATUS: Readonly<Record<number, FmsLinkErrorCode>> = {
  [HttpStatusCode.Unauthorized]: 'authenticationRequired',
  [HttpStatusCode.InsufficientStorage]: 'cardFull',
};
/** React Native on iOS bypasses the URL cache for a request with If-None-Match. This entity tag matches no file. */
const UNCACHED_HEADERS = { 'Cache-Control': 'no-cache, no-store', 'If-None-Match': '"hoverline"' };

async function sendRequest(
  client: AxiosInstance,
  request: AxiosRequestConfig,
  expectedStatuses: readonly number[],
  defaultErrorCode: FmsLinkErrorCode = 'refused',
): Promise<AxiosResponse<ArrayBuffer>> {
  const description = `${request.method} /${request.url}`;
  const response = await client.request<ArrayBuffer>(request).catch((error: unknown) => {
    throw new FmsLinkError('disconnected', `${description} received no response`, { cause: error });
  });
  if (expectedStatuses.includes(response.status)) return response;
  const code = ERROR_CODES_BY_STATUS[response.status] ?? defaultErrorCode;
  throw new FmsLinkError(code, `${description} returned status ${response.status}`);
}

function createWebDavCard(client: AxiosInstance, baseUrl: string): FmsCard {
  return {
    async readFile(path) {
      const request = { method: 'GET', url: path, headers: UNCACHED_HEADERS };
      const { status, data } = await sendRequest(client, request, [HttpStatusCode.Ok, HttpStatusCode.NotFound]);
      return status === HttpStatusCode.Ok ? new Uint8Array(data) : null;
    },
    async writeFile(path, bytes) {
      const { directoryName } = splitCardPath(path);
      const directoryUrl = directoryName === null ? '' : `${directoryName}/`;
      if (directoryName !== null) {
        // RFC 4918 section 9.3.1: 405 means that the collection exists.
        const expectedStatuses = [...WRITE_STATUSES, HttpStatusCode.MethodNotAllowed];
        await sendRequest(client, { method: 'MKCOL', url: directoryUrl }, expectedStatuses);
      }

      // An interrupted PUT leaves a truncated file, so `path` is replaced only after the upload is complete.
      const url = directoryUrl + TEMPORARY_FILE_NAME;
      const uploadHeaders = { 'Content-Type': 'application/octet-stream' };
      const moveHeaders = { Destination: baseUrl + path, Overwrite: 'T' };
      // axios sends the whole buffer of a typed array, ignoring its offset and length.
      const data = bytes.slice().buffer;
      await sendRequest(client, { method: 'PUT', url, headers: uploadHeaders, data }, WRITE_STATUSES);
      await sendRequest(client, { method: 'MOVE', url, headers: moveHeaders }, WRITE_STATUSES);
    },
    async deleteFile(path) {
      await sendRequest(client, { method: 'DELETE', url: path }, [...WRITE_STATUSES, HttpStatusCode.NotFound]);
    },
  };
}

/** A Wi-Fi SD card or gateway that serves the card over WebDAV (RFC 4918). */
export const webDavLink: FmsLink = {
  async openCard({ address, signal }) {
    const baseUrl = parseWirelessAddress(address);
    if (baseUrl === null) throw new FmsLinkError('notWebDav', 'address must be a host or an HTTP URL');

    const client = axios.create({
      baseURL: baseUrl,
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'arraybuffer',
      validateStatus: null,
      proxy: false,
    });
    const probeRequest = { method: 'PROPFIND', url: '', headers: { Depth: '0' } };
    await sendRequest(client, probeRequest, [HttpStatusCode.MultiStatus], 'notWebDav');
    return createWebDavCard(client, baseUrl);
  },
};
