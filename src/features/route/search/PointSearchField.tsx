import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SearchField } from '../../../components/fields/SearchField';
import type { PointSelectionProps } from './SearchResultRow';
import type { PointSearch } from './usePointSearch';

interface PointSearchFieldProps extends Pick<PointSelectionProps, 'onSelect'> {
  readonly search: PointSearch;
  readonly style: StyleProp<ViewStyle>;
}

export function PointSearchField({ search, onSelect, style }: PointSearchFieldProps): ReactElement {
  const { t } = useTranslation('route');
  return (
    <SearchField
      autoFocus
      placeholder={t('search.placeholder')}
      value={search.query}
      onChangeText={search.setQuery}
      onSubmitEditing={() => search.bestMatch && onSelect(search.bestMatch)}
      style={style}
    />
  );
}
