/** In dependency order: a mission refers to an aircraft, and a trace to a mission. */
export const RECORD_KINDS = ['aircraft', 'userPoints', 'missions', 'traces'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface OwnedRecord {
  readonly id: string;
  readonly userId: string;
}

export interface RecordRef {
  readonly kind: RecordKind;
  readonly recordId: string;
}

/** The server's current copy of a record. */
export interface RemoteRecord extends RecordRef {
  readonly revision: number;
  /** Position of the last write among all of the user's writes. The pull cursor counts in it. */
  readonly sequence: number;
  readonly formatVersion: number;
  /** The most recent mutations, newest first: the one at index i produced `revision - i`. */
  readonly mutationIds: readonly string[];
  /** The record as JSON; null is a tombstone. */
  readonly body: string | null;
}

export function getRecordKey({ kind, recordId }: RecordRef): string {
  return `${kind}.${recordId}`;
}

/** Returns the revision that a mutation produced, or null when the server has not applied it. */
export function findMutationRevision(
  remoteRecord: Pick<RemoteRecord, 'revision' | 'mutationIds'>,
  mutationId: string | null,
): number | null {
  const mutationIndex = remoteRecord.mutationIds.findIndex((id) => id === mutationId);
  return mutationIndex === -1 ? null : remoteRecord.revision - mutationIndex;
}
