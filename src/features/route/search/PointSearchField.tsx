import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';

import { SearchField } from '../../../components/fields/SearchField';
import type { PointSelectionProps } from './SearchResultRow';
import type { PointSearch } from './usePointSearch';

interface PointSearchFieldProps extends Pick<PointSelectionProps, 'onSelect'> {
  readonly search: PointSearch;
  readonly autoFocus?: boolean;
  readonly ref?: Ref<TextInput>;
  readonly style: StyleProp<ViewStyle>;
}

export function PointSearchField({ search, onSelect, ...inputProps }: PointSearchFieldProps): ReactElement {
  const { t } = useTranslation('route');
  return (
    <SearchField
      placeholder={t('search.placeholder')}
      value={search.query}
      onChangeText={search.setQuery}
      onSubmitEditing={() => search.bestMatch && onSelect(search.bestMatch)}
      {...inputProps}
    />
  );
}
