import isEqual from 'lodash.isequal';

/** Set by a device's clock and by sync, not by the user. */
const METADATA_FIELDS = { updatedAt: null, syncState: null };

export function hasEqualContent(left: object | null, right: object | null): boolean {
  return isEqual(left && { ...left, ...METADATA_FIELDS }, right && { ...right, ...METADATA_FIELDS });
}
