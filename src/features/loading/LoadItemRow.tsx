import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { getStopSpan } from '../../domain/loading/loadStops';
import { getItemArms } from '../../domain/loading/stations';
import type { LoadItem } from '../../domain/mission/mission';
import { useFormatters } from '../../hooks/useFormatters';
import { describePosition, LOAD_ICONS } from '../aircraft';
import { describeSpan } from './describeStops';
import { getItemValues, getLoadKind, type LoadContext, type LoadItemValues } from './item/loadItemForm';

interface LoadItemRowProps {
  readonly item: LoadItem;
  readonly context: LoadContext;
  readonly onOpen?: (values: LoadItemValues) => void;
}

export function LoadItemRow({ item, context: { model, stops }, onOpen }: LoadItemRowProps): ReactElement {
  const { t } = useTranslation('loading');
  const formatters = useFormatters();
  const span = getStopSpan(stops, item);
  const isWholeMission = span.onIndex === 0 && span.offIndex === stops.length - 1;
  const position = describePosition(item, model, formatters);
  const kindTone = item.kind === 'crew' ? 'neutral' : 'info';

  return (
    <ListRow
      icon={LOAD_ICONS[getLoadKind(item)]}
      tone={getItemArms(model, item).armM === null ? 'caution' : kindTone}
      title={item.name}
      subtitle={isWholeMission ? position : `${position} · ${describeSpan(stops, span)}`}
      trailing={
        <AppText variant="strong">{formatters.formatQuantity('weight', item.weightKg, { rounding: 'up' })}</AppText>
      }
      accessibilityLabel={t(item.kind === 'baggage' ? 'list.editBaggage' : 'list.edit', { name: item.name })}
      onPress={onOpen && (() => onOpen(getItemValues(item, stops)))}
    />
  );
}
