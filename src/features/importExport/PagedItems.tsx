import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

const PAGE_SIZE = 50;

interface PagedItemsProps<Item> {
  readonly items: readonly Item[];
  readonly initialCount: number;
  readonly renderItem: (item: Item, index: number) => ReactElement;
}

/** Renders the first items of a list that can have thousands, and a button for the next page. */
export function PagedItems<Item>({ items, initialCount, renderItem }: PagedItemsProps<Item>): ReactElement {
  const { t } = useTranslation('importExport');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          label={t('preview.showMore', { count: nextPageSize })}
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
    </>
  );
}
