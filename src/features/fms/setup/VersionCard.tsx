import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { colors, radii, spacing } from '../../../config/theme';
import { FMS_VERSIONS, type FmsVersion } from '../../../domain/fms/fmsExport';
import { ChoiceRow } from './ChoiceRow';

interface VersionCardProps {
  readonly registration: string;
  readonly selectedVersion: FmsVersion;
  readonly onChange: (version: FmsVersion) => void;
}

export function VersionCard({ registration, selectedVersion, onChange }: VersionCardProps): ReactElement {
  const { t } = useTranslation('fms');
  const title = t('version.label', { registration });
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {FMS_VERSIONS.map((version) => (
          <ChoiceRow
            key={version}
            role="radio"
            title={t(`version.${version}.name`)}
            subtitle={t(`version.${version}.files`)}
            isSelected={version === selectedVersion}
            onPress={() => onChange(version)}
            style={[styles.option, version === selectedVersion && styles.selectedOption]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { borderWidth: 1, borderRadius: radii.control, backgroundColor: colors.control },
  selectedOption: { backgroundColor: colors.accentContainer },
});
