import { parseJsonBody, POINTS_PER_TRACE_CHUNK } from '../../src/contract/recordFormats';
import { MAX_BODY_BYTES, type UploadRequest } from '../../src/contract/syncEndpoint';
import { weatherSetSchema } from '../../src/contract/weatherSetSchema';
import { parseTracePoints } from '../../src/formats/trace/tracePointsFile';
import { HttpError } from '../http/HttpError';
import { getAttachmentKey, type SyncRepository } from './SyncRepository';

function isValidAttachment({ kind, attachmentName, body }: UploadRequest): boolean {
  if (kind === 'missions') return parseJsonBody(weatherSetSchema, body)?.id === attachmentName;
  if (kind !== 'traces') return false;
  const pointCount = parseTracePoints(body).length;
  return pointCount > 0 && pointCount <= POINTS_PER_TRACE_CHUNK;
}

export async function uploadAttachment(repository: SyncRepository, request: UploadRequest): Promise<void> {
  const attachmentKey = getAttachmentKey(request, request.attachmentName);
  const bodyBytes = Buffer.byteLength(request.body);
  if (bodyBytes > MAX_BODY_BYTES) {
    throw new HttpError('payloadTooLarge', `${attachmentKey} must be <= ${MAX_BODY_BYTES} bytes, got ${bodyBytes}`);
  }
  if (!isValidAttachment(request)) {
    throw new HttpError('invalidRequest', `${attachmentKey} is not a valid weather set or trace chunk`);
  }
  await repository.createAttachment(attachmentKey, request.body);
}
