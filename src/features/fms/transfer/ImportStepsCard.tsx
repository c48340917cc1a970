import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../config/theme';
import { GTN_USER_WAYPOINT_PATH } from '../../../formats/garmin/createCardFiles';
import { splitCardPath } from '../../../services/fms/FmsLink';
import { OrdinalBadge } from '../OrdinalBadge';
import type { TransferRequest } from './useFmsTransfer';

export function ImportStepsCard({ version, linkKind, files }: TransferRequest): ReactElement {
  const { t } = useTranslation('fms');
  const routeFiles = files.filter(({ path }) => path !== GTN_USER_WAYPOINT_PATH);
  const hasUserWaypointFile = routeFiles.length < files.length;
  const steps = [
    t(`success.${linkKind}`),
    ...(hasUserWaypointFile ? [t('success.importUserWaypoints')] : []),
    t(`success.${version}`, { names: routeFiles.map(({ path }) => splitCardPath(path).fileName).join(', ') }),
    t('success.check'),
  ];
  return (
    <Card title={t('success.steps', { version: t(`version.${version}.shortName`) })}>
      {steps.map((step, stepIndex) => (
        <View key={step} accessible style={styles.step}>
          <OrdinalBadge ordinal={stepIndex + 1} />
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
