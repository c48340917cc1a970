import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SelectField } from '../../../components/fields/SelectField';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../config/theme';
import { CEILING_RANGE_FT } from '../../../domain/ifr/ifrLimits';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { formatSectorName } from '../formatSectorName';
import type { SectorSearchProps } from './sectorSearchProps';

const CEILING_STEP_FT = 1000;
const CEILINGS_FT = Array.from(
  { length: (CEILING_RANGE_FT.max - CEILING_RANGE_FT.min) / CEILING_STEP_FT + 1 },
  (_, index) => CEILING_RANGE_FT.max - index * CEILING_STEP_FT,
);

export function OptionsHeader({ sector, ceilingFt, onCeilingChange, onClose }: SectorSearchProps): ReactElement {
  const { t } = useTranslation('ifr');
  const { formatQuantity } = useFormatters();
  const { plan } = useMissionEditor();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {t('title')}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {formatSectorName(plan, sector)}
        </AppText>
      </View>
      <SelectField
        isLabelHidden
        label={t('ceiling')}
        options={CEILINGS_FT.map((value) => ({
          value,
          label: t('ceilingValue', { altitude: formatQuantity('altitude', value) }),
        }))}
        value={ceilingFt}
        onChange={onCeilingChange}
        style={styles.ceiling}
      />
      <IconButton icon={X} accessibilityLabel={t('backToRoute')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  ceiling: { width: 164 },
});
