import { parseJsonBody, RECORD_FORMATS } from '../../src/contract/recordFormats';
import { MAX_BODY_BYTES, type Mutation, type RejectionReason, syncIdSchema } from '../../src/contract/syncEndpoint';

export interface ValidMutation extends Mutation {
  readonly attachmentNames: readonly string[];
}

export type MutationValidation =
  | { readonly isValid: true; readonly mutation: ValidMutation }
  | { readonly isValid: false; readonly reason: RejectionReason };

function isValidId(id: string): boolean {
  return syncIdSchema.safeParse(id).success;
}

export function validateMutation(mutation: Mutation, userId: string): MutationValidation {
  const format = RECORD_FORMATS[mutation.kind];
  if (!isValidId(mutation.recordId)) return { isValid: false, reason: 'invalid' };
  if (mutation.formatVersion < format.formatVersion) return { isValid: false, reason: 'appOutdated' };
  if (mutation.formatVersion > format.formatVersion) return { isValid: false, reason: 'serverOutdated' };
  if (mutation.body === null) return { isValid: true, mutation: { ...mutation, attachmentNames: [] } };
  if (Buffer.byteLength(mutation.body) > MAX_BODY_BYTES) return { isValid: false, reason: 'tooLarge' };

  const record = parseJsonBody(format.schema, mutation.body);
  if (record?.id !== mutation.recordId || record.userId !== userId) return { isValid: false, reason: 'invalid' };
  const attachmentNames = format.listAttachmentNames(record);
  if (!attachmentNames.every(isValidId)) return { isValid: false, reason: 'invalid' };
  return { isValid: true, mutation: { ...mutation, attachmentNames } };
}
