import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../config/theme';
import { listSourceDocuments, type Coverage } from '../../../domain/aircraft/dataCoverage';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import { useFormatters } from '../../../hooks/useFormatters';
import { OriginPill } from './OriginPill';

interface TypeDataCardProps {
  readonly typeModel: TypeModel;
  readonly coverage: readonly Coverage[];
  readonly children?: ReactNode;
}

export function TypeDataCard({ typeModel, coverage, children }: TypeDataCardProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { formatQuantity } = useFormatters();
  return (
    <Card title={t('typeData.title', { name: typeModel.name })}>
      <View style={styles.rows}>
        <View style={styles.row}>
          <AppText>{t('typeData.mtow')}</AppText>
          <AppText variant="strong">{formatQuantity('weight', typeModel.mtowKg, { rounding: 'down' })}</AppText>
        </View>
        {coverage.map(({ key, origin }) => (
          <View key={key} accessible style={styles.row}>
            <AppText>{t(`fields.${key}`)}</AppText>
            <OriginPill origin={origin} />
          </View>
        ))}
      </View>
      <AppText variant="secondary">
        {t('typeData.source', { documents: listSourceDocuments(typeModel).join('; ') })}
      </AppText>
      <AppText variant="secondary" tone="caution">
        {t('typeData.transcription')}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
