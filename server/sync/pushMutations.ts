import { parseJsonBody, RECORD_FORMATS } from '../../src/contract/recordFormats';
import type { Mutation, MutationResult } from '../../src/contract/syncEndpoint';
import { findMutationRevision, getRecordKey, type RemoteRecord } from '../../src/domain/sync/remoteRecord';
import { getAttachmentKey, type PushPlan, type PushSnapshot, type SyncRepository } from './SyncRepository';
import { type MutationValidation, validateMutation, type ValidMutation } from './validateMutation';

/** A retry older than this many revisions is reported as a conflict, which loses nothing. */
const RETAINED_MUTATION_ID_COUNT = 50;

/** Returns the result of a mutation that must not be written, or null when it is to be applied. */
function findResultWithoutWrite(
  mutation: ValidMutation,
  current: RemoteRecord | undefined,
  attachmentKeys: ReadonlySet<string>,
): MutationResult | null {
  if (current !== undefined) {
    const appliedRevision = findMutationRevision(current, mutation.mutationId);
    if (appliedRevision !== null) return { outcome: 'accepted', revision: appliedRevision };
    if (current.revision > mutation.baseRevision) return { outcome: 'conflict', remoteRecord: current };
  }
  const attachmentNames = mutation.attachmentNames.filter(
    (name) => !attachmentKeys.has(getAttachmentKey(mutation, name)),
  );
  return attachmentNames.length > 0 ? { outcome: 'attachmentsMissing', attachmentNames } : null;
}

function createNextRevision(
  mutation: ValidMutation,
  current: RemoteRecord | undefined,
  sequence: number,
): RemoteRecord {
  const { kind, recordId, formatVersion, body, baseRevision, mutationId } = mutation;
  // A device is ahead of the server only after the database was restored from a backup.
  const earlierMutationIds = current?.revision === baseRevision ? current.mutationIds : [];
  const mutationIds = [mutationId, ...earlierMutationIds].slice(0, RETAINED_MUTATION_ID_COUNT);
  return { kind, recordId, revision: baseRevision + 1, sequence, formatVersion, mutationIds, body };
}

function listObsoleteAttachmentKeys(mutation: ValidMutation, current: RemoteRecord | undefined): string[] {
  const format = RECORD_FORMATS[mutation.kind];
  const replacedRecord = current?.body ? parseJsonBody(format.schema, current.body) : null;
  if (replacedRecord === null) return [];
  return format
    .listAttachmentNames(replacedRecord)
    .filter((name) => !mutation.attachmentNames.includes(name))
    .map((name) => getAttachmentKey(mutation, name));
}

function planPush(validations: readonly MutationValidation[], snapshot: PushSnapshot): PushPlan {
  const writes: RemoteRecord[] = [];
  const obsoleteAttachmentKeys: string[] = [];

  function applyMutation(mutation: ValidMutation): MutationResult {
    const current = snapshot.recordsByKey.get(getRecordKey(mutation));
    const result = findResultWithoutWrite(mutation, current, snapshot.attachmentKeys);
    if (result !== null) return result;

    const next = createNextRevision(mutation, current, snapshot.sequence + writes.length + 1);
    writes.push(next);
    obsoleteAttachmentKeys.push(...listObsoleteAttachmentKeys(mutation, current));
    return { outcome: 'accepted', revision: next.revision };
  }

  const results = validations.map((validation): MutationResult =>
    validation.isValid ? applyMutation(validation.mutation) : { outcome: 'rejected', reason: validation.reason },
  );
  return { results, writes, obsoleteAttachmentKeys };
}

/** Applies each mutation by compare-and-set on its record's revision. Mutations succeed or fail independently. */
export async function pushMutations(
  repository: SyncRepository,
  userId: string,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  const validations = mutations.map((mutation) => validateMutation(mutation, userId));
  const validMutations = validations.flatMap((validation) => (validation.isValid ? [validation.mutation] : []));
  const keys = {
    recordKeys: validMutations.map(getRecordKey),
    attachmentKeys: validMutations.flatMap((mutation) =>
      mutation.attachmentNames.map((name) => getAttachmentKey(mutation, name)),
    ),
  };
  return (await repository.commitPush(keys, (snapshot) => planPush(validations, snapshot))).results;
}
