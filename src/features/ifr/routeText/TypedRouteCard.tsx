import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { useMapCamera } from '../../../components/map';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../config/theme';
import { computePathBounds } from '../../../domain/geodesy/boundingBox';
import { appendTypedRoute, createTypedWaypoints, replaceWithTypedRoute } from '../../../domain/ifr/applyTypedRoute';
import { hasGnss } from '../../../domain/ifr/aircraftEquipment';
import { findLegFaults } from '../../../domain/ifr/validation/findLegFaults';
import type { ExpandedPoint } from '../../../domain/ifr/validation/expandRoute';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useMissionEditor } from '../../missionEditor';
import { BulletList } from '../BulletList';
import { describeFaults } from '../describeFault';
import { useRouteReplacement } from '../useRouteReplacement';

interface TypedRouteCardProps {
  readonly points: readonly ExpandedPoint[];
  readonly onApplied: () => void;
}

export function TypedRouteCard({ points, onApplied }: TypedRouteCardProps): ReactElement {
  const { t } = useTranslation('ifr');
  const formatters = useFormatters();
  const { createId } = useServices();
  const camera = useMapCamera();
  const { storedMission, plan } = useMissionEditor();
  const { replaceRoute, confirmDialog } = useRouteReplacement(t('routeText.applied'), (waypoints) => {
    const bounds = computePathBounds(waypoints);
    if (bounds) camera.fitBounds(bounds);
    onApplied();
  });
  const hasRoute = storedMission.waypoints.length > 0;
  const faults = findLegFaults(points, { hasGnss: hasGnss(plan.aircraft), timeMs: plan.takeOff.timeMs });

  function applyRoute(mergeRoute: typeof appendTypedRoute): void {
    replaceRoute(mergeRoute(storedMission, createTypedWaypoints(storedMission.id, points, createId)));
  }

  return (
    <Card title={t('routeText.title', { count: points.length })}>
      <View style={styles.points}>
        {points.map(({ point, airwayLeg }, index) => (
          <Fragment key={index}>
            {airwayLeg && airwayLeg.airway !== points[index - 1]?.airwayLeg?.airway && (
              <StatusPill tone="info" label={airwayLeg.airway} />
            )}
            <AppText variant="strong">{point.name}</AppText>
          </Fragment>
        ))}
      </View>
      {faults.length > 0 && <BulletList items={describeFaults(faults, formatters)} />}
      <Columns gap={6}>
        {hasRoute && <Button label={t('routeText.append')} onPress={() => applyRoute(appendTypedRoute)} />}
        <Button
          variant="primary"
          label={t(hasRoute ? 'routeText.replace' : 'routeText.use')}
          onPress={() => applyRoute(replaceWithTypedRoute)}
        />
      </Columns>
      {confirmDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  points: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: spacing.xs },
});
