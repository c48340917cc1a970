import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Sheet } from '../../../components/overlays/Sheet';
import { spacing } from '../../../config/theme';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { PointSearchField } from './PointSearchField';
import { SearchResultList, type SearchActionProps } from './SearchResultList';
import { usePointSearch } from './usePointSearch';

interface PointSearchSheetProps extends SearchActionProps {
  readonly title: string;
  /** Distances are measured from its value when the sheet opens. Defaults to the centre of the map. */
  readonly near: LatLon | undefined;
  readonly initialQuery?: string;
  readonly onClose: () => void;
}

/** Finds a point by identifier, name, coordinates or offset. A point from coordinates or an offset has an empty name. */
export function PointSearchSheet({ title, near, onClose, ...listProps }: PointSearchSheetProps): ReactElement {
  const fieldRef = useRef<TextInput>(null);
  const search = usePointSearch(near, listProps.initialQuery);

  return (
    <Sheet title={title} contentMode="fill" onOpen={() => fieldRef.current?.focus()} onClose={onClose}>
      <PointSearchField ref={fieldRef} search={search} onSelect={listProps.onSelect} style={styles.field} />
      <SearchResultList search={search} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
