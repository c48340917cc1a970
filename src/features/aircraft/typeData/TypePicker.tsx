import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { StatusPill } from '../../../components/StatusPill';
import { listCoverage } from '../../../domain/aircraft/dataCoverage';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import { listTypeModels } from '../../../domain/aircraft/typeModels';
import { useFormatters } from '../../../hooks/useFormatters';
import { CardGrid } from '../CardGrid';
import { HelicopterCard } from '../HelicopterCard';

interface TypePickerProps {
  readonly selectedTypeModelId?: string;
  readonly onSelect: (typeModel: TypeModel) => void;
}

export function TypePicker({ selectedTypeModelId, onSelect }: TypePickerProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { formatQuantity } = useFormatters();

  function renderType(typeModel: TypeModel): ReactElement {
    const coverage = listCoverage(typeModel);
    const missingItems = coverage.filter(({ origin }) => origin === 'none').map(({ key }) => t(`coverage.${key}`));
    const missingText = t('typeData.lacks', { items: missingItems.join(', ') });
    const mtow = formatQuantity('weight', typeModel.mtowKg, { rounding: 'down' });
    return (
      <HelicopterCard
        key={typeModel.id}
        title={typeModel.name}
        subtitle={`${typeModel.manufacturer}\n${t('typeData.mtow')} ${mtow}`}
        accessibilityLabel={t('typeData.choose', { name: typeModel.name })}
        accessibilityHint={missingText}
        isSelected={typeModel.id === selectedTypeModelId}
        onPress={() => onSelect(typeModel)}
      >
        <View style={styles.pills}>
          {coverage.map(
            ({ key, origin }) =>
              origin !== 'none' && <StatusPill key={key} tone="success" icon={Check} label={t(`fields.${key}`)} />,
          )}
        </View>
        {missingItems.length > 0 && <AppText variant="secondary">{missingText}</AppText>}
      </HelicopterCard>
    );
  }

  return (
    <ScrollContent>
      <CardGrid>{listTypeModels().map(renderType)}</CardGrid>
      <Notice tone="info" title={t('typeData.transcription')} message={t('typeData.pickerNote')} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  pills: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: 6 },
});
