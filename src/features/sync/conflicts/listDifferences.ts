import isEqual from 'lodash.isequal';

import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import { formatFieldValue } from './formatFieldValue';

/** One part of a record: the record itself, or a waypoint, action, load item or station. */
export interface RecordSection {
  /** Matches the section between the two copies. */
  readonly key: string;
  /** Null for the record's own fields. */
  readonly title: string | null;
  /** The fields that are shown when the other copy lacks the section. */
  readonly summaryFieldNames: readonly string[];
  /** Only the fields that have a label in the `sync` namespace are compared. */
  readonly fields: Readonly<Record<string, unknown>>;
}

/** A value is null when that copy lacks the section. */
export interface Difference {
  readonly key: string;
  readonly label: string;
  readonly localValue: string | null;
  readonly remoteValue: string | null;
}

function compareSections(
  section: RecordSection,
  local: RecordSection | undefined,
  remote: RecordSection | undefined,
  formatters: Formatters,
): Difference[] {
  const fieldLabels: Record<string, string | undefined> = i18n.t('fields', { ns: 'sync', returnObjects: true });
  const fieldNames = local && remote ? Object.keys({ ...local.fields, ...remote.fields }) : section.summaryFieldNames;

  return fieldNames.flatMap((fieldName) => {
    const fieldLabel = fieldLabels[fieldName];
    if (fieldLabel === undefined) return [];
    const localValue = local ? formatFieldValue(fieldName, local.fields[fieldName], formatters) : null;
    const remoteValue = remote ? formatFieldValue(fieldName, remote.fields[fieldName], formatters) : null;
    const label = section.title === null ? fieldLabel : `${section.title} · ${fieldLabel}`;
    return localValue === remoteValue ? [] : [{ key: `${section.key}.${fieldName}`, label, localValue, remoteValue }];
  });
}

export function listDifferences(
  localSections: readonly RecordSection[],
  remoteSections: readonly RecordSection[],
  formatters: Formatters,
): Difference[] {
  const localByKey = new Map(localSections.map((section) => [section.key, section]));
  const remoteByKey = new Map(remoteSections.map((section) => [section.key, section]));
  const allSections = [...new Map([...localByKey, ...remoteByKey]).values()];
  // Against a deletion, the record's own summary says enough.
  const isDeletion = localSections.length === 0 || remoteSections.length === 0;

  return (isDeletion ? allSections.slice(0, 1) : allSections).flatMap((section) => {
    const local = localByKey.get(section.key);
    const remote = remoteByKey.get(section.key);
    return isEqual(local, remote) ? [] : compareSections(section, local, remote, formatters);
  });
}
