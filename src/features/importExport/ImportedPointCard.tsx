import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { formatUserPointLocation } from '../userPoints';
import { PagedItems } from './PagedItems';
import { MAX_IMPORTED_USER_POINT_COUNT, type UserPointSelection } from './selectNewUserPoints';

const INITIAL_POINT_COUNT = 3;

interface ImportedPointCardProps extends UserPointSelection {
  readonly isIncluded: boolean;
  readonly onChange: (isIncluded: boolean) => void;
}

export function ImportedPointCard({
  newPoints,
  alreadySavedCount,
  isIncluded,
  onChange,
}: ImportedPointCardProps): ReactElement | null {
  const { t } = useTranslation('importExport');
  const formatters = useFormatters();
  const alreadySavedText = alreadySavedCount > 0 ? t('preview.alreadySaved', { count: alreadySavedCount }) : undefined;

  if (newPoints.length === 0) return alreadySavedText ? <Notice tone="info" title={alreadySavedText} /> : null;
  if (newPoints.length > MAX_IMPORTED_USER_POINT_COUNT) {
    return (
      <Notice
        tone="danger"
        title={t('preview.tooManyUserPoints', { pointCount: formatters.formatQuantity('count', newPoints.length) })}
        message={t('preview.tooManyUserPointsMessage', {
          limit: formatters.formatQuantity('count', MAX_IMPORTED_USER_POINT_COUNT),
        })}
      />
    );
  }
  return (
    <Card>
      <SwitchRow
        label={t('preview.addUserPoints', { count: newPoints.length })}
        hint={alreadySavedText}
        value={isIncluded}
        onChange={onChange}
      />
      <PagedItems
        items={newPoints}
        initialCount={INITIAL_POINT_COUNT}
        renderItem={(point, index) => (
          <View key={index} accessible>
            <AppText variant="caption">{point.name}</AppText>
            <AppText variant="secondary">{formatUserPointLocation(point, formatters)}</AppText>
          </View>
        )}
      />
    </Card>
  );
}
